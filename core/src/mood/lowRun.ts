import { addDays, type CalendarDate } from '../common';
import type { DayLog } from '../diary/records';

const RUN_DAYS = 7;
const LOW_DAYS = 5;
const HIGHEST_LOW_MOOD = 2;

/** Whether her mood was 1 or 2 on at least five of the seven days ending today. */
export function hasLowMoodRun(
  logs: readonly Pick<DayLog, 'date' | 'mood'>[],
  today: CalendarDate,
): boolean {
  const first = addDays(today, 1 - RUN_DAYS);
  const low = logs.filter(
    ({ date, mood }) => date >= first && date <= today && mood != null && mood <= HIGHEST_LOW_MOOD,
  );
  return low.length >= LOW_DAYS;
}
