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
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { sortOut } from './items';
import { closeDuePeriods } from './periods';
import {
  recordsIn,
  revise,
  wantedKeys,
  type Owner,
  type Records,
  type Row,
  type Unsaved,
} from './revisions';
import { dayLogs, profiles, tags } from './tables';

type FieldTable = typeof dayLogs | typeof profiles | typeof tags;

interface FieldWrite<Table extends FieldTable> extends Claim {
  key: string;
  changes: Partial<Unsaved<Table>>;
  /** The row to start from if she has none. */
  blank: Omit<Unsaved<Table>, 'user_id' | 'times' | 'receipts'>;
}

export const dayRecords = recordsIn(dayLogs, {
  key: 'user_id, date',
  where: sql`date = any(${wantedKeys}::date[])`,
});
const tagRecords = recordsIn(tags, { key: 'user_id, key', where: sql`key = any(${wantedKeys})` });
const profileRecords = recordsIn(profiles, { key: 'user_id' });

function saveFields<Table extends FieldTable>(
  owner: Owner,
  records: Records<Table>,
  keyOf: (row: Row<Table>) => string,
  writes: FieldWrite<Table>[],
): Promise<void> {
  // Times from the future all count as now, so their order has to come from here.
  const inEditOrder = [...writes].sort((a, b) => a.at - b.at);
  return revise(owner, {
    records,
    keys: writes.map(write => write.key),
    decide(rows) {
      const now = Date.now();
      const stored = new Map(rows.map(row => [keyOf(row), row]));
      const merged = new Map<string, FieldRecord<object>>();
      for (const write of inEditOrder) {
        const row = stored.get(write.key);
        const before = merged.get(write.key) ?? {
          fields: row ?? { user_id: owner.id, ...write.blank },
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

const dayWrite = z.compile(dayWriteSchema);

export async function saveDays(owner: Owner, items: unknown[]): Promise<WriteReply> {
  const today = latestToday(Date.now());
  const { accepted, rejected } = sortOut(items, dayWrite, day => checkDayDate(day.date, today));
  await saveFields(
    owner,
    dayRecords,
    row => row.date,
    accepted.map(
      ({ item: { date, deleted, edited_at, series: _series, ...fields }, at, series }) => ({
        at,
        series,
        key: date,
        changes: deleted ? BLANK_DAY : fields,
        blank: { id: randomUUID(), date, ...BLANK_DAY },
      }),
    ),
  );
  return { rejected };
}

export async function saveTags(owner: Owner, items: unknown[]): Promise<WriteReply> {
  const { accepted, rejected } = sortOut(items, tagWriteSchema);
  await saveFields(
    owner,
    tagRecords,
    row => row.key,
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
    profileRecords,
    row => row.user_id,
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

/** Adds to the row itself. Fields saved together share a time, and spelling one is slow. */
export function withEditTimes<Stored extends Row<FieldTable>>(row: Stored): Stored & EditTimes {
  const spelt = new Map<number, string>();
  const field_edited_at: Record<string, string> = {};
  let latest = -Infinity;
  for (const field in row.times) {
    const at = row.times[field]!;
    if (!spelt.has(at)) spelt.set(at, new Date(at).toISOString());
    field_edited_at[field] = spelt.get(at)!;
    latest = Math.max(latest, at);
  }
  return Object.assign(row, { edited_at: spelt.get(latest) ?? null, field_edited_at });
}
