import { idSchema, newSlotSchema, pageSchema, slotSchema } from '@marea/core';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { pageQuerySchema } from '../http/paging';
import type { Routes } from '../subject';
import { createSlot, deleteSlot, listFutureSlots } from './slots';
import { isCallerProfessional } from './sql';
import { slots } from './tables';

export const slotRoutes: Routes = async app => {
  const response = { 200: pageSchema(slotSchema) };

  app.get(
    '/slots',
    {
      schema: {
        summary: 'List a professional’s open slots',
        querystring: pageQuerySchema.extend({ professional_id: idSchema }),
        response,
      },
    },
    ({ caller, query }) =>
      listFutureSlots(
        caller.db,
        and(eq(slots.professional_id, query.professional_id), eq(slots.is_booked, false)),
        query.cursor,
      ),
  );

  app.get(
    '/slots/mine',
    {
      schema: {
        summary: 'List your own future slots, open and booked',
        querystring: pageQuerySchema,
        response,
      },
    },
    ({ caller, query }) =>
      listFutureSlots(caller.db, isCallerProfessional(slots.professional_id), query.cursor),
  );

  app.post(
    '/slots',
    { schema: { summary: 'Offer a slot', body: newSlotSchema, response: { 200: slotSchema } } },
    async ({ caller, body }) => createSlot(await caller.asServer(), caller.id, body),
  );

  app.delete(
    '/slots/:id',
    {
      schema: {
        summary: 'Delete an open slot of yours',
        params: z.object({ id: idSchema }),
        response: { 204: z.null() },
      },
    },
    async ({ caller, params }, reply) => {
      await deleteSlot(await caller.asServer(), caller.id, params.id);
      return reply.code(204).send(null);
    },
  );
};
