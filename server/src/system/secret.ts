import { randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import { serverSecrets } from './tables';

/** Made on first use and kept in the database, so that every instance signs alike. */
export async function generatedSecret(db: Db): Promise<string> {
  const [row] = await db
    .insert(serverSecrets)
    .values({ name: 'signing', value: randomBytes(48).toString('base64url') })
    .onConflictDoUpdate({ target: serverSecrets.name, set: { name: 'signing' } })
    .returning();
  return row!.value;
}
