import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgPolicy,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { callerIsAdmin, instant, isCaller, now } from '../db/columns';

export const roles = pgEnum('role', ['member', 'professional', 'admin']);

export const accounts = pgTable(
  'accounts',
  {
    id: uuid().primaryKey().defaultRandom(),
    role: roles().notNull().default('member'),
    email: text().unique(),
    email_confirmed: boolean().notNull().default(false),
    pending_email: text(),
    password_hash: text(),
    created_at: instant().notNull().default(now),
    /** When she asked for deletion. Nothing opens the account after that. */
    closed_at: instant(),
  },
  table => [pgPolicy('reads_own', { for: 'select', using: isCaller(table.id) })],
);

/** The column that ties a row to a person. Erasing her account takes the row with it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column from it
export const accountReference = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

/** One row for each signed-in device. Deleting it ends that device's tokens at once. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: uuid().primaryKey().defaultRandom(),
    account_id: accountReference(),
    /** Of the part that all of this sign-in's refresh tokens share. */
    family_hash: text().notNull().unique(),
    token_hash: text().notNull(),
    previous_token_hash: text(),
    /** Until then, a mailed link stands in for the current password. */
    link_proof_until: instant(),
    created_at: instant().notNull().default(now),
    refreshed_at: instant().notNull().default(now),
  },
  table => [index().on(table.account_id), index().on(table.refreshed_at)],
).enableRLS();

export const emailLinks = pgTable(
  'email_links',
  {
    token_hash: text().primaryKey(),
    email: text().notNull(),
    /** The account that asked to confirm the address. Null for a sign-in link. */
    account_id: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
    expires_at: instant().notNull(),
  },
  table => [index().on(table.email), index().on(table.account_id)],
).enableRLS();

export const attemptCounts = pgTable('attempt_counts', {
  /** A keyed hash, so that the table holds no email or network address. */
  key: text().primaryKey(),
  count: integer().notNull(),
  resets_at: instant().notNull(),
}).enableRLS();

export const deletionStatuses = pgEnum('deletion_status', ['pending', 'done']);

export const deletionRequests = pgTable(
  'deletion_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    user_id: uuid().notNull().unique(),
    status: deletionStatuses().notNull().default('pending'),
    requested_at: instant().notNull().default(now),
  },
  table => [
    index()
      .on(table.requested_at)
      .where(sql`status = 'pending'`),
    index('deletion_requests_done_index')
      .on(table.requested_at, table.id)
      .where(sql`status = 'done'`),
    pgPolicy('admin_reads', { for: 'select', using: callerIsAdmin }),
  ],
);
