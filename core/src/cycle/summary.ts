import { median } from 'simple-statistics';
import { addDays, daysBetween, type CalendarDate } from '../common';
import type { DayLog, PeriodDates } from '../diary/records';
import { byStart, givenEnd } from './periods';

const PERIODS_IN_USUAL_LENGTH = 6;
const SYMPTOMS_LISTED = 5;
export const SYMPTOM_WINDOW_DAYS = 180;

export interface UsualPeriodLength {
  days: number;
  /** How many periods it rests on. */
  periods: number;
}

export interface SymptomCount {
  symptom: string;
  days: number;
  /** How many of those days were in a period. */
  periodDays: number;
}

/** The median of her last six periods whose end she gave. Null with none. */
export function usualPeriodLength(periods: readonly PeriodDates[]): UsualPeriodLength | null {
  const lengths = periods
    .filter(givenEnd)
    .sort(byStart)
    .slice(-PERIODS_IN_USUAL_LENGTH)
    .map(period => daysBetween(period.start_date, period.end_date!) + 1);
  return lengths.length ? { days: Math.round(median(lengths)), periods: lengths.length } : null;
}

/** The first day that `frequentSymptoms` reads. */
export function symptomWindowStart(today: CalendarDate): CalendarDate {
  return addDays(today, 1 - SYMPTOM_WINDOW_DAYS);
}

/** What she logged most in the last 180 days, most frequent first. */
export function frequentSymptoms(
  logs: readonly Pick<DayLog, 'date' | 'symptoms'>[],
  periods: readonly PeriodDates[],
  today: CalendarDate,
): SymptomCount[] {
  const first = symptomWindowStart(today);
  const recent = periods.filter(period => (period.end_date ?? today) >= first);
  const counts = new Map<string, SymptomCount>();
  for (const { date, symptoms } of logs) {
    if (date < first || date > today) continue;
    const inPeriod = recent.some(p => p.start_date <= date && date <= (p.end_date ?? today));
    for (const symptom of new Set(symptoms)) {
      const count = counts.get(symptom) ?? { symptom, days: 0, periodDays: 0 };
      count.days += 1;
      count.periodDays += Number(inPeriod);
      counts.set(symptom, count);
    }
  }
  return [...counts.values()]
    .sort((a, b) => b.days - a.days || (a.symptom < b.symptom ? -1 : 1))
    .slice(0, SYMPTOMS_LISTED);
}
