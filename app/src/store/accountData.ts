import { cancelAllReminders } from '@platform/notifications';
import { storage } from '@platform/storage';

type Remover = (accountId: string) => void | Promise<void>;

const removers = new Set<Remover>([() => cancelAllReminders()]);

/** The AsyncStorage key for something of hers. Signing out removes every key that holds her id. */
export function accountKey(accountId: string, name: string): string {
  return `marea:${accountId}:${name}`;
}

/** Registers the removal of what lives outside AsyncStorage. It may run more than once. */
export function onRemoveAccountData(remover: Remover): () => void {
  removers.add(remover);
  return () => void removers.delete(remover);
}

export async function removeAccountData(accountId: string): Promise<void> {
  // Her screens close first, since some save a draft as they go.
  await new Promise<void>(resolve => setTimeout(resolve));
  const outcomes = await Promise.allSettled([...removers].map(async remove => remove(accountId)));
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.includes(accountId)));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}
