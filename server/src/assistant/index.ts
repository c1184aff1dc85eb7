import { eq } from 'drizzle-orm';
import type { Subject } from '../subject';
import { routes } from './routes';
import { assistantSessions, symptomRules } from './tables';

const NOT_PERSONAL = "It holds no person's data.";

export const assistant: Subject = {
  name: 'assistant',
  routes: [routes],
  tables: [
    { table: assistantSessions, hers: id => eq(assistantSessions.user_id, id) },
    { table: symptomRules, notExported: NOT_PERSONAL, outlastsAccount: NOT_PERSONAL },
  ],
};
