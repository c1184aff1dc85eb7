/** A value with the time of the edit that gave it, in milliseconds. */
export interface Stamped<Value = unknown> {
  value: Value;
  at: number;
}

/** Diary values are JSON with keys in a fixed order. */
export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The later edit wins. A tie goes by the value, so the order of arrival never decides. */
export function beats(write: Stamped, held: Stamped | undefined): boolean {
  if (!held) return true;
  if (write.at !== held.at) return write.at > held.at;
  return JSON.stringify(write.value) > JSON.stringify(held.value);
}

/** The time for a new edit: now, but later than everything seen, however wrong the clock. */
export function editTimeAfter(now: number, seen: readonly (Stamped | undefined)[]): number {
  return seen.reduce((latest, held) => (held ? Math.max(latest, held.at + 1) : latest), now);
}
