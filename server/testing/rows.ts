import { sql } from 'drizzle-orm';
import type { Db } from '../src/db/database';

/** Every row of every table, in a fixed order. It shares no code with backups, which it judges. */
export async function allRows(db: Db) {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by tablename collate "C"`,
  );
  const found: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of tables) {
    const { rows } = await db.execute<{ row: string }>(
      sql`select to_json(t)::text collate "C" as row from ${sql.identifier(name)} t order by 1`,
    );
    found[name] = rows.map(({ row }) => JSON.parse(row));
  }
  return found;
}
