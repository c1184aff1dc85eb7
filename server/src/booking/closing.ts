import { ACTIVE_APPOINTMENT_STATUSES } from '@marea/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { now } from '../db/columns';
import type { Db } from '../db/database';
import { appointments, professionals, slots } from './tables';

const isAhead = and(
  inArray(appointments.status, ACTIVE_APPOINTMENT_STATUSES),
  gt(appointments.starts_at, now),
);

/** Frees the slots that she holds. If she is a professional, unlists her and tells her patients. */
export async function leaveBooking(tx: Db, accountId: string): Promise<void> {
  const [professional] = await tx
    .update(professionals)
    .set({ approved: false })
    .where(eq(professionals.user_id, accountId))
    .returning({ id: professionals.id });
  if (professional)
    await tx
      .update(appointments)
      .set({ status: 'cancelled', cancel_cause: 'professional_left' })
      .where(and(eq(appointments.professional_id, professional.id), isAhead));

  const cancelled = await tx
    .update(appointments)
    .set({ status: 'cancelled' })
    .where(and(eq(appointments.member_id, accountId), isAhead))
    .returning({ slot_id: appointments.slot_id });
  const held = cancelled.flatMap(({ slot_id }) => slot_id ?? []);
  await tx.update(slots).set({ is_booked: false }).where(inArray(slots.id, held));
}
