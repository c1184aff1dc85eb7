import { type CalendarDate, dayNumber } from '../common';

/** All that the mood statistics read of a day log. */
export interface MoodLog {
  date: CalendarDate;
  mood: number | null;
  mood_tags: readonly string[];
}

export interface MoodDay {
  /** By `dayNumber`. */
  day: number;
  mood: number;
  tags: readonly string[];
}

/** Patterns and the cycle's average look back this far, today included. */
export const ANALYSED_DAYS = 365;

/** The days with a mood from `first` to `last`, oldest first, one for each date. */
export function moodDays(
  logs: readonly MoodLog[],
  first: CalendarDate,
  last: CalendarDate,
): MoodDay[] {
  const days = new Map<CalendarDate, MoodDay>();
  for (const { date, mood, mood_tags: tags } of logs) {
    if (mood == null || date < first || date > last) continue;
    days.set(date, { day: dayNumber(date), mood, tags });
  }
  return [...days.values()].sort((a, b) => a.day - b.day);
}
