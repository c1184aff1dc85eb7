import type { AccessClaims, Role } from '@marea/core';
import { credentials } from '@platform/credentials';
import { storage } from '@platform/storage';
import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';
import { removeAccountData, removeTraces, storedAccountIds } from './accountData';

export interface Identity {
  id: string;
  role: Role;
}

/** Why the last sign-in ended. Only an expired one leaves her data on the device. */
export type Ending = 'signedOut' | 'deleted' | 'expired';

export interface Session {
  status: 'restoring' | 'signedOut' | 'signedIn';
  account: Identity | null;
  ending: Ending | null;
}

/**
 * Who is signed in, without any token. A refresh token counts only while this names an account, so
 * one that outlives a sign-out made offline, or an uninstall on iOS, opens nothing.
 */
interface StoredSession {
  account: Identity | null;
  ending?: Ending;
  /** The account whose sign-in expired, and whose data waits here for her return. */
  kept?: string;
  /** An account whose data is being removed, in case the app dies half-way. */
  removing?: string;
}

const KEY = 'marea:session';

export const useSession = create<Session>(() => ({
  status: 'restoring',
  account: null,
  ending: null,
}));

export function identityOf(accessToken: string): Identity {
  const { sub, role } = jwtDecode<AccessClaims>(accessToken);
  return { id: sub, role };
}

export function signedInId(): string | undefined {
  return useSession.getState().account?.id;
}

async function readStored(): Promise<StoredSession> {
  const text = await storage.getItem(KEY);
  return text ? JSON.parse(text) : { account: null };
}

function store(session: StoredSession): Promise<void> {
  return storage.setItem(KEY, JSON.stringify(session));
}

function show({ account, ending }: StoredSession): void {
  const shown = useSession.getState().account;
  if (account && account.id === shown?.id && account.role === shown.role) return;
  useSession.setState({
    status: account ? 'signedIn' : 'signedOut',
    account,
    ending: ending ?? null,
  });
}

/** Takes up what is stored, which another tab may have changed. */
export async function followStoredSession(): Promise<Identity | null> {
  const stored = await readStored();
  show(stored);
  return stored.account;
}

async function finishRemoval(accountId: string): Promise<void> {
  await Promise.all([removeAccountData(accountId), removeTraces()]);
  const { removing, ...rest } = await readStored();
  if (removing === accountId) await store(rest);
}

/** Opens the stored sign-in. It reads only the device, so it never waits for the network. */
export async function restoreSession(): Promise<void> {
  const stored = await readStored().catch((): StoredSession => ({ account: null }));
  // A removal that fails again stays noted for the next start.
  if (stored.removing) await finishRemoval(stored.removing).catch(() => {});
  show(stored);
}

export async function beginSession(account: Identity): Promise<void> {
  const { removing } = await readStored();
  await store({ account, removing: removing === account.id ? undefined : removing });
  show({ account });
  credentials.announce(null);
}

export async function endSession(accountId: string, ending: Ending): Promise<void> {
  const removing = ending === 'expired' ? undefined : accountId;
  const ended = { account: null, ending, removing, kept: removing ? undefined : accountId };
  await store(ended).catch(() => storage.removeItem(KEY)); // A full device still signs out.
  show(ended);
  credentials.announce(removing ?? null);
  await (removing ? finishRemoval(removing) : removeTraces());
}

/** The accounts whose data waits, hidden, on this device because their sign-in expired. */
export async function keptAccountIds(): Promise<string[]> {
  const { account, removing } = await readStored();
  return (await storedAccountIds()).filter(id => id !== account?.id && id !== removing);
}

/** Removes a kept account's data, unless she has just signed back in to it. */
export function removeKeptAccount(
  accountId: string,
  ending: Exclude<Ending, 'expired'>,
): Promise<void> {
  return credentials.exclusively(async () => {
    const { account, kept } = await readStored();
    if (account?.id === accountId) return;
    // Welcome speaks only of the last sign-in, so that nobody is told about another's account.
    await (kept === accountId ? endSession(accountId, ending) : removeAccountData(accountId));
  });
}

credentials.onAnnouncement(async removedAccountId => {
  const account = await followStoredSession();
  // A tab times its own reminders.
  if (!account) await removeTraces();
  // This tab may have written something of hers while the other was removing it.
  if (removedAccountId && removedAccountId !== account?.id) {
    await removeAccountData(removedAccountId);
  }
});
