import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, TEST_DATABASE_URL, type TestServer } from '../testing';
import { startJobs } from './jobs';
import type { Job } from './subject';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const start = (...jobs: Job[]) =>
  startJobs({ ...server.services, subjects: [{ name: 'sample', routes: [], tables: [], jobs }] });

test('a job is scheduled, runs at start if it asks to, and keeps no text from its failure', async () => {
  const cron = '0 0 29 2 *';
  const waits = vi.fn(async () => {});
  const fails = vi.fn(
    async () => void (await server.db.execute(sql`select ${'private words'}::int`)),
  );
  const stop = await start(
    { name: 'waits', cron, run: waits },
    { name: 'fails', cron, atStart: true, run: fails },
  );
  await vi.waitFor(() => expect(server.logs.join()).toContain('A job failed'), 60_000);
  await stop();

  expect([waits.mock.calls.length, fails.mock.calls.length]).toEqual([0, 1]);
  const { rows: schedule } = await server.db.execute(
    sql`select name, cron from pgboss.schedule order by 1`,
  );
  expect(schedule).toEqual([
    { name: 'fails', cron },
    { name: 'waits', cron },
  ]);
  const { rows: stored } = await server.db.execute(sql`select output from pgboss.job`);
  expect(JSON.stringify([stored, server.logs])).not.toContain('private words');
});

test("a job's end is recorded once the database is back", async () => {
  const executeSql = vi.spyOn(server.services.database, 'executeSql');
  const run = async () =>
    void executeSql.mockRejectedValueOnce(Object.assign(new Error(), { code: '57P01' }));
  const stop = await start({ name: 'interrupted', cron: '0 0 29 2 *', atStart: true, run });
  await vi.waitFor(async () => {
    const { rows } = await server.db.execute(
      sql`select state from pgboss.job where name = 'interrupted'`,
    );
    expect(rows).toEqual([{ state: 'completed' }]);
  }, 60_000);
  await stop();
});

test.runIf(TEST_DATABASE_URL)('of three instances, one runs each turn', async () => {
  const { DATABASE_URL } = server.services.settings;
  const instances = await Promise.all(
    [1, 2, 3].map(() => startTestServer({ env: { DATABASE_URL } })),
  );
  const run = vi.fn(async () => {});
  const jobs = [{ name: 'shared', cron: '* * * * *', run }];
  const minute = () => Math.floor(Date.now() / 60_000);
  const firstMinute = minute();
  const stops = await Promise.all(
    instances.map(({ services }) =>
      startJobs({ ...services, subjects: [{ name: 'sample', routes: [], tables: [], jobs }] }),
    ),
  );
  const turns = async () =>
    (await server.db.execute(sql`select state from pgboss.job where name = 'shared'`)).rows;
  await vi.waitFor(async () => expect(await turns()).toContainEqual({ state: 'completed' }), {
    timeout: 110_000,
    interval: 500,
  });
  await Promise.all(stops.map(stop => stop()));
  await Promise.all(instances.map(instance => instance.close()));

  const all = await turns();
  expect(run).toHaveBeenCalledTimes(all.filter(({ state }) => state === 'completed').length);
  expect(all.length).toBeLessThanOrEqual(minute() - firstMinute + 1);
});
