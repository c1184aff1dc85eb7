import { eq } from 'drizzle-orm';
import type { Subject } from '../subject';
import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { eraseOverdueAccounts } from './deletion';
import { deletionRoutes } from './deletionRoutes';
import { dropExpired } from './expiry';
import { phonePageRoutes } from './phonePage';
import { accounts, attemptCounts, deletionRequests, emailLinks, signIns } from './tables';

export const account: Subject = {
  name: 'account',
  routes: [authRoutes, accountRoutes, deletionRoutes, phonePageRoutes],
  jobs: [
    { name: 'erase-accounts', cron: '5 * * * *', atStart: true, run: eraseOverdueAccounts },
    { name: 'drop-expired', cron: '10 * * * *', atStart: true, run: dropExpired },
  ],
  tables: [
    { table: accounts, notExported: 'The export opens with it, as `account`.' },
    {
      table: signIns,
      hers: id => eq(signIns.account_id, id),
      omit: ['family_hash', 'token_hash', 'previous_token_hash'],
    },
    { table: emailLinks, hers: id => eq(emailLinks.account_id, id), omit: ['token_hash'] },
    {
      table: attemptCounts,
      notExported: 'It holds only counters under keyed hashes.',
      outlastsAccount: 'Its counters expire within an hour.',
    },
    {
      table: deletionRequests,
      hers: id => eq(deletionRequests.user_id, id),
      outlastsAccount: 'It tells her devices to remove their copies, and holds only a random id.',
    },
  ],
};
