import * as z from 'zod';
import { errorSchema, idSchema, LIMITS, pageSchema, timestampSchema, type Page } from '../common';
import { FLOWS, MOODS } from './records';
import {
  dayChangesSchema,
  periodDatesSchema,
  profileChangesSchema,
  tagChangesSchema,
} from './schemas';

/** Each is a route, and has a cursor of its own. In the order in which a device syncs them. */
export const DIARY_STREAMS = ['profile', 'periods', 'tags', 'day-logs'] as const;
export type DiaryStream = (typeof DIARY_STREAMS)[number];

/** The refusal of a cursor that the server never issued, as after a restore from backup. */
export const UNKNOWN_CURSOR = 'unknown_cursor';

const editTime = {
  edited_at: timestampSchema,
  series: z
    .string()
    .regex(/^[\w-]{1,40}$/, 'A series is up to 40 letters, digits, dashes or underscores.')
    .optional()
    .describe('Shared by successive edits of a field on one device, to keep them in order.'),
};

export const dayWriteSchema = dayChangesSchema.extend({
  ...editTime,
  deleted: z.boolean().optional().describe('Blanks every field.'),
});
export const tagWriteSchema = tagChangesSchema.extend(editTime);
export const profileWriteSchema = profileChangesSchema.extend(editTime);
export const periodWriteSchema = periodDatesSchema.extend({
  ...editTime,
  id: idSchema,
  deleted: z.boolean().default(false),
});

/** Items are checked one by one, so that a bad one is rejected alone. */
export const writeBatchSchema = z.object({
  items: z
    .array(z.unknown(), 'Send the changes as a list named items.')
    .max(LIMITS.itemsPerWrite, 'Send at most 1,000 items at a time.'),
});

export const writeReplySchema = z.object({
  rejected: z.array(errorSchema.extend({ index: z.number() })),
});
export type WriteReply = z.infer<typeof writeReplySchema>;
export type RejectedItem = WriteReply['rejected'][number];

const editTimes = {
  edited_at: z.string().nullable().describe('The latest of the field times.'),
  field_edited_at: z.record(z.string(), z.string()).describe('For each field ever written.'),
};

export const dayReplySchema = z.object({
  id: z.string(),
  user_id: z.string(),
  date: z.string(),
  flow: z.enum(FLOWS).nullable(),
  symptoms: z.array(z.string()),
  mood: z.literal(MOODS).nullable(),
  mood_tags: z.array(z.string()),
  note: z.string(),
  ...editTimes,
});

export const tagReplySchema = z.object({
  tag: z.string(),
  name: z.string().nullable(),
  hidden: z.boolean(),
  deleted: z.boolean(),
  ...editTimes,
});

export const profileReplySchema = z.object({
  display_name: z.string(),
  period_length: z.number(),
  cycle_length: z.number(),
  reminders_enabled: z.boolean(),
  estimates_paused: z.boolean(),
  ...editTimes,
});

export const periodReplySchema = z.object({
  id: z.string(),
  user_id: z.string(),
  start_date: z.string(),
  end_date: z.string().nullable(),
  end_assumed: z.boolean(),
  deleted: z.boolean(),
  aliases: z.array(z.string()).describe('Other ids under which this period was sent.'),
  edited_at: z.string(),
  created_at: z.string(),
});
export type PeriodReply = z.infer<typeof periodReplySchema>;

export interface ChangesPage<Item> extends Page<Item> {
  /** How many changes follow this page. Given while `more` is true. */
  remaining?: number;
}

export function changesPageSchema(item: z.ZodType): z.ZodType<ChangesPage<unknown>> {
  return pageSchema(item).extend({ remaining: z.number().optional() });
}

const BAD_CURSOR = 'Use a cursor from an earlier reply.';

export const changesQuerySchema = z.object({
  cursor: z
    .string(BAD_CURSOR)
    .regex(/^\d{0,16}$/, BAD_CURSOR)
    .optional(),
});
