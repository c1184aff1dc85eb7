import { editTimeAfter, type Stamped } from '@marea/core';
import { withPending, type Entry } from './entries';

function joined(field: string, arrived: unknown, written: unknown): unknown {
  if (Array.isArray(arrived) && Array.isArray(written))
    return [...new Set([...arrived, ...written])];
  if (field !== 'note' || !arrived || arrived === written) return written;
  return written ? `${arrived}\n\n${written}` : arrived;
}

/**
 * A day that she wrote on before it had arrived looked blank, so what she wrote adds to its note
 * and lists. `seen` is what the device held of the day until now.
 */
export function joinUnseen(entry: Entry, seen: Record<string, Stamped> = {}): Entry {
  const pending = { ...entry.pending };
  for (const [field, edit] of Object.entries(pending)) {
    const arrived = entry.synced[field];
    if (!arrived || seen[field]) continue;
    const value = joined(field, arrived.value, edit.value);
    if (value === edit.value) continue;
    pending[field] = { ...edit, value, at: editTimeAfter(edit.at, [arrived]) };
  }
  return withPending(entry, pending);
}
