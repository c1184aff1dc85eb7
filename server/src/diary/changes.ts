import { UNKNOWN_CURSOR, type ChangesPage } from '@marea/core';
import { sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { DiaryTable, Owner, Row } from './revisions';

const PAGE_ROWS = 2_000;
/** Of her own text. A page ends with the record that reaches it. */
const PAGE_BYTES = 1_000_000;

type Found<Table extends DiaryTable> = [
  known: boolean | null,
  candidates: number,
  rows: Row<Table>[] | null,
];

/** Her records whose revision is after the cursor, oldest change first. */
export async function changesSince<Table extends DiaryTable>(
  { id, db }: Owner,
  table: Table,
  cursor: number,
  textBytes: SQL = sql`0`,
): Promise<ChangesPage<Row<Table>>> {
  const later = sql`${table} t where user_id = ${id} and revision > ${cursor}`;
  const read = await db.execute<{ found: Found<Table> }>(sql`
    select json_build_array(
      (select ${cursor}::bigint between first and last from diary_writes
        where user_id = ${id} and follows < ${cursor} order by follows desc limit 1),
      count(*),
      json_agg(t order by revision)
        filter (where place <= ${sql.raw(`${PAGE_ROWS} and bytes_before < ${PAGE_BYTES}`)})
    ) as found
    from (
      select t, revision, row_number() over w as place, sum(bytes) over w - bytes as bytes_before
      from (
        select t, revision, ${textBytes} as bytes from ${later}
        order by revision limit ${sql.raw(`${PAGE_ROWS + 1}`)}
      ) candidates
      window w as (order by revision)
    ) measured`);
  const [known, candidates, rows] = read.rows[0]!.found;
  if (cursor > 0 && !known) {
    throw new ApiError(
      410,
      UNKNOWN_CURSOR,
      'The server does not know this cursor, and may have been restored from a backup. Send your records again and list from the start.',
    );
  }

  const items = rows ?? [];
  const page = { items, cursor: String(items.at(-1)?.revision ?? cursor) };
  if (candidates === items.length) return { ...page, more: false };
  const counted = await db.execute<{ total: number }>(
    sql`select count(*)::int as total from ${later}`,
  );
  return { ...page, more: true, remaining: counted.rows[0]!.total - items.length };
}
