import { MAGIC_LINK_MINUTES, type Tokens } from '@marea/core';
import { and, eq, gt, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { now } from '../db/columns';
import type { Db, Listener } from '../db/database';
import { signedOut } from '../errors';
import type { Services } from '../subject';
import type { AccountRow } from './accounts';
import { hashToken, keyedHash, randomToken } from './secrets';
import { accounts, signIns } from './tables';

/** A device that is not used for this long must sign in again. */
export const SIGN_IN_IDLE_DAYS = 365;
export const idleSince = sql`now() - make_interval(days => ${SIGN_IN_IDLE_DAYS})`;

const inFamilyOf = (token: string): SQL => eq(signIns.family_hash, hashToken(token.split('.')[0]!));

/** The caller has created or locked `account` in `tx`. */
export async function startSignIn(
  { accessTokens }: Services,
  tx: Db,
  account: Pick<AccountRow, 'id' | 'role'>,
  { byLink = false } = {},
): Promise<Required<Tokens>> {
  const family = randomToken();
  const refresh_token = `${family}.${randomToken()}`;
  const [signIn] = await tx
    .insert(signIns)
    .values({
      account_id: account.id,
      family_hash: hashToken(family),
      token_hash: hashToken(refresh_token),
      link_proof_until: byLink ? sql`now() + make_interval(mins => ${MAGIC_LINK_MINUTES})` : null,
    })
    .returning({ id: signIns.id });
  return {
    access_token: accessTokens.sign({ sub: account.id, role: account.role, sid: signIn!.id }),
    refresh_token,
  };
}

/**
 * A token's successor is derived from it, and it stays good until that successor is used. So a
 * device whose reply was lost, or two tabs that ask at once, get the same successor again.
 */
export async function refreshSignIn(services: Services, token: string): Promise<Required<Tokens>> {
  const db = services.database.asServer;
  const presented = hashToken(token);
  const refresh_token = `${token.split('.')[0]}.${keyedHash(services.secret, 'refresh', token)}`;
  const [claims] = await db
    .update(signIns)
    .set({
      previous_token_hash: presented,
      token_hash: hashToken(refresh_token),
      refreshed_at: now,
    })
    .from(accounts)
    .where(
      and(
        inFamilyOf(token),
        or(eq(signIns.token_hash, presented), eq(signIns.previous_token_hash, presented)),
        gt(signIns.refreshed_at, idleSince),
        eq(accounts.id, signIns.account_id),
      ),
    )
    .returning({ sub: accounts.id, role: accounts.role, sid: signIns.id });
  if (claims) return { access_token: services.accessTokens.sign(claims), refresh_token };

  // An older token means that two parties hold this sign-in, unless it is a request running late.
  await db
    .delete(signIns)
    .where(and(inFamilyOf(token), lt(signIns.refreshed_at, sql`now() - interval '1 minute'`)));
  throw signedOut();
}

export async function endSignIn(
  db: Db,
  by: { refreshToken?: string; signInId?: string },
): Promise<void> {
  const byId = inArray(signIns.id, by.signInId ? [by.signInId] : []);
  await db
    .delete(signIns)
    .where(or(byId, by.refreshToken ? inFamilyOf(by.refreshToken) : undefined));
}

/** Hears the id of every sign-in that ends, on any instance, so that its sockets can be closed. */
export function onSignInEnded({ database }: Services, listener: Listener): Promise<void> {
  return database.listen('sign_in_ended', listener);
}
