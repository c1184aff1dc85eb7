import * as z from 'zod';

export const calendarDateSchema = z.iso
  .date('Use a real date, written YYYY-MM-DD.')
  .refine(date => date >= '1900-01-01', 'Use a date from 1900 on.');

export const timestampSchema = z.iso.datetime({
  offset: true,
  error: 'Use an ISO 8601 time, such as 2026-03-01T09:30:00Z.',
});

export const idSchema = z.uuid('That is not a valid id.').toLowerCase();

/** PostgreSQL can hold neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/** Text that a person typed. `what` opens the refusal: "A note". */
export function textSchema(what: string, maxLength: number): z.ZodString {
  return z
    .string(`${what} must be text.`)
    .max(maxLength, `${what} can have at most ${maxLength.toLocaleString('en')} characters.`)
    .refine(text => !UNSTORABLE.test(text), `${what} has a character that cannot be stored.`);
}

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export type Refusal = z.infer<typeof errorSchema>;

export interface Page<Item> {
  items: Item[];
  cursor: string;
  more: boolean;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; cursor: z.ZodString; more: z.ZodBoolean }> {
  return z.object({ items: z.array(item), cursor: z.string(), more: z.boolean() });
}

export const roleSchema = z.enum(['member', 'professional', 'admin']);
export type Role = z.infer<typeof roleSchema>;
