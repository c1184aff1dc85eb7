import { tidyText } from '../common';

/** A tag as a day stores it. */
export function storedTag(typed: string): string {
  return tidyText(typed.toLowerCase());
}

/** Equal for two spellings of one tag. Going through capitals also joins ß with ss, and ς with σ. */
export function tagKey(typed: string): string {
  return storedTag(typed.normalize('NFKC').toLowerCase().toUpperCase()).replace(/\ufe0f/g, '');
}

/** The stored form of a day's tags, without twins, in the order given. */
export function uniqueTags(typed: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of typed) {
    const key = tagKey(tag);
    if (key && !byKey.has(key)) byKey.set(key, storedTag(tag));
  }
  return [...byKey.values()];
}
