import {
  BLANK_DAY,
  clashingPeriods,
  DEFAULT_PROFILE,
  isBlankDay,
  sameValue,
  UNCHANGED_TAG,
  type DayLog,
  type Period,
  type PeriodValue,
  type ProfileFields,
  type Refusal,
  type TagRecord,
} from '@marea/core';
import { PROFILE_KEY, type Document } from './documents';
import { fieldsOf, type Entry } from './entries';
import { asPeriod, livePeriods } from './periodEntries';
import type { StoreState } from './store';

export interface RejectedPeriod {
  /** What she entered on this device. */
  period: Period;
  refusal: Refusal;
  /** The entries that it overlaps, which keeping it would delete. */
  clashes: Period[];
}

/** What screens see of the documents. A value stays the same object until its content changes. */
export interface DiaryViews {
  /** The logged days of one loaded month, in date order. */
  month(state: StoreState, document: string): DayLog[];
  /** As stored: an open period has not been closed yet. */
  periods(state: StoreState): Period[];
  rejectedPeriods(state: StoreState): RejectedPeriod[];
  tags(state: StoreState): TagRecord[];
  profile(state: StoreState): ProfileFields;
}

const NOTHING: Document<Entry> = new Map();

function view<Value>(
  derive: (entries: Document<Entry>, previous: Value | undefined) => Value,
): (state: StoreState, document: string) => Value {
  const cache = new Map<string, { entries: Document<Entry>; value: Value }>();
  return (state, document) => {
    const entries = (state.documents.get(document) ?? NOTHING) as Document<Entry>;
    const last = cache.get(document);
    if (last?.entries === entries) return last.value;
    const fresh = derive(entries, last?.value);
    const value = last && sameValue(last.value, fresh) ? last.value : fresh;
    cache.set(document, { entries, value });
    return value;
  };
}

function loggedDays(entries: Document<Entry>, previous: DayLog[] = []): DayLog[] {
  const known = new Map(previous.map(day => [day.date, day]));
  return [...entries]
    .map(([date, entry]) => fieldsOf(entry, { date, ...BLANK_DAY }))
    .filter(day => !isBlankDay(day))
    .sort((a, b) => (a.date < b.date ? -1 : 1))
    .map(day => {
      const same = known.get(day.date);
      return same && sameValue(same, day) ? same : day;
    });
}

function rejectedPeriods(entries: Document<Entry>): RejectedPeriod[] {
  return [...entries].flatMap(([id, { rejected }]) => {
    if (!rejected) return [];
    const { value, ...refusal } = rejected;
    const period = asPeriod(id, value as PeriodValue);
    return [{ period, refusal, clashes: clashingPeriods(period, livePeriods(entries)) }];
  });
}

function tagRecords(entries: Document<Entry>): TagRecord[] {
  return [...entries]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, entry]) => fieldsOf(entry, { tag: entry.identity.tag as string, ...UNCHANGED_TAG }));
}

export function createViews(): DiaryViews {
  const periods = view(livePeriods);
  const rejected = view(rejectedPeriods);
  const tags = view(tagRecords);
  const profile = view(entries => fieldsOf(entries.get(PROFILE_KEY), DEFAULT_PROFILE));
  return {
    month: view(loggedDays),
    periods: state => periods(state, 'periods'),
    rejectedPeriods: state => rejected(state, 'periods'),
    tags: state => tags(state, 'tags'),
    profile: state => profile(state, 'profile'),
  };
}
