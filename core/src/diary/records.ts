import type { CalendarDate } from '../common';

export const FLOWS = ['none', 'light', 'medium', 'heavy'] as const;
export type Flow = (typeof FLOWS)[number];

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

/** The symptoms that the Day Log offers. A stored day may hold others. */
export const SYMPTOMS = [
  'cramps',
  'headache',
  'bloating',
  'breast tenderness',
  'back pain',
  'fatigue',
  'nausea',
  'acne',
  'cravings',
  'spotting',
  'discharge',
  'dizziness',
  'hot flushes',
  'upset stomach',
] as const;

export interface DayFields {
  /** Null until she chooses; "none" is an answer. */
  flow: Flow | null;
  symptoms: string[];
  mood: Mood | null;
  mood_tags: string[];
  note: string;
}

export interface DayLog extends DayFields {
  date: CalendarDate;
}

export const BLANK_DAY: DayFields = {
  flow: null,
  symptoms: [],
  mood: null,
  mood_tags: [],
  note: '',
};

export function isBlankDay(day: DayFields): boolean {
  return (
    day.flow === null &&
    day.mood === null &&
    day.note.trim() === '' &&
    day.symptoms.length === 0 &&
    day.mood_tags.length === 0
  );
}

export interface PeriodDates {
  start_date: CalendarDate;
  /** Null while the period is open. */
  end_date: CalendarDate | null;
  /** The period closed by itself; she never gave this end. */
  end_assumed?: boolean;
}

export interface Period extends PeriodDates {
  id: string;
}

/**
 * What she has changed about one stored tag. Days keep the stored tag for good, so renaming,
 * merging, hiding and deleting never rewrite a day. Tags that share a name are one tag.
 */
export interface TagFields {
  /** Null shows the stored tag itself. */
  name: string | null;
  hidden: boolean;
  deleted: boolean;
}

export interface TagRecord extends TagFields {
  tag: string;
}

export const UNCHANGED_TAG: TagFields = { name: null, hidden: false, deleted: false };

export interface ProfileFields {
  /** Empty until she has been through Onboarding. */
  display_name: string;
  period_length: number;
  cycle_length: number;
  reminders_enabled: boolean;
  estimates_paused: boolean;
}

export const DEFAULT_PROFILE: ProfileFields = {
  display_name: '',
  period_length: 5,
  cycle_length: 28,
  reminders_enabled: false,
  estimates_paused: false,
};
