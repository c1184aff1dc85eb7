import { ERASE_AFTER_DAYS, type DeletionRequest } from '@marea/core';
import { and, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { now } from '../db/columns';
import { dropMailTo } from '../mailer';
import type { Services } from '../subject';
import { lockOpenAccount } from './accounts';
import { forgetAllAttempts } from './attempts';
import { accounts, deletionRequests, emailLinks, signIns } from './tables';

/** Closes the account to every password, link and token, and queues it to be erased. */
export function requestDeletion(
  { database, subjects }: Services,
  accountId: string,
): Promise<DeletionRequest> {
  return database.asServer.transaction(async tx => {
    await lockOpenAccount(tx, accountId);
    await tx.update(accounts).set({ closed_at: now }).where(eq(accounts.id, accountId));
    await tx.delete(signIns).where(eq(signIns.account_id, accountId));
    await tx.delete(emailLinks).where(eq(emailLinks.account_id, accountId));
    for (const subject of subjects) await subject.onAccountClosed?.(tx, accountId);
    const [request] = await tx.insert(deletionRequests).values({ user_id: accountId }).returning();
    return request!;
  });
}

/** Erases the account and all that cascades from it. Safe to repeat; null for an unknown request. */
export function completeDeletion(
  { database, secret, settings, subjects }: Services,
  requestId: string,
): Promise<DeletionRequest | null> {
  return database.asServer.transaction(async tx => {
    const [request] = await tx
      .update(deletionRequests)
      .set({ status: 'done' })
      .where(eq(deletionRequests.id, requestId))
      .returning();
    if (!request) return null;
    const [account] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.id, request.user_id))
      .for('update');
    if (!account) return request;

    for (const subject of subjects) await subject.onAccountErased?.(tx, account.id);
    const addresses = [account.email, account.pending_email].filter(email => email !== null);
    await tx
      .delete(emailLinks)
      .where(and(inArray(emailLinks.email, addresses), isNull(emailLinks.account_id)));
    await forgetAllAttempts(tx, secret, [account.id, ...addresses]);
    await dropMailTo(settings, addresses);
    await tx.delete(accounts).where(eq(accounts.id, account.id));
    return request;
  });
}

export async function eraseOverdueAccounts(services: Services): Promise<void> {
  const overdue = await services.database.asServer
    .select({ id: deletionRequests.id })
    .from(deletionRequests)
    .where(
      and(
        eq(deletionRequests.status, 'pending'),
        lt(deletionRequests.requested_at, sql`now() - make_interval(days => ${ERASE_AFTER_DAYS})`),
      ),
    );
  // One that fails must not hold up the rest. It stays pending, for the next turn.
  for (const { id } of overdue)
    await completeDeletion(services, id).catch(err =>
      services.log.error({ err, request: id }, 'An account could not be erased'),
    );
}
