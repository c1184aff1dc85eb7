import { sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Routes, Subject } from '../subject';
import { serverSecrets } from './tables';

const routes: Routes = async app => {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Check that the server and its database answer',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await app.services.database.asServer.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'Describe this API' } },
    async () => app.swagger(),
  );
};

export const system: Subject = {
  name: 'system',
  routes: [routes],
  tables: [
    {
      table: serverSecrets,
      notExported: "It holds no person's data.",
      outlastsAccount: "It holds no person's data.",
    },
  ],
  jobs: [
    { name: 'vacuum', cron: '17 * * * *', atStart: true, run: ({ database }) => database.vacuum() },
  ],
};
