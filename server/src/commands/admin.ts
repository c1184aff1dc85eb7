import { emailSchema } from '@marea/core';
import { eq } from 'drizzle-orm';
import { createAccount, type AccountRow } from '../account/accounts';
import { hashPassword, isPasswordOf } from '../account/passwords';
import { accounts } from '../account/tables';
import type { Db } from '../db/database';
import { openDatabase } from '../db/open';
import { SetupError } from '../errors';
import { readSettings } from '../settings';
import { passwordFrom, randomPassword } from './password';

async function obstacleToPromoting(account: AccountRow, password?: string): Promise<string | null> {
  if (account.closed_at) return 'is being deleted. Use another address.';
  if (account.email_confirmed) return null;
  if (password && account.password_hash && (await isPasswordOf(account.password_hash, password)))
    return null;
  return (
    'has an account, but the address is unconfirmed, so anyone could have registered it. ' +
    "Confirm the address, or set ADMIN_PASSWORD to that account's password, then try again."
  );
}

/** Creates or promotes the account, and says what was done. */
export function makeAdmin(db: Db, email: string, givenPassword?: string): Promise<string> {
  return db.transaction(async tx => {
    const [account] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.email, email))
      .for('no key update');

    if (!account) {
      const password = givenPassword ?? randomPassword();
      // Left unconfirmed: if the address is mistyped, a link sent there must not open the account.
      await createAccount(tx, {
        email,
        role: 'admin',
        password_hash: await hashPassword(password),
      });
      const how = givenPassword
        ? 'The password is the one in ADMIN_PASSWORD.'
        : `Password, shown only this once: ${password}`;
      return `${email} is now an admin.\n${how}`;
    }

    if (account.role === 'admin' && !account.closed_at)
      return `${email} is already an admin. Nothing was changed.`;
    const obstacle = await obstacleToPromoting(account, givenPassword);
    if (obstacle) throw new SetupError(`${email} ${obstacle}`);
    await tx.update(accounts).set({ role: 'admin' }).where(eq(accounts.id, account.id));
    return `${email} is now an admin. The password is unchanged. Sign in again to see the console.`;
  });
}

export async function admin(address: string, env: NodeJS.ProcessEnv): Promise<void> {
  const email = emailSchema.safeParse(address);
  if (!email.success) throw new SetupError(email.error.issues[0]!.message);
  const password = passwordFrom(env, 'ADMIN_PASSWORD');
  const database = await openDatabase(readSettings(env));
  try {
    console.log(await makeAdmin(database.asServer, email.data, password));
  } finally {
    await database.close();
  }
}
