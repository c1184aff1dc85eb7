import { eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { tooManyRequests } from '../errors';
import type { Services } from '../subject';
import { keyedHash } from './secrets';
import { attemptCounts } from './tables';

export interface Limit {
  name: string;
  max: number;
  minutes: number;
}

export const PASSWORD_TRIES: Limit = { name: 'password', max: 10, minutes: 15 };
export const LINKS_TO_ADDRESS: Limit = { name: 'link', max: 5, minutes: 15 };
export const CONFIRMATIONS_TO_ADDRESS: Limit = { name: 'confirmation', max: 5, minutes: 15 };
export const ADDRESS_CHANGES: Limit = { name: 'address change', max: 10, minutes: 60 };

const PER_PERSON = [PASSWORD_TRIES, LINKS_TO_ADDRESS, CONFIRMATIONS_TO_ADDRESS, ADDRESS_CHANGES];

/**
 * Counts an attempt, in the database so that all instances agree, and refuses one too many.
 * Call it outside a transaction: a refusal must not undo the count.
 */
export async function countAttempt(
  { database, secret }: Services,
  limit: Limit,
  who: string,
): Promise<void> {
  const { count, resets_at } = attemptCounts;
  const nextReset = sql`now() + make_interval(mins => ${limit.minutes})`;
  const [row] = await database.asServer
    .insert(attemptCounts)
    .values({ key: keyedHash(secret, limit.name, who), count: 1, resets_at: nextReset })
    .onConflictDoUpdate({
      target: attemptCounts.key,
      set: {
        count: sql`case when ${resets_at} <= now() then 1 else ${count} + 1 end`,
        resets_at: sql`case when ${resets_at} <= now() then ${nextReset} else ${resets_at} end`,
      },
    })
    .returning({ count, wait: sql`extract(epoch from ${resets_at} - now())`.mapWith(Number) });
  if (row!.count > limit.max) throw tooManyRequests(row!.wait);
}

export async function forgetAttempts(
  { database, secret }: Services,
  limit: Limit,
  who: string,
): Promise<void> {
  await database.asServer
    .delete(attemptCounts)
    .where(eq(attemptCounts.key, keyedHash(secret, limit.name, who)));
}

/** Whoever has the secret could test an address against the keys, so erasure takes them too. */
export async function forgetAllAttempts(tx: Db, secret: string, names: string[]): Promise<void> {
  const keys = PER_PERSON.flatMap(limit => names.map(who => keyedHash(secret, limit.name, who)));
  await tx.delete(attemptCounts).where(inArray(attemptCounts.key, keys));
}
