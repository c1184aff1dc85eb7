import { editTimeAfter, sameValue } from '@marea/core';
import { withPending, type Entry } from './entries';

/** True for a day that she wrote on before the server's copy had reached this device. */
export function isUnseen(entry: Entry | undefined): boolean {
  return !!entry && !entry.seen && Object.keys(entry.synced).length === 0;
}

/** Either can hold the other: an earlier release sent days before its first pull. */
function joinedNote(arrived: string, written: string): string {
  if (written.startsWith(arrived)) return written;
  const held = !written.trim() || `\n${arrived}\n`.includes(`\n${written}\n`);
  return held ? arrived : `${arrived}\n\n${written}`;
}

function joined(field: string, arrived: unknown, written: unknown): unknown {
  if (field === 'note') return joinedNote(arrived as string, written as string);
  if (Array.isArray(arrived)) return [...new Set([...arrived, ...(written as string[])])];
  return written ?? arrived;
}

/** An unseen day looked blank, so what she wrote adds to it, and what she cleared takes nothing. */
export function joinUnseen(entry: Entry): Entry {
  const pending = { ...entry.pending };
  for (const [field, edit] of Object.entries(pending)) {
    const arrived = entry.synced[field];
    if (!arrived) continue;
    const value = joined(field, arrived.value, edit.value);
    if (sameValue(value, arrived.value)) {
      delete pending[field];
    } else if (field !== 'mood' && field !== 'flow') {
      // In a series of its own it is sent alone, so a join past a limit holds up no other field.
      const series = `${edit.series}-${field}`;
      pending[field] = { value, series, at: editTimeAfter(edit.at, [arrived]) };
    }
  }
  return withPending(entry, pending);
}
