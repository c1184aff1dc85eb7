import type { DayFields } from '@marea/core';

/** The fields that she has changed and not saved, and what each held when she changed it. */
export interface Draft {
  was: Partial<DayFields>;
  now: Partial<DayFields>;
  /** The name of a tag that she has typed and not added. */
  newTag?: string;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Her additions and removals, on top of whatever the list holds by now. */
function replay(saved: string[], was: string[], now: string[]): string[] {
  const kept = saved.filter(item => now.includes(item) || !was.includes(item));
  return [...kept, ...now.filter(item => !was.includes(item) && !kept.includes(item))];
}

/** What she typed over `was`, following whatever the note has become since. */
function joinNotes(saved: string, was: string, now: string): string {
  if (saved === was || !saved.trim() || now.includes(saved)) return now;
  const typed = (now.startsWith(was) ? now.slice(was.length) : now).trim();
  return saved.endsWith(typed) ? saved : `${saved}\n\n${typed}`;
}

/**
 * The day as the form shows it. The saved day may have changed under the draft, on Home or on
 * another device: a newer mood or flow wins, and lists and notes are joined.
 */
export function applyDraft(saved: DayFields, draft: Draft | undefined): DayFields {
  const was = { ...saved, ...draft?.was };
  const now = { ...saved, ...draft?.now };
  return {
    mood: saved.mood === was.mood ? now.mood : saved.mood,
    flow: saved.flow === was.flow ? now.flow : saved.flow,
    mood_tags: replay(saved.mood_tags, was.mood_tags, now.mood_tags),
    symptoms: replay(saved.symptoms, was.symptoms, now.symptoms),
    note: joinNotes(saved.note, was.note, now.note),
  };
}

/** Undefined when the form shows just what is saved. */
export function draftOf(saved: DayFields, form: DayFields, newTag = ''): Draft | undefined {
  const changed = (Object.keys(form) as (keyof DayFields)[]).filter(
    field => !same(saved[field], form[field]),
  );
  const pick = (day: DayFields): Partial<DayFields> =>
    Object.fromEntries(changed.map(field => [field, day[field]]));
  const fields = { was: pick(saved), now: pick(form) };
  if (newTag.trim()) return { ...fields, newTag };
  return changed.length > 0 ? fields : undefined;
}
