import { editTimeAfter, sameValue, type Refusal, type Stamped } from '@marea/core';
import type { WireRecord } from './ports';

export interface PendingEdit extends Stamped {
  /** Kept while the field stays pending, so the server can order edits from a fast clock. */
  series: string;
}

/**
 * One record on the device: the server's copy, with her unsynced edits laid over it. Only the
 * server merges, so a device with nothing pending shows exactly what the server has.
 */
export interface Entry {
  /** The fields that name the record on the wire, such as `{ date }`. */
  identity: WireRecord;
  synced: Record<string, Stamped>;
  pending?: Record<string, PendingEdit>;
  /** The server's copy had arrived, before a restore cut the first pull short. */
  seen?: true;
  /** Periods only: other ids of this period. */
  aliases?: string[];
  /** Periods only: an edit that the server refused, kept until she decides. */
  rejected?: Refusal & { value: unknown };
}

export type Entries = Map<string, Entry>;

export interface EditContext {
  now: number;
  series: string;
}

export function newEntry(identity: WireRecord): Entry {
  return { identity, synced: {} };
}

export function fieldsOf<Fields extends object>(entry: Entry | undefined, blank: Fields): Fields {
  const fields = { ...blank } as WireRecord;
  for (const layer of [entry?.synced, entry?.pending]) {
    for (const field in layer) fields[field] = layer[field]!.value;
  }
  return fields as Fields;
}

export function withPending(entry: Entry, pending: Record<string, PendingEdit>): Entry {
  return { ...entry, pending: Object.keys(pending).length > 0 ? pending : undefined };
}

export function withEdits(entry: Entry, changes: object, { now, series }: EditContext): Entry {
  const pending = { ...entry.pending };
  for (const [field, value] of Object.entries(changes)) {
    const earlier = pending[field];
    const at = editTimeAfter(now, [entry.synced[field], earlier]);
    pending[field] = { value, at, series: earlier?.series ?? series };
  }
  return withPending(entry, pending);
}

/** The fields of `wanted` that differ from `current`. */
export function differences<Fields extends object>(
  current: Fields,
  wanted: Partial<Fields>,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(wanted).filter(
      ([field, value]) => value !== undefined && !sameValue(current[field as keyof Fields], value),
    ),
  ) as Partial<Fields>;
}

/** The changes that take back `written`, leaving alone whatever has been edited since. */
export function reversal<Fields extends object>(
  before: Fields,
  written: Partial<Fields>,
  current: Fields,
): Partial<Fields> {
  const changes: WireRecord = {};
  for (const field of Object.keys(written) as (keyof Fields & string)[]) {
    const [was, wrote, is]: unknown[] = [before[field], written[field], current[field]];
    if (sameValue(wrote, is)) {
      changes[field] = was;
    } else if (Array.isArray(was) && Array.isArray(wrote) && Array.isArray(is)) {
      const kept = is.filter(item => was.includes(item) || !wrote.includes(item));
      changes[field] = [
        ...kept,
        ...was.filter(item => !wrote.includes(item) && !is.includes(item)),
      ];
    }
  }
  return changes as Partial<Fields>;
}
