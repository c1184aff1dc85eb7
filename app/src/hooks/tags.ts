import { useMemo } from 'react';
import { addDays, type DayLog, type TagCatalogue, tagCatalogue } from '@marea/core';
import { type Loading, useDays, useTagRecords } from './diary';
import { useToday } from './useToday';

/** Three half-lives of the ranking: older uses hardly count. */
const RECENT_DAYS = 90;

export function useTagCatalogue(): TagCatalogue {
  const records = useTagRecords();
  return useMemo(() => tagCatalogue(records), [records]);
}

/** The days that order her tags. Today is left out, so chips stay still as she taps them. */
export function useRankingDays(): Loading & { days: DayLog[] } {
  const today = useToday();
  return useDays(addDays(today, -RECENT_DAYS), addDays(today, -1));
}
