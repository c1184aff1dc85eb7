import * as z from 'zod';

/*
 * A backup is gzipped lines of JSON: a header; for each table a heading, then its rows; an ending.
 * A row is a list of its values in PostgreSQL's text form, which both databases read back exactly.
 */

/** Raise it with any change of layout, and keep reading the older ones. */
export const FORMAT_VERSION = 1;
export const FORMAT_NAME = 'marea-backup';
export const FIRST_CHARACTERS = `{"format":"${FORMAT_NAME}",`;

export const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number(),
  release: z.string(),
  made_at: z.string(),
  migrations: z.array(z.number()),
});
export type Header = z.infer<typeof headerSchema>;

export const headingSchema = z.object({ table: z.string(), columns: z.array(z.string()) });
export type Heading = z.infer<typeof headingSchema>;

export const endingSchema = z.object({
  rows: z.number(),
  /** The last value of each sequence that has given one. */
  sequences: z.record(z.string(), z.string()),
});
export type Ending = z.infer<typeof endingSchema>;
