import { accountPrefix, DRAFTS, META, type Meta } from '@diary/documents';
import type { Entry } from '@diary/entries';
import { storage } from '@platform/storage';
import { accountKey } from './accountData';

/** Starts the key of each message that the server has not confirmed. */
export const unsentPrefix = (accountId: string): string => accountKey(accountId, 'unsent-message:');

/**
 * How much of hers exists only on this device: pending records, periods that the server refused,
 * drafts and unsent messages. It reads the disk, so it counts other tabs' edits too.
 */
export async function countUnsynced(accountId: string): Promise<number> {
  async function read<Value>(document: string): Promise<Value | null> {
    return JSON.parse((await storage.getItem(accountPrefix(accountId) + document)) ?? 'null');
  }
  const pending = Object.values((await read<Meta>(META))?.documents ?? {});
  const periods = (await read<[string, Entry][]>('periods')) ?? [];
  // A form keeps its drafts under one name, by date, and leaves that empty once they are saved.
  const drafts = ((await read<[string, unknown][]>(DRAFTS)) ?? []).flatMap(([, value]) =>
    value && typeof value === 'object' ? Object.keys(value) : [value],
  );
  const refused = periods.filter(([, entry]) => entry.rejected);
  const unsent = (await storage.getAllKeys()).filter(key =>
    key.startsWith(unsentPrefix(accountId)),
  );
  const others = refused.length + drafts.length + unsent.length;
  return pending.reduce((sum, count) => sum + count, others);
}
