import { randomUUID } from 'node:crypto';
import {
  BLANK_DAY,
  checkDayDate,
  dayWriteSchema,
  DEFAULT_PROFILE,
  latestToday,
  mergeFields,
  profileWriteSchema,
  tagKey,
  tagWriteSchema,
  UNCHANGED_TAG,
  type Claim,
  type FieldRecord,
  type WriteReply,
} from '@marea/core';
import { sql, type SQL } from 'drizzle-orm';
import { sortOut } from './items';
import { closeDuePeriods } from './periods';
import { json, revise, type Owner, type Row, type Unsaved } from './revisions';
import { dayLogs, profiles, tags } from './tables';

type FieldTable = typeof dayLogs | typeof profiles | typeof tags;

interface FieldWrite<Table extends FieldTable> extends Claim {
  key: string;
  changes: Partial<Unsaved<Table>>;
  /** The row to start from if she has none. */
  blank: Omit<Unsaved<Table>, 'user_id' | 'times' | 'receipts'>;
}

interface Lookup<Table extends FieldTable> {
  table: Table;
  key: string;
  keyOf(row: Row<Table>): string;
  where(keys: SQL): SQL;
}

function saveFields<Table extends FieldTable>(
  owner: Owner,
  { table, key, keyOf, where }: Lookup<Table>,
  writes: FieldWrite<Table>[],
): Promise<void> {
  // Times from the future all count as now, so their order has to come from here.
  const inEditOrder = [...writes].sort((a, b) => a.at - b.at);
  const keys = sql`array(select jsonb_array_elements_text(${json(writes.map(w => w.key))}))`;
  return revise(owner, {
    table,
    key,
    where: where(keys),
    decide(rows) {
      const now = Date.now();
      const stored = new Map(rows.map(row => [keyOf(row), row]));
      const merged = new Map<string, FieldRecord<object>>();
      for (const write of inEditOrder) {
        const row = stored.get(write.key);
        const before = merged.get(write.key) ?? {
          fields: row ?? { ...write.blank, user_id: owner.id },
          times: row?.times ?? {},
          receipts: row?.receipts ?? [],
        };
        const after = mergeFields<object>(before, write.changes, write, now);
        if (after !== before) merged.set(write.key, after);
      }
      const changed = [...merged]
        .sort(([a], [b]) => (a < b ? -1 : 1))
        .map(([, { fields, ...sync }]) => ({ ...fields, ...sync }) as unknown as Unsaved<Table>);
      return { changed, result: undefined };
    },
  });
}

export async function saveDays(owner: Owner, items: unknown[]): Promise<WriteReply> {
  const today = latestToday(Date.now());
  const { accepted, rejected } = sortOut(items, dayWriteSchema, day =>
    checkDayDate(day.date, today),
  );
  await saveFields(
    owner,
    {
      table: dayLogs,
      key: 'user_id, date',
      keyOf: row => row.date,
      where: keys => sql`date = any(${keys}::date[])`,
    },
    accepted.map(({ item: { date, deleted, edited_at, series, ...fields }, ...claim }) => ({
      ...claim,
      key: date,
      changes: deleted ? BLANK_DAY : fields,
      blank: { ...BLANK_DAY, id: randomUUID(), date },
    })),
  );
  return { rejected };
}

export async function saveTags(owner: Owner, items: unknown[]): Promise<WriteReply> {
  const { accepted, rejected } = sortOut(items, tagWriteSchema);
  await saveFields(
    owner,
    {
      table: tags,
      key: 'user_id, key',
      keyOf: row => row.key,
      where: keys => sql`key = any(${keys})`,
    },
    accepted.map(({ item: { tag, edited_at, series, ...changes }, ...claim }) => ({
      ...claim,
      key: tagKey(tag),
      changes,
      blank: { ...UNCHANGED_TAG, key: tagKey(tag), tag },
    })),
  );
  return { rejected };
}

export async function saveProfile(owner: Owner, items: unknown[]): Promise<WriteReply> {
  const { accepted, rejected } = sortOut(items, profileWriteSchema);
  const lengthEdits = accepted.filter(({ item }) => item.period_length !== undefined);
  if (lengthEdits.length > 0) {
    // A period that had run its course before she changed the length keeps the old one.
    await closeDuePeriods(owner, Math.min(Date.now(), ...lengthEdits.map(({ at }) => at)));
  }
  await saveFields(
    owner,
    { table: profiles, key: 'user_id', keyOf: row => row.user_id, where: () => sql`true` },
    accepted.map(({ item: { edited_at, series, ...changes }, ...claim }) => ({
      ...claim,
      key: owner.id,
      changes,
      blank: DEFAULT_PROFILE,
    })),
  );
  return { rejected };
}

interface EditTimes {
  edited_at: string | null;
  field_edited_at: Record<string, string>;
}

export function withEditTimes<Stored extends Row<FieldTable>>(row: Stored): Stored & EditTimes {
  const inOrder = Object.entries(row.times)
    .sort(([, a], [, b]) => a - b)
    .map(([field, at]) => [field, new Date(at).toISOString()] as const);
  return {
    ...row,
    edited_at: inOrder.at(-1)?.[1] ?? null,
    field_edited_at: Object.fromEntries(inOrder),
  };
}
