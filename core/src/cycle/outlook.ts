import { daysBetween, type CalendarDate } from '../common';
import type { PeriodDates, ProfileFields } from '../diary/records';
import { cycleDayOn, listCycles, type Cycle } from './cycles';
import { estimateCycle, type CycleEstimate } from './estimate';
import { closeOpenPeriods, givenEnd, MAX_DAYS_AFTER_START } from './periods';

/** This late, she has more likely stopped logging than had one long cycle. */
const LAPSED_AFTER_DAYS_LATE = 60;

/** For this long after an assumed end, she may simply still be bleeding. */
const DAYS_TO_CORRECT_END = 3;

export type CycleStatus =
  | { kind: 'empty' }
  | { kind: 'paused' }
  | { kind: 'period'; day: number }
  | { kind: 'upcoming'; daysUntil: number }
  | { kind: 'due' }
  | { kind: 'late'; daysLate: number }
  | { kind: 'lapsed'; since: CalendarDate };

/** All that the screens say about her cycle, worked out once for each change to her periods. */
export interface CycleOutlook<P extends PeriodDates = PeriodDates> {
  today: CalendarDate;
  periodLength: number;
  /** Earliest first, with open periods closed where they are due to be. */
  periods: P[];
  /** Latest first. */
  cycles: Cycle[];
  /** Null with no period, and while estimates are paused. */
  estimate: CycleEstimate | null;
  status: CycleStatus;
  /** The latest period, while today could still be given as its end. */
  awaitingEnd: P | null;
  /** The period that today is a day of. */
  current: P | null;
}

interface OutlookInput<P> {
  periods: readonly P[];
  profile: Pick<ProfileFields, 'cycle_length' | 'period_length' | 'estimates_paused'>;
  today: CalendarDate;
}

function statusOf(
  estimate: CycleEstimate,
  latest: PeriodDates,
  onPeriod: boolean,
  today: CalendarDate,
): CycleStatus {
  const { cycleDay, daysLate, nextPeriod } = estimate;
  if (onPeriod) return { kind: 'period', day: cycleDay };
  if (daysLate >= LAPSED_AFTER_DAYS_LATE) return { kind: 'lapsed', since: latest.start_date };
  if (daysLate > 0) return { kind: 'late', daysLate };
  if (nextPeriod === today) return { kind: 'due' };
  return { kind: 'upcoming', daysUntil: daysBetween(today, nextPeriod) };
}

function mayEndToday(period: PeriodDates, today: CalendarDate): boolean {
  const daysIn = daysBetween(period.start_date, today);
  if (givenEnd(period) || daysIn < 0 || daysIn > MAX_DAYS_AFTER_START) return false;
  return daysBetween(period.end_date ?? today, today) <= DAYS_TO_CORRECT_END;
}

/** A device whose day is ahead of hers may have closed a period that is still open here. */
function reopenedIfEarly<P extends PeriodDates>(period: P, today: CalendarDate): P {
  const early = period.end_assumed && period.end_date && period.end_date >= today;
  return early ? { ...period, end_date: null, end_assumed: false } : period;
}

export function cycleOutlook<P extends PeriodDates>(input: OutlookInput<P>): CycleOutlook<P> {
  const { profile, today } = input;
  const periods = closeOpenPeriods(input.periods, profile.period_length, today).map(period =>
    reopenedIfEarly(period, today),
  );
  const latest = periods[periods.length - 1];
  const estimate = profile.estimates_paused ? null : estimateCycle(input);
  const current = latest && (latest.end_date ?? today) >= today ? latest : null;

  return {
    today,
    periodLength: profile.period_length,
    periods,
    cycles: listCycles(periods),
    estimate,
    status:
      estimate && latest
        ? statusOf(estimate, latest, current !== null, today)
        : { kind: profile.estimates_paused ? 'paused' : 'empty' },
    awaitingEnd: latest && mayEndToday(latest, today) ? latest : null,
    current,
  };
}

/** The cycle day to show for a date. None while paused, or where the status would have lapsed. */
export function shownCycleDay(
  date: CalendarDate,
  { periods, estimate }: CycleOutlook,
): number | null {
  const day = cycleDayOn(date, periods);
  return estimate && day !== null && day <= estimate.averageCycleLength + LAPSED_AFTER_DAYS_LATE
    ? day
    : null;
}
