import { sampleStandardDeviation } from 'simple-statistics';
import { addDays, daysBetween, type CalendarDate } from '../common';
import type { PeriodDates, ProfileFields } from '../diary/records';
import { averageLength, countedLengths, listCycles, startDates } from './cycles';

export const OVULATION_DAYS_BEFORE_PERIOD = 14;
export const FERTILE_DAYS_BEFORE_OVULATION = 5;
export const FERTILE_DAYS_AFTER_OVULATION = 1;
export const REMINDER_DAYS_BEFORE_PERIOD = 2;

/** With fewer counted cycles than this, her own variation is not yet known. */
export const CYCLES_FOR_OWN_RANGE = 3;
const MARGIN = { deviations: 1.25, least: 2, most: 7, unknown: 4 } as const;

export interface CycleInput {
  periods: readonly PeriodDates[];
  profile: Pick<ProfileFields, 'cycle_length' | 'period_length'>;
  today: CalendarDate;
}

export interface FertileDays {
  ovulation: CalendarDate;
  fertileStart: CalendarDate;
  fertileEnd: CalendarDate;
}

export interface CycleEstimate extends FertileDays {
  cycleDay: number;
  averageCycleLength: number;
  /** 0 to 6. With 0 the estimate rests on her usual-length setting. */
  countedCycles: number;
  nextPeriod: CalendarDate;
  /** Both ends are inside the likely range. */
  likelyFrom: CalendarDate;
  likelyTo: CalendarDate;
  daysLate: number;
}

/** Days on each side of the estimate. */
function likelyMargin(lengths: number[]): number {
  if (lengths.length < CYCLES_FOR_OWN_RANGE) return MARGIN.unknown;
  const margin = Math.round(MARGIN.deviations * sampleStandardDeviation(lengths));
  return Math.min(MARGIN.most, Math.max(MARGIN.least, margin));
}

export function fertileDaysBefore(periodStart: CalendarDate): FertileDays {
  const ovulation = addDays(periodStart, -OVULATION_DAYS_BEFORE_PERIOD);
  return {
    ovulation,
    fertileStart: addDays(ovulation, -FERTILE_DAYS_BEFORE_OVULATION),
    fertileEnd: addDays(ovulation, FERTILE_DAYS_AFTER_OVULATION),
  };
}

/** Null with no period. An estimate that has passed stays where it was. */
export function estimateCycle({ periods, profile, today }: CycleInput): CycleEstimate | null {
  const lastStart = startDates(periods).pop();
  if (!lastStart) return null;

  const lengths = countedLengths(listCycles(periods));
  const averageCycleLength = averageLength(lengths) ?? profile.cycle_length;
  const nextPeriod = addDays(lastStart, averageCycleLength);
  const margin = likelyMargin(lengths);

  return {
    // After a flight west, a start that she has logged can lie on her tomorrow.
    cycleDay: Math.max(1, daysBetween(lastStart, today) + 1),
    averageCycleLength,
    countedCycles: lengths.length,
    nextPeriod,
    likelyFrom: addDays(nextPeriod, -margin),
    likelyTo: addDays(nextPeriod, margin),
    ...fertileDaysBefore(nextPeriod),
    daysLate: Math.max(0, daysBetween(nextPeriod, today)),
  };
}

/** The day for "period expected in 2 days", or null when it has passed or estimates are paused. */
export function periodReminderDate(
  input: CycleInput & { profile: Partial<Pick<ProfileFields, 'estimates_paused'>> },
): CalendarDate | null {
  const estimate = input.profile.estimates_paused ? null : estimateCycle(input);
  if (!estimate) return null;
  const date = addDays(estimate.nextPeriod, -REMINDER_DAYS_BEFORE_PERIOD);
  return date >= input.today ? date : null;
}
