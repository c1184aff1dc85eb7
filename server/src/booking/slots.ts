import {
  endOfSlot,
  refuseSlotStart,
  SLOT_MINUTES,
  type NewSlot,
  type Page,
  type Slot,
} from '@marea/core';
import { and, eq, getTableColumns, gt, lt, type SQL } from 'drizzle-orm';
import { lockOpenAccount } from '../account/accounts';
import { now } from '../db/columns';
import type { Db } from '../db/database';
import { ApiError, notFound } from '../errors';
import { pagingBy } from '../http/paging';
import { professionals, slots } from './tables';

const byStart = pagingBy(slots.starts_at, slots.id, 'asc', 60);
const iso = (time: number): string => new Date(time).toISOString();

export async function listFutureSlots(
  db: Db,
  which: SQL | undefined,
  cursor?: string,
): Promise<Page<Slot>> {
  const rows = await db
    .select({ ...getTableColumns(slots), position: byStart.position })
    .from(slots)
    .where(and(which, gt(slots.starts_at, now), byStart.after(cursor)))
    .orderBy(...byStart.orderBy)
    .limit(byStart.limit);
  return byStart.page(rows, cursor);
}

/** Her account's lock makes her changes take turns, so two new slots cannot overlap unseen. */
async function lockProfessional(tx: Db, accountId: string): Promise<string> {
  await lockOpenAccount(tx, accountId);
  const [own] = await tx
    .select({ id: professionals.id })
    .from(professionals)
    .where(eq(professionals.user_id, accountId));
  if (!own) throw new ApiError(403, 'forbidden', 'Fill in your professional profile first.');
  return own.id;
}

/** `db` is the server's handle. */
export function createSlot(db: Db, accountId: string, slot: NewSlot): Promise<Slot> {
  const refusal = refuseSlotStart(slot.starts_at, Date.now());
  if (refusal) throw new ApiError(400, refusal.code, refusal.message);
  const start = Date.parse(slot.starts_at);

  return db.transaction(async tx => {
    const professional_id = await lockProfessional(tx, accountId);
    const near = await tx
      .select()
      .from(slots)
      .where(
        and(
          eq(slots.professional_id, professional_id),
          gt(slots.starts_at, iso(start - SLOT_MINUTES.max * 60_000)),
          lt(slots.starts_at, iso(endOfSlot(slot))),
        ),
      );
    if (near.some(other => endOfSlot(other) > start))
      throw new ApiError(409, 'slot_overlap', 'That time overlaps another of your slots.');
    const [created] = await tx
      .insert(slots)
      .values({ professional_id, starts_at: iso(start), duration_min: slot.duration_min })
      .returning();
    return created!;
  });
}

/** `db` is the server's handle. */
export function deleteSlot(db: Db, accountId: string, slotId: string): Promise<void> {
  return db.transaction(async tx => {
    const professionalId = await lockProfessional(tx, accountId);
    const hers = and(eq(slots.id, slotId), eq(slots.professional_id, professionalId));
    const [slot] = await tx.select().from(slots).where(hers).for('update');
    if (!slot) throw notFound('That slot');
    if (slot.is_booked) throw new ApiError(409, 'slot_booked', 'A booked slot cannot be deleted.');
    await tx.delete(slots).where(hers);
  });
}
