import { daysBetween, type CalendarDate } from '../common';
import { givenEnd, MAX_DAYS_AFTER_START } from '../cycle/periods';
import { beats, type Stamped } from './lastWrite';
import type { PeriodDates } from './records';

/** A period's dates make sense only together, so they sync as one value. */
export interface PeriodValue {
  start_date: CalendarDate;
  end_date: CalendarDate | null;
  end_assumed: boolean;
  deleted: boolean;
}

export function periodValue(period: PeriodDates, deleted: boolean = false): PeriodValue {
  const { start_date, end_date, end_assumed = false } = period;
  return { start_date, end_date, end_assumed: end_assumed && end_date !== null, deleted };
}

function certainty(period: PeriodValue): number {
  return givenEnd(period) ? 2 : Number(period.end_assumed);
}

/**
 * The later of two versions of a period, except that an end she gave beats an assumed one. A later
 * version with no end reopens the period, unless the two were `enteredApart`: then its device had
 * not seen the other's end, and says nothing about it.
 */
export function laterPeriod(
  held: Stamped<PeriodValue>,
  write: Stamped<PeriodValue>,
  enteredApart: boolean,
): Stamped<PeriodValue> {
  const [later, earlier] = beats(write, held) ? [write, held] : [held, write];
  if (later.value.deleted || earlier.value.deleted) return later;
  // Closing by itself keeps a period's edit time, and the first closing stands.
  const tied = held.at === write.at && held.value.start_date === write.value.start_date;
  if (tied && held.value.end_assumed && write.value.end_assumed) return held;

  const reopens = later.value.end_date === null && !enteredApart && !tied;
  const { end_date, end_assumed } = earlier.value;
  if (reopens || !end_date || certainty(earlier.value) <= certainty(later.value)) return later;
  const length = daysBetween(later.value.start_date, end_date);
  if (length < 0 || length > MAX_DAYS_AFTER_START) return later;
  return { at: later.at, value: { ...later.value, end_date, end_assumed } };
}
