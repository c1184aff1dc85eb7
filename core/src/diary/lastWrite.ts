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

/** When a device says that an edit was made, and the run of its edits that this one continues. */
export interface Claim {
  at: number;
  series: string;
}

/** The latest claimed time taken from one series for one field. */
export interface Receipt extends Claim {
  field: string;
}

/** Far more edits of one record than can pass while a repeat is still on its way. */
const RECEIPTS_KEPT = 200;

/** True for a repeat, and for an edit that a later one from the same device has overtaken. */
export function isReceived(receipts: readonly Receipt[], field: string, claim: Claim): boolean {
  return receipts.some(r => r.field === field && r.series === claim.series && r.at >= claim.at);
}

export function withReceipt(receipts: readonly Receipt[], field: string, claim: Claim): Receipt[] {
  const { at, series } = claim;
  const others = receipts.filter(r => r.field !== field || r.series !== series);
  return [...others, { field, series, at }].slice(-RECEIPTS_KEPT);
}

/** A future time counts as now, which is after anything already stored. */
export function countedTime(claimed: number, now: number, held: Stamped | undefined): number {
  return Math.min(claimed, editTimeAfter(now, [held]));
}

/** A day, a tag record or the profile, as the server keeps it. */
export interface FieldRecord<Fields> {
  fields: Fields;
  /** The edit time of each field that was ever written. */
  times: Record<string, number>;
  /** Only for edits from the future. Any other repeat loses by its time alone. */
  receipts: Receipt[];
}

/** Applies one write field by field. Returns the same object if it changes nothing. */
export function mergeFields<Fields extends object>(
  record: FieldRecord<Fields>,
  changes: Partial<Fields>,
  claim: Claim,
  now: number,
): FieldRecord<Fields> {
  let merged = record;
  for (const [field, value] of Object.entries(changes)) {
    const { fields, times, receipts } = merged;
    if (value === undefined || isReceived(receipts, field, claim)) continue;
    const time = times[field];
    const held = time === undefined ? time : { value: fields[field as keyof Fields], at: time };
    const at = countedTime(claim.at, now, held);
    if (!beats({ value, at }, held)) continue;
    merged = {
      fields: { ...fields, [field]: value },
      times: { ...times, [field]: at },
      receipts: at < claim.at ? withReceipt(receipts, field, claim) : receipts,
    };
  }
  return merged;
}
