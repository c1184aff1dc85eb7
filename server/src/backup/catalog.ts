import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';

export interface Table {
  name: string;
  /** Each stored column's type, by its name. */
  types: Record<string, string>;
}

export const inPublic = (name: string): SQL => sql`public.${sql.identifier(name)}`;

export const commas = (parts: SQL[]): SQL => sql.join(parts, sql`, `);

/**
 * Asked of the database, so that a new table is in every backup without being listed anywhere.
 * The other schemas hold the record of migrations and the job queue, which are made afresh.
 */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await db.execute<{ name: string; types: Table['types'] }>(sql`
    select relname as name,
      json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class c join pg_attribute on attrelid = c.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where objid = c.oid and deptype = 'e')
    group by relname order by relname`);
  return rows;
}

/** For the rest of the transaction: no time limit, and a policy that would hide a row is an error. */
export async function liftLimits(tx: Db): Promise<void> {
  await tx.execute(sql`
    select set_config('row_security', 'off', true), set_config('statement_timeout', '0', true),
      set_config('idle_in_transaction_session_timeout', '0', true)`);
}
