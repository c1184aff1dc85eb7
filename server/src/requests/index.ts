import { eq } from 'drizzle-orm';
import type { Subject } from '../subject';
import { routes } from './routes';
import { careRequests } from './tables';

export const requests: Subject = {
  name: 'requests',
  routes: [routes],
  // Those assigned to a professional are her patients' records, so they stay out of her export.
  tables: [{ table: careRequests, hers: id => eq(careRequests.member_id, id) }],
  // Leaving ends her consent, so nobody goes on reading her requests until she is erased.
  async onAccountClosed(tx, accountId) {
    await tx.delete(careRequests).where(eq(careRequests.member_id, accountId));
  },
};
