import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';
import type { dayLogs, periods, profiles, tags } from './tables';

export type DiaryTable = typeof dayLogs | typeof periods | typeof profiles | typeof tags;
export type Row<Table extends DiaryTable> = Table['$inferSelect'];
export type Unsaved<Table extends DiaryTable> = Omit<Row<Table>, 'revision'>;

/** The account whose diary it is, and a handle that may see it. */
export interface Owner {
  id: string;
  db: Db;
}

export interface Revise<Table extends DiaryTable, Context, Result> {
  table: Table;
  /** The columns of its primary key. */
  key: string;
  /** Which of her rows to read. */
  where: SQL;
  /** One more value, read in the same snapshot. */
  context?: SQL;
  /** May run twice, so it must do nothing else. */
  decide(rows: Row<Table>[], context: Context): { changed: Unsaved<Table>[]; result: Result };
}

const diaryLock = (id: string): SQL => sql`pg_advisory_xact_lock(hashtextextended(${id}::text, 0))`;

/** As text, since the two drivers encode objects and arrays differently. */
export const json = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::jsonb`;

const assignments = new Map<DiaryTable, SQL>();

function everyColumn(table: DiaryTable): SQL {
  if (!assignments.has(table)) {
    const columns = Object.keys(getTableColumns(table));
    assignments.set(table, sql.raw(columns.map(c => `"${c}" = excluded."${c}"`).join(', ')));
  }
  return assignments.get(table)!;
}

/** Reads, decides and writes. Gives undefined, and writes nothing, if another write came between. */
async function attempt<Table extends DiaryTable, Context, Result>(
  { id, db }: Owner,
  { table, key, where, context, decide }: Revise<Table, Context, Result>,
): Promise<{ result: Result } | undefined> {
  const read = await db.execute<{ seen: [number | null, Row<Table>[] | null, Context] }>(sql`
    select json_build_array(
      (select last from diary_writes where user_id = ${id} order by follows desc limit 1),
      (select json_agg(t) from ${table} t where user_id = ${id} and ${where}),
      ${context ?? sql`null`}
    ) as seen`);
  const [head, rows, seenContext] = read.rows[0]!.seen;
  const { changed, result } = decide(rows ?? [], seenContext);
  if (changed.length === 0) return { result };

  // Revisions follow the clock, so a database restored from a backup never issues one again.
  const follows = head ?? 0;
  const first = Math.max(follows + 1, Date.now() * 1000);
  const revised = changed.map((row, index) => ({ ...row, revision: first + index }));
  const written = await db.execute(sql`
    with turn as (
      insert into diary_writes (user_id, follows, first, last)
      select ${id}::uuid, ${follows}::bigint, ${first}::bigint, ${first + changed.length - 1}::bigint
      from ${diaryLock(id)}
      on conflict do nothing
      returning 1
    ), saved as (
      insert into ${table}
      select r.* from turn, jsonb_populate_recordset(null::${table}, ${json(revised)}) r
      on conflict (${sql.raw(key)}) do update set ${everyColumn(table)}
    )
    select 1 as taken from turn`);
  return written.rows.length > 0 ? { result } : undefined;
}

/**
 * Changes her records, each under a new revision, as if no other write ran meanwhile. It takes two
 * statements. If another write does come between them, it goes again, holding her lock throughout.
 */
export async function revise<Table extends DiaryTable, Context, Result>(
  owner: Owner,
  change: Revise<Table, Context, Result>,
): Promise<Result> {
  const outcome =
    (await attempt(owner, change)) ??
    (await owner.db.transaction(async tx => {
      await tx.execute(sql`select ${diaryLock(owner.id)}`);
      return attempt({ id: owner.id, db: tx }, change);
    }));
  if (!outcome) throw new Error('A diary was written without its lock.');
  return outcome.result;
}
