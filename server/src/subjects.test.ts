import { existsSync } from 'node:fs';
import { getTableName, sql, type SQL } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { documentedRoutes, startTestServer, tableNames, type TestServer } from '../testing';
import { subjects } from './subjects';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const rules = subjects.flatMap(subject => subject.tables);
const names = async (query: SQL) =>
  (await server.db.execute<{ name: string }>(query)).rows.map(row => row.name);

test('every table in the database has one export rule', async () => {
  expect(rules.map(rule => getTableName(rule.table)).sort()).toEqual(
    (await tableNames(server)).sort(),
  );
});

test('every table is erased with an account, or says why not', async () => {
  const cascading = await names(sql`
    with recursive reached (id) as (
      select 'accounts'::regclass::oid
      union
      select conrelid from pg_constraint join reached on confrelid = reached.id where confdeltype = 'c'
    )
    select id::regclass::text as name from reached`);
  const excused = rules.filter(rule => rule.outlastsAccount).map(rule => getTableName(rule.table));
  expect(
    (await tableNames(server)).filter(name => ![...cascading, ...excused].includes(name)),
  ).toEqual([]);
});

test('every table has row-level security, and no view steps around it', async () => {
  const unguarded = await names(sql`
    select relname as name from pg_class where relnamespace = 'public'::regnamespace and (
      (relkind in ('r', 'p') and not relrowsecurity) or relkind = 'm' or
      (relkind = 'v' and not coalesce('security_invoker=true' = any (reloptions), false)))`);
  expect(unguarded).toEqual([]);
});

test('every route belongs to a subject that has an access test', async () => {
  const untested = (await documentedRoutes(server)).filter(
    ({ subject }) => !existsSync(new URL(`./${subject}/access.test.ts`, import.meta.url)),
  );
  expect(untested).toEqual([]);
});
