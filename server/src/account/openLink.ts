import type { Tokens, VerifyLink } from '@marea/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { now } from '../db/columns';
import type { Db, Identity } from '../db/database';
import { sqlState, UNIQUE_VIOLATION } from '../db/errors';
import { ApiError } from '../errors';
import type { Services } from '../subject';
import { createAccount, deletionPending, emailTaken, type AccountRow } from './accounts';
import { passwordMatches, wrongPassword } from './passwords';
import { hashToken } from './secrets';
import { startSignIn } from './signIns';
import { accounts, emailLinks, signIns } from './tables';

type Link = typeof emailLinks.$inferSelect;

const linkInvalid = (): ApiError =>
  new ApiError(
    400,
    'link_invalid',
    'This link has expired or was already used. Ask for a new one.',
  );

const proofNeeded = (): ApiError =>
  new ApiError(
    409,
    'proof_needed',
    'This address is not confirmed yet. Enter the password of its account, open the link on a ' +
      'device that is signed in to it, or start a new, empty account.',
  );

const leadsTo = (link: Link): SQL =>
  link.account_id ? eq(accounts.id, link.account_id) : eq(accounts.email, link.email);

const hasConfirmed = (account: AccountRow, email: string): boolean =>
  account.email === email && account.email_confirmed;

/** Gives the hash that the password matched. Slow, so it runs before the account is locked. */
async function provenHash(
  services: Services,
  link: Link,
  password: string,
): Promise<string | null> {
  const [account] = await services.database.asServer.select().from(accounts).where(leadsTo(link));
  if (!account || hasConfirmed(account, link.email)) return null;
  const who = account.email ?? account.id;
  if (!(await passwordMatches(services, who, account.password_hash, password)))
    throw wrongPassword();
  return account.password_hash;
}

async function isSignedInTo(
  tx: Db,
  device: Identity | null,
  account: AccountRow,
): Promise<boolean> {
  if (device?.id !== account.id) return false;
  return (await tx.$count(signIns, eq(signIns.id, device.signInId))) > 0;
}

async function confirmAddress(tx: Db, account: AccountRow, email: string): Promise<void> {
  await tx
    .update(accounts)
    .set({ email, email_confirmed: true, pending_email: null })
    .where(eq(accounts.id, account.id))
    .catch(error => Promise.reject(sqlState(error) === UNIQUE_VIOLATION ? emailTaken() : error));
  await tx.delete(emailLinks).where(eq(emailLinks.account_id, account.id));
}

/** The account keeps its records, password and sign-ins. */
async function releaseAddress(tx: Db, account: AccountRow, email: string): Promise<void> {
  const released = account.email === email ? { email: null } : { pending_email: null };
  await tx.update(accounts).set(released).where(eq(accounts.id, account.id));
  await tx.delete(emailLinks).where(eq(emailLinks.account_id, account.id));
}

/**
 * A link proves who holds the address, not who made an account under it: she may have mistyped her
 * own, or a stranger may have registered hers. So an unconfirmed account takes a second proof.
 * Any refusal rolls back, which leaves the link usable.
 */
export async function openLink(
  services: Services,
  { token, password, new_account }: VerifyLink,
  device: Identity | null,
): Promise<Required<Tokens>> {
  const db = services.database.asServer;
  const isUsable = and(eq(emailLinks.token_hash, hashToken(token)), gt(emailLinks.expires_at, now));
  const [link] = await db.select().from(emailLinks).where(isUsable);
  if (!link) throw linkInvalid();
  const { email } = link;
  const proven = password && !new_account ? await provenHash(services, link, password) : null;

  async function accountToOpen(tx: Db, account: AccountRow | undefined): Promise<AccountRow> {
    if (account && hasConfirmed(account, email)) return account;
    if (!account || new_account) {
      if (account) await releaseAddress(tx, account, email);
      return createAccount(tx, { email, email_confirmed: true });
    }
    const knowsPassword = proven !== null && proven === account.password_hash;
    if (!knowsPassword && !(await isSignedInTo(tx, device, account))) throw proofNeeded();
    await confirmAddress(tx, account, email);
    return account;
  }

  return db.transaction(async tx => {
    const [found] = await tx.select().from(accounts).where(leadsTo(link)).for('update');
    const used = await tx.delete(emailLinks).where(isUsable).returning({ email: emailLinks.email });
    const isForOldAddress = found && found.email !== email && found.pending_email !== email;
    if (used.length === 0 || isForOldAddress) throw linkInvalid();
    const account = await accountToOpen(tx, found);
    if (account.closed_at) throw deletionPending();
    return startSignIn(services, tx, account, { byLink: true });
  });
}
