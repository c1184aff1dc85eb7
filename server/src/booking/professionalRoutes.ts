import {
  applicantSchema,
  approvalSchema,
  directoryFilterSchema,
  idSchema,
  pageSchema,
  professionalFieldsSchema,
  professionalSchema,
} from '@marea/core';
import { and, eq, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { accounts } from '../account/tables';
import { notFound } from '../errors';
import { pageQuerySchema } from '../http/paging';
import type { Routes } from '../subject';
import { byName, listCities, searchDirectory } from './directory';
import { professionalColumns, saveProfessional, setApproval } from './profiles';
import { professionals } from './tables';

const params = z.object({ id: idSchema });
const response = { 200: professionalSchema };

export const professionalRoutes: Routes = async app => {
  app.get(
    '/professionals',
    {
      schema: {
        summary: 'Search the approved professionals',
        querystring: directoryFilterSchema.extend(pageQuerySchema.shape),
        response: { 200: pageSchema(professionalSchema) },
      },
    },
    async ({ caller, query }) => searchDirectory(await caller.asServer(), query, query.cursor),
  );

  app.get(
    '/professionals/cities',
    {
      schema: {
        summary: 'List the cities in the Directory',
        response: { 200: pageSchema(z.string()) },
      },
    },
    async ({ caller }) => ({ items: await listCities(caller.db), cursor: '', more: false }),
  );

  app.get(
    '/professionals/me',
    { schema: { summary: 'Read your own professional profile', response } },
    async ({ caller }) => {
      const [own] = await caller.db
        .select(professionalColumns)
        .from(professionals)
        .where(eq(professionals.user_id, caller.id));
      if (!own) throw notFound('Your professional profile');
      return own;
    },
  );

  app.put(
    '/professionals/me',
    {
      schema: {
        summary: 'Apply as a professional, or edit your profile',
        body: professionalFieldsSchema,
        response,
      },
    },
    async ({ caller, body }) => saveProfessional(await caller.asServer(), caller.id, body),
  );

  app.get(
    '/professionals/:id',
    { schema: { summary: 'Read a professional’s profile', params, response } },
    async ({ caller, params: { id } }) => {
      const [found] = await caller.db
        .select(professionalColumns)
        .from(professionals)
        .where(eq(professionals.id, id));
      if (!found) throw notFound('That professional');
      return found;
    },
  );

  app.patch(
    '/professionals/:id',
    {
      config: { access: ['admin'] },
      schema: { summary: 'Give or withdraw approval', params, body: approvalSchema, response },
    },
    async ({ caller, params: { id }, body }) => setApproval(await caller.asServer(), id, body),
  );

  app.get(
    '/admin/professionals',
    {
      config: { access: ['admin'] },
      schema: {
        summary: 'List those who await approval, or those who have it',
        querystring: pageQuerySchema.extend({
          approved: z.enum(['true', 'false'], '`approved` is true or false.').default('false'),
        }),
        response: { 200: pageSchema(applicantSchema) },
      },
    },
    async ({ caller, query: { approved, cursor } }) => {
      const db = await caller.asServer();
      const rows = await db
        .select({
          ...professionalColumns,
          approved_name: professionals.approved_name,
          email: accounts.email,
          email_confirmed: accounts.email_confirmed,
          position: byName.position,
        })
        .from(professionals)
        .innerJoin(accounts, eq(accounts.id, professionals.user_id))
        .where(
          and(
            eq(professionals.approved, approved === 'true'),
            isNull(accounts.closed_at),
            byName.after(cursor),
          ),
        )
        .orderBy(...byName.orderBy)
        .limit(byName.limit);
      return byName.page(rows, cursor);
    },
  );
};
