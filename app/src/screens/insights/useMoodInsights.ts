import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  addDays,
  analyseMood,
  ANALYSED_DAYS,
  type CalendarDate,
  countTags,
  type MoodAnalysis,
  moodThroughCycle,
  type MoodTrend,
  moodTrend,
  type PartMood,
  shownTags,
  type Tag,
  type TagCount,
  type TrendDay,
  trendReadsFrom,
} from '@marea/core';
import { type Loading, useDays, usePeriods } from '@hooks/diary';
import { useTagCatalogue } from '@hooks/tags';

export interface ChartDay extends TrendDay {
  tags: Tag[];
  note: string;
  inPeriod: boolean;
  hasLog: boolean;
}

export interface Trend extends MoodTrend {
  days: ChartDay[];
  /** The tags used in these days, most used first. */
  tags: TagCount[];
}

/** The tab stays mounted, and a save on another screen must not wait for its sums and charts. */
function useWhileFocused<Value>(value: Value): Value {
  const focused = useIsFocused();
  const [held, hold] = useState(value);
  if (focused && held !== value) hold(value);
  return focused ? value : held;
}

/** The 30 days ending on `last`. It reads two months, however long her history is. */
export function useTrend(last: CalendarDate, today: CalendarDate): Loading & { trend: Trend } {
  const { days: logs, ...loading } = useWhileFocused(useDays(trendReadsFrom(last), last));
  const periods = usePeriods();
  const catalogue = useTagCatalogue();

  const trend = useMemo(() => {
    const figures = moodTrend(logs, last);
    const inWindow = logs.filter(({ date }) => date >= figures.first);
    const spans = periods.filter(({ end_date }) => (end_date ?? today) >= figures.first);
    const days = figures.days.map(day => {
      const log = inWindow.find(({ date }) => date === day.date);
      return {
        ...day,
        tags: shownTags(catalogue, log?.mood_tags ?? []),
        note: log?.note ?? '',
        inPeriod: spans.some(p => p.start_date <= day.date && day.date <= (p.end_date ?? today)),
        hasLog: log !== undefined,
      };
    });
    return { ...figures, days, tags: countTags(catalogue, inWindow).filter(t => t.days > 0) };
  }, [logs, last, periods, catalogue, today]);

  return { ...loading, trend };
}

interface Year {
  analysis: MoodAnalysis;
  parts: PartMood[];
  hasPeriod: boolean;
}

export function useYear(today: CalendarDate): Loading & Year {
  const { days, ...loading } = useWhileFocused(useDays(addDays(today, 1 - ANALYSED_DAYS), today));
  const periods = useWhileFocused(usePeriods());
  const catalogue = useTagCatalogue();

  const year = useMemo(() => {
    // A built-in feeling stays out of the patterns under whatever name she has given it.
    const logs = days.map(({ date, mood, mood_tags }) => ({
      date,
      mood,
      mood_tags: shownTags(catalogue, mood_tags)
        .filter(tag => tag.group !== 'feeling')
        .map(tag => tag.name),
    }));
    const diary = { logs, periods, today };
    return { analysis: analyseMood(diary), parts: moodThroughCycle(diary) };
  }, [days, periods, catalogue, today]);

  return { ...loading, ...year, hasPeriod: periods.length > 0 };
}
