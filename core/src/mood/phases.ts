import { type CalendarDate, dayNumber } from '../common';
import { DEFAULT_PROFILE, type PeriodDates } from '../diary/records';

export const PREMENSTRUAL_DAYS = 7;

/** A longer gap between two starts may hide a period that she did not log. */
const LONGEST_CYCLE = 45;

/** Even in a 21-day cycle, this many days on each side of a start are clear of the next phase. */
const SURE_DAYS = 14;

export type MoodPhase = 'period' | 'premenstrual' | 'between';

export interface CyclePlace {
  phase: MoodPhase;
  /** 1 on a period's first day, and Infinity before her first entry. */
  cycleDay: number;
}

/**
 * Places a day (by `dayNumber`) in her cycle from logged periods alone, never from an estimate.
 * Null when the phase is not known: late in the present cycle, or deep in a gap in her entries.
 */
export function cyclePlacer(
  periods: readonly PeriodDates[],
  today: CalendarDate,
): (day: number) => CyclePlace | null {
  const spans = periods
    .filter(period => period.start_date <= today)
    .map(({ start_date, end_date }) => {
      const start = dayNumber(start_date);
      const end = end_date ? dayNumber(end_date) : start + DEFAULT_PROFILE.period_length - 1;
      return { start, end };
    })
    .sort((a, b) => b.start - a.start);

  return day => {
    const index = spans.findIndex(span => span.start <= day);
    const last = spans[index];
    const next = spans[(last ? index : spans.length) - 1];
    const since = last ? day - last.start : Infinity;
    const cycleDay = since + 1;
    const until = next ? next.start - day : Infinity;

    if (last && day <= last.end) return { phase: 'period', cycleDay };
    if (until <= PREMENSTRUAL_DAYS) return { phase: 'premenstrual', cycleDay };
    const known = since + until <= LONGEST_CYCLE || since < SURE_DAYS || until <= SURE_DAYS;
    return known ? { phase: 'between', cycleDay } : null;
  };
}
