import {
  conversationSchema,
  conversationSideSchema,
  idSchema,
  messageSchema,
  messagesQuerySchema,
  openConversationSchema,
  pageSchema,
} from '@marea/core';
import * as z from 'zod';
import { pageQuerySchema } from '../http/paging';
import type { Routes } from '../subject';
import { listConversations, openConversation, readConversation } from './conversations';
import { listMessages } from './messages';

export const routes: Routes = async app => {
  app.get(
    '/conversations',
    {
      schema: {
        querystring: pageQuerySchema.extend({ side: conversationSideSchema.optional() }),
        response: { 200: pageSchema(conversationSchema) },
      },
    },
    ({ caller, query }) => listConversations(caller, query),
  );

  app.post(
    '/conversations',
    { schema: { body: openConversationSchema, response: { 200: conversationSchema } } },
    ({ caller, body }) => openConversation(caller, body),
  );

  app.get(
    '/conversations/:id',
    { schema: { params: z.object({ id: idSchema }), response: { 200: conversationSchema } } },
    ({ caller, params }) => readConversation(caller, params.id),
  );

  app.get(
    '/messages',
    { schema: { querystring: messagesQuerySchema, response: { 200: pageSchema(messageSchema) } } },
    ({ caller, query }) => listMessages(caller, query),
  );
};
