import { lt } from 'drizzle-orm';
import { now } from '../db/columns';
import { dropOldMail } from '../mailer';
import type { Services } from '../subject';
import { idleSince } from './signIns';
import { attemptCounts, emailLinks, signIns } from './tables';

/** Queries already ignore what has expired. This stops it from being kept. */
export async function dropExpired({ database, settings }: Services): Promise<void> {
  const db = database.asServer;
  await db.delete(emailLinks).where(lt(emailLinks.expires_at, now));
  await db.delete(attemptCounts).where(lt(attemptCounts.resets_at, now));
  await db.delete(signIns).where(lt(signIns.refreshed_at, idleSince));
  await dropOldMail(settings);
}
