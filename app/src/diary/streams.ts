import {
  tagKey,
  type DiaryStream,
  type PeriodReply,
  type PeriodValue,
  type Stamped,
} from '@marea/core';
import { monthDocument, PROFILE_KEY } from './documents';
import { newEntry, type Entries } from './entries';
import { receivePeriod } from './periodEntries';
import type { WireRecord } from './ports';

/** How the records of one route are kept on the device. */
interface StreamLayout {
  documentOf(record: WireRecord): string;
  /** Puts the server's copy of a record in place, beneath any pending edits. */
  receive(entries: Entries, record: WireRecord): void;
  /** The wire fields that carry one edit. */
  wireFields(field: string, value: unknown): WireRecord;
}

function fieldByField(
  documentOf: (record: WireRecord) => string,
  locate: (record: WireRecord) => [key: string, identity: WireRecord],
): StreamLayout {
  return {
    documentOf,
    receive(entries, record) {
      const [key, identity] = locate(record);
      const synced: Record<string, Stamped> = {};
      for (const [field, time] of Object.entries(record.field_edited_at as object)) {
        synced[field] = { value: record[field], at: Date.parse(time) };
      }
      entries.set(key, { ...(entries.get(key) ?? newEntry(identity)), identity, synced });
    },
    wireFields: (field, value) => ({ [field]: value }),
  };
}

export const STREAMS: Record<DiaryStream, StreamLayout> = {
  profile: fieldByField(
    () => 'profile',
    () => [PROFILE_KEY, {}],
  ),
  tags: fieldByField(
    () => 'tags',
    ({ tag }) => [tagKey(tag as string), { tag }],
  ),
  'day-logs': fieldByField(
    ({ date }) => monthDocument(date as string),
    ({ date }) => [date as string, { date }],
  ),
  periods: {
    documentOf: () => 'periods',
    receive: (entries, record) => receivePeriod(entries, record as PeriodReply),
    wireFields: (_field, value) => ({ ...(value as PeriodValue) }),
  },
};
