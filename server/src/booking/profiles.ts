import {
  changesIdentity,
  type Approval,
  type Professional,
  type ProfessionalFields,
} from '@marea/core';
import { and, eq } from 'drizzle-orm';
import { lockOpenAccount } from '../account/accounts';
import { accounts } from '../account/tables';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../errors';
import { searchColumns } from './searchTerms';
import { professionals } from './tables';

const { id, user_id, kind, name, specialties, city, address_text, languages, bio, approved } =
  professionals;
export const professionalColumns = {
  id,
  user_id,
  kind,
  name,
  specialties,
  city,
  address_text,
  languages,
  bio,
  approved,
};

/** Applies, or edits her profile. `db` is the server's handle. */
export function saveProfessional(
  db: Db,
  accountId: string,
  fields: ProfessionalFields,
): Promise<Professional> {
  return db.transaction(async tx => {
    await lockOpenAccount(tx, accountId);
    const [before] = await tx
      .select(professionalColumns)
      .from(professionals)
      .where(eq(user_id, accountId));
    const values = {
      ...fields,
      ...searchColumns(fields),
      approved: !!before?.approved && !changesIdentity(before, fields),
    };
    const [saved] = await tx
      .insert(professionals)
      .values({ ...values, user_id: accountId })
      .onConflictDoUpdate({ target: user_id, set: values })
      .returning(professionalColumns);
    await tx
      .update(accounts)
      .set({ role: 'professional' })
      .where(and(eq(accounts.id, accountId), eq(accounts.role, 'member')));
    return saved!;
  });
}

/** Gives or withdraws approval. `db` is the server's handle. */
export function setApproval(
  db: Db,
  professionalId: string,
  approval: Approval,
): Promise<Professional> {
  return db.transaction(async tx => {
    const hers = eq(id, professionalId);
    const [found] = await tx.select({ user_id }).from(professionals).where(hers);
    if (!found) throw notFound('That professional');
    // Her edits and her deletion take the same lock, so neither can cross an approval.
    await lockOpenAccount(tx, found.user_id);
    const [current] = await tx.select({ name, kind }).from(professionals).where(hers);
    if (approval.approved && changesIdentity(current!, { ...current!, ...approval }))
      throw new ApiError(
        409,
        'profile_changed',
        'This profile has just changed. Read it again first.',
      );
    const [saved] = await tx
      .update(professionals)
      .set(approval.approved ? { approved: true, approved_name: name } : { approved: false })
      .where(hers)
      .returning(professionalColumns);
    return saved!;
  });
}
