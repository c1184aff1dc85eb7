import { sql, type SQL } from 'drizzle-orm';
import {
  index,
  integer,
  pgPolicy,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { accountReference } from '../account/tables';
import { professionals } from '../booking/tables';
import { instant, isCaller } from '../db/columns';

/** Only the server starts one, since who may write to whom rests on rows that callers cannot see. */
export const conversations = pgTable(
  'conversations',
  {
    id: uuid().primaryKey().defaultRandom(),
    member_id: accountReference(),
    professional_id: uuid()
      .notNull()
      .references(() => professionals.id, { onDelete: 'cascade' }),
    professional_user_id: accountReference(),
    /** Raising it locks the row, so a thread's messages commit in the order of their numbers. */
    last_number: integer().notNull().default(0),
    last_sent_at: instant(),
  },
  table => {
    const involved = sql`${isCaller(table.member_id)} or ${isCaller(table.professional_user_id)}`;
    return [
      uniqueIndex().on(table.professional_id, table.member_id),
      index().on(table.member_id, table.last_sent_at, table.id),
      index().on(table.professional_user_id, table.last_sent_at, table.id),
      pgPolicy('involved_reads', { for: 'select', using: involved }),
      pgPolicy('involved_advances', { for: 'update', using: involved }),
    ];
  },
);

const inOwnThread = (column: AnyPgColumn): SQL =>
  sql`exists (select from conversations where conversations.id = ${column})`;

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    conversation_id: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    sender_id: accountReference(),
    temp_id: text().notNull(),
    body: text().notNull(),
    sent_at: instant().notNull(),
  },
  table => [
    uniqueIndex().on(table.conversation_id, table.number),
    uniqueIndex().on(table.sender_id, table.temp_id),
    pgPolicy('involved_reads', { for: 'select', using: inOwnThread(table.conversation_id) }),
    pgPolicy('sender_writes', {
      for: 'insert',
      withCheck: sql`${isCaller(table.sender_id)} and ${inOwnThread(table.conversation_id)}`,
    }),
  ],
);
