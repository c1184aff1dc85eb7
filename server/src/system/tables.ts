import { pgTable, text } from 'drizzle-orm/pg-core';

/** With no policy, only the server's own handle reads it. */
export const serverSecrets = pgTable('server_secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
}).enableRLS();
