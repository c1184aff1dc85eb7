import { monthOf, type CalendarDate, type DiaryStream } from '@marea/core';

/** Raise it with any change of layout, and upgrade the older layouts on opening. */
export const FORMAT_VERSION = 1;

/** A document is one storage key: a JSON list of `[key, value]` pairs. */
export type Document<Value = unknown> = ReadonlyMap<string, Value>;

export const DRAFTS = 'drafts';
export const PREFERENCES = 'preferences';
export const PROFILE_KEY = 'profile';

/** Small whatever the length of her history, so they are read at start-up. Months are not. */
export const OPENING_DOCUMENTS = ['profile', 'periods', 'tags', DRAFTS, PREFERENCES];

export const META = 'meta';

export interface Meta {
  version: number;
  /** Changes when the diary is wiped and made again, which shuts out whoever had it open. */
  instance: string;
  /** Every document that holds records, with how many of them are pending. */
  documents: Record<string, number>;
  cursors: Partial<Record<DiaryStream, string>>;
  /** The first pull has finished, or the account was new. */
  complete: boolean;
}

export function accountPrefix(accountId: string): string {
  return `diary/${accountId}/`;
}

export function monthDocument(date: CalendarDate): string {
  return `day-logs/${monthOf(date)}`;
}

function streamOf(document: string): string {
  return document.split('/', 1)[0] ?? document;
}

export function documentsOf(meta: Meta, stream: DiaryStream): string[] {
  return Object.keys(meta.documents)
    .filter(name => streamOf(name) === stream)
    .sort();
}
