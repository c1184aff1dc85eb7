import type { DeletionCheckReply } from '@marea/core';
import { useConnection } from '@store/connection';
import { keptAccountIds, removeKeptAccount, useSession } from '@store/session';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { http } from '../client';

/** Whether any account's data waits, hidden, on this device. */
export const useHasKeptData = create<boolean>(() => false);

async function findKept(): Promise<string[]> {
  const ids = await keptAccountIds();
  useHasKeptData.setState(ids.length > 0);
  return ids;
}

export async function removeKeptData(accountIds: string[]): Promise<void> {
  for (const id of accountIds) await removeKeptAccount(id, 'signedOut');
  await findKept();
}

/** Only a plain yes counts: after any other reply, this copy may be the only one. */
async function wasDeleted(account_id: string): Promise<boolean> {
  const reply = await http.post<DeletionCheckReply>(
    '/auth/deletion-check',
    { account_id },
    { anonymous: true },
  );
  return reply.data.deleted === true;
}

export async function removeDeletedAccounts(): Promise<void> {
  for (const id of await findKept()) {
    if (!(await wasDeleted(id))) continue;
    await removeKeptAccount(id, 'deleted');
    await findKept();
  }
}

/** Until the result is called, removes the kept data of any account that was deleted elsewhere. */
export function watchKeptAccounts(): () => void {
  // A failure leaves the data where the next look finds it.
  const look = (): void => void removeDeletedAccounts().catch(() => {});
  const stopSession = useSession.subscribe(look);
  const stopNetwork = useConnection.subscribe(({ online }) => online && look());
  const foreground = AppState.addEventListener('change', state => state === 'active' && look());
  return () => {
    stopSession();
    stopNetwork();
    foreground.remove();
  };
}
