import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

// For the policies and queries of every subject that involves a professional.

/** The caller's id in `professionals`, approved or not. Null if she has none. */
export const callerProfessionalId = sql<string | null>`(select caller_professional_id())`;

export const isCallerProfessional = (professionalId: AnyPgColumn): SQL =>
  sql`${professionalId} = ${callerProfessionalId}`;

/** False too from the moment that she asks for deletion. */
export const isApproved = (professionalId: AnyPgColumn | SQL | string): SQL<boolean> =>
  sql`professional_is_approved(${professionalId})`;

export const callerIsApproved = sql<boolean>`(select professional_is_approved(caller_professional_id()))`;

/** The name that an admin last approved. Unlike a join, it still answers once she is unlisted. */
export const professionalName = (professionalId: AnyPgColumn): SQL<string | null> =>
  sql`professional_name(${professionalId})`;

/**
 * A member's display name and nothing else of her profile, for herself and for a professional who
 * may read an appointment or a care request of hers. Null for anyone else, and if she gave no name
 * or has asked for deletion.
 */
export const memberName = (accountId: AnyPgColumn): SQL<string | null> =>
  sql`member_name(${accountId})`;
