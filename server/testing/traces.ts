import { sql } from 'drizzle-orm';
import type { TestServer } from './server';

export async function tableNames({ db }: TestServer) {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(row => row.name);
}

/** The tables in which some row holds this text, in any column. */
export async function tablesHolding(server: TestServer, text: string) {
  const searches = (await tableNames(server)).map(
    name => sql`select ${name}::text as name where exists
      (select from ${sql.identifier(name)} as each_row where strpos(each_row::text, ${text}) > 0)`,
  );
  const { rows } = await server.db.execute<{ name: string }>(sql.join(searches, sql` union all `));
  return rows.map(row => row.name);
}
