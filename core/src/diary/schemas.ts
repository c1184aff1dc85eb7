import * as z from 'zod';
import {
  calendarDateSchema,
  formatDate,
  LIMITS,
  textSchema,
  tidyText,
  type CalendarDate,
  type Refusal,
} from '../common';
import { storedTag, tagKey, uniqueTags } from '../tags/spelling';
import { FLOWS, MOODS } from './records';

export const PERIOD_LENGTH_RANGE = { min: 1, max: 15 } as const;
export const CYCLE_LENGTH_RANGE = { min: 15, max: 120 } as const;

function wholeDays(what: string, { min, max }: { min: number; max: number }): z.ZodNumber {
  const message = `${what} must be a whole number of days from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Measured in the form that is stored, so whatever was stored once is accepted again. */
function storedLabel(what: string): z.ZodType<string, string> {
  return z
    .string(`${what} must be text.`)
    .transform(storedTag)
    .pipe(textSchema(what, LIMITS.tagLength));
}

function labelList(one: string, many: string, max: number): z.ZodType<string[], string[]> {
  const tooMany = `A day can have at most ${max} ${many}.`;
  return z
    .array(z.any(), `The ${many} must be a list.`)
    .max(max, tooMany)
    .pipe(z.array(storedLabel(one)))
    .transform(uniqueTags);
}

const flag = z.boolean('Use true or false.');

export const dayFieldsSchema = z.object({
  flow: z.enum(FLOWS, 'Flow must be none, light, medium or heavy.').nullable(),
  symptoms: labelList('A symptom', 'symptoms', LIMITS.symptomsPerDay),
  mood: z.literal(MOODS, 'Mood must be a whole number from 1 to 5.').nullable(),
  mood_tags: labelList('A tag', 'tags', LIMITS.tagsPerDay),
  note: textSchema('A note', LIMITS.noteLength),
});
export const dayChangesSchema = dayFieldsSchema.partial().extend({ date: calendarDateSchema });

const isNamed = (tag: string): boolean => tagKey(tag) !== '';

export const tagFieldsSchema = z.object({
  name: z
    .string('A tag must be text.')
    .transform(tidyText)
    .pipe(textSchema('A tag', LIMITS.tagLength).refine(isNamed, 'Give the tag a name.'))
    .nullable(),
  hidden: flag,
  deleted: flag,
});
export const tagChangesSchema = tagFieldsSchema
  .partial()
  .extend({ tag: storedLabel('A tag').refine(isNamed, 'Give the tag a name.') });

export const profileFieldsSchema = z.object({
  display_name: z
    .string('A name must be text.')
    .transform(tidyText)
    .pipe(textSchema('A name', LIMITS.nameLength)),
  period_length: wholeDays('Period length', PERIOD_LENGTH_RANGE),
  cycle_length: wholeDays('Cycle length', CYCLE_LENGTH_RANGE),
  reminders_enabled: flag,
  estimates_paused: flag,
});
export const profileChangesSchema = profileFieldsSchema.partial();

export const periodDatesSchema = z.object({
  start_date: calendarDateSchema,
  end_date: calendarDateSchema.nullable().default(null),
  end_assumed: flag.default(false),
});

export function checkDayDate(date: CalendarDate, today: CalendarDate): Refusal | null {
  return date > today
    ? { code: 'date_in_future', message: `A future day (${formatDate(date)}) cannot be logged.` }
    : null;
}

/** The first thing wrong with an input, with its field in the code: `invalid_mood`. */
export function inputRefusal(error: z.ZodError): Refusal {
  const [issue] = error.issues;
  return {
    code: `invalid_${String(issue?.path[0] ?? 'item')}`,
    message: issue?.message ?? error.message,
  };
}
