import { markNewAccount } from '@diary/device';
import type { Login, MagicLink, Signup, Tokens, VerifyLink } from '@marea/core';
import { credentials } from '@platform/credentials';
import {
  beginSession,
  endSession,
  followStoredSession,
  identityOf,
  signedInId,
  type Ending,
} from '@store/session';
import { holdAccessToken, http } from '../client';

const asThisDevice = { anonymous: true, headers: credentials.headers };

async function revokeIfSignedOut(): Promise<void> {
  if (await followStoredSession()) return;
  const body = await credentials.read();
  if (!body) return;
  try {
    await http.post('/auth/logout', body, asThisDevice);
  } catch {
    return; // The token stays, unused, until the server can be told.
  }
  await credentials.clear();
}

/** Ends, on the server, a sign-in that has ended on this device. Safe to call at any time. */
export function revokeEndedSignIn(): Promise<void> {
  return credentials.exclusively(revokeIfSignedOut);
}

function openSignIn(path: string, body: object, isNew: boolean = false): Promise<void> {
  return credentials.exclusively(async () => {
    await revokeIfSignedOut();
    const { data: tokens } = await http.post<Tokens>(path, body, asThisDevice);
    await credentials.save(tokens);
    holdAccessToken(tokens.access_token);
    const account = identityOf(tokens.access_token);
    if (isNew) markNewAccount(account.id);
    await beginSession(account);
  });
}

export function signUp(input: Signup): Promise<void> {
  return openSignIn('/auth/signup', input, true);
}

export function signIn(input: Login): Promise<void> {
  return openSignIn('/auth/login', input);
}

/** Signs out and removes her data from the device at once, with or without a network. */
export async function signOut(ending: Exclude<Ending, 'expired'> = 'signedOut'): Promise<void> {
  const accountId = signedInId();
  if (!accountId) return;
  try {
    await endSession(accountId, ending);
  } finally {
    void revokeEndedSignIn();
  }
}

export async function requestLink(input: MagicLink): Promise<void> {
  await http.post('/auth/magic-link', input, { anonymous: true });
}

/**
 * Spends a mailed link. On a device that is signed in, a link to another account changes nothing:
 * its tokens are returned, to be taken with `switchTo` or given up with `decline`.
 */
export async function openLink(input: VerifyLink): Promise<Tokens | null> {
  const accountId = signedInId();
  if (!accountId) {
    await openSignIn('/auth/magic-link/verify', input);
    return null;
  }
  // Without the browser's header the reply sets no cookie, so the present sign-in is untouched.
  const { data: tokens } = await http.post<Tokens>('/auth/magic-link/verify', input);
  if (identityOf(tokens.access_token).id !== accountId) return tokens;
  await openSignIn('/auth/refresh', { refresh_token: tokens.refresh_token });
  return null;
}

export async function switchTo({ refresh_token }: Tokens): Promise<void> {
  await signOut();
  await openSignIn('/auth/refresh', { refresh_token });
}

export async function decline({ refresh_token }: Tokens): Promise<void> {
  await http.post('/auth/logout', { refresh_token }, { anonymous: true });
}
