import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { accounts } from '../account/tables';
import { appointments, professionals } from '../booking/tables';
import { profiles } from '../diary/tables';
import { ApiError } from '../errors';
import type { Caller } from '../http/access';
import { careRequests } from '../requests/tables';
import { conversations } from './tables';

// These read the other person's rows, which policies hide from the caller.

export interface Standing {
  id: string;
  member_id: string;
  professional_id: string;
  last_number: number;
  name: string;
  open: boolean;
}

const member = alias(accounts, 'member');

/** For those of these threads that are the caller's: the other's name, and whether she may write. */
export async function standingOf(caller: Caller, ids: string[]): Promise<Standing[]> {
  const db = await caller.asServer();
  return db
    .select({
      id: conversations.id,
      member_id: conversations.member_id,
      professional_id: conversations.professional_id,
      last_number: conversations.last_number,
      name: sql<string>`case when ${conversations.member_id} = ${caller.id}
        then coalesce(${professionals.approved_name}, ${professionals.name})
        else coalesce(${profiles.display_name}, '') end`,
      open: sql<boolean>`${professionals.approved}
        and ${accounts.closed_at} is null and ${member.closed_at} is null`,
    })
    .from(conversations)
    .innerJoin(professionals, eq(professionals.id, conversations.professional_id))
    .innerJoin(accounts, eq(accounts.id, conversations.professional_user_id))
    .innerJoin(member, eq(member.id, conversations.member_id))
    .leftJoin(profiles, eq(profiles.user_id, conversations.member_id))
    .where(
      and(
        inArray(conversations.id, ids),
        sql`${caller.id} in (${conversations.member_id}, ${conversations.professional_user_id})`,
      ),
    );
}

/** Whether this professional may write first: the member booked them or was assigned to them. */
export async function looksAfter(
  caller: Caller,
  { member_id, professional_id }: Pick<Standing, 'member_id' | 'professional_id'>,
): Promise<boolean> {
  const db = await caller.asServer();
  const booked = and(
    eq(appointments.member_id, member_id),
    eq(appointments.professional_id, professional_id),
  );
  const assigned = and(
    eq(careRequests.member_id, member_id),
    eq(careRequests.assigned_to, professional_id),
  );
  const found = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(
      and(
        eq(accounts.id, member_id),
        isNull(accounts.closed_at),
        sql`(exists (select from ${appointments} where ${booked})
          or exists (select from ${careRequests} where ${assigned}))`,
      ),
    );
  return found.length > 0;
}

export const cannotWriteFirst = (): ApiError =>
  new ApiError(
    403,
    'forbidden',
    'An approved professional can write first only to a member who has an appointment or a care request with them.',
  );
