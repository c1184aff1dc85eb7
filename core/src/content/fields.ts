import type * as z from 'zod';
import { textSchema } from '../common/schemas';
import { tidyText } from '../common/text';

/** One line that must say something. `what` opens the refusal: "A title". */
export function lineSchema(what: string, maxLength: number): z.ZodString {
  return textSchema(what, maxLength).overwrite(tidyText).min(1, `${what} is needed.`);
}

export const titleSchema = lineSchema('A title', 120);
