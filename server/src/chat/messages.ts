import type { Message, MessagesQuery, Page, SendFrame } from '@marea/core';
import { and, asc, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { sqlState, UNIQUE_VIOLATION } from '../db/errors';
import { ApiError, notFound } from '../errors';
import type { Caller } from '../http/access';
import { cannotWriteFirst, looksAfter, standingOf } from './standing';
import { conversations, messages } from './tables';

const PAGE_SIZE = 50;

export const MESSAGE_CHANNEL = 'chat_message';
/** What every instance hears of a new message, as JSON. */
export type Announcement = [messageId: string, fromSocketId: string, ...accountIds: string[]];

export const asMessage = (row: typeof messages.$inferSelect): Message => ({
  ...row,
  state: 'sent',
});

export async function listMessages(
  { db }: Caller,
  { conversation_id, order, cursor = '' }: MessagesQuery,
): Promise<Page<Message>> {
  const [past, direction] = order === 'oldest' ? [gt, asc] : [lt, desc];
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversation_id, conversation_id),
        cursor ? past(messages.number, Number(cursor)) : undefined,
      ),
    )
    .orderBy(direction(messages.number))
    .limit(PAGE_SIZE + 1);
  if (!rows.length && !(await db.$count(conversations, eq(conversations.id, conversation_id))))
    throw notFound('That conversation');
  const items = rows.slice(0, PAGE_SIZE).map(asMessage);
  return { items, cursor: String(items.at(-1)?.number ?? cursor), more: rows.length > PAGE_SIZE };
}

/** One statement numbers, stores and announces it, so a repeat that fails leaves no gap. */
async function store(caller: Caller, frame: SendFrame, socketId: string): Promise<Message> {
  const { rows } = await caller.db.execute<{ saved: typeof messages.$inferSelect }>(sql`
    with turn as (
      update conversations set last_number = last_number + 1, last_sent_at = clock_timestamp()
      where id = ${frame.conversationId}
      returning *
    ), saved as (
      insert into messages (conversation_id, number, sender_id, temp_id, body, sent_at)
      select id, last_number, caller_id(), ${frame.tempId}::text, ${frame.body}::text, last_sent_at
      from turn
      returning *
    )
    select to_json(saved) as saved, pg_notify(
      ${MESSAGE_CHANNEL},
      json_build_array(saved.id, ${socketId}::text, member_id, professional_user_id)::text
    )
    from saved, turn`);
  const saved = rows[0]?.saved;
  if (!saved) throw notFound('That conversation');
  return asMessage({ ...saved, sent_at: new Date(saved.sent_at).toISOString() });
}

async function requireWritable(caller: Caller, conversationId: string): Promise<void> {
  const [standing] = await standingOf(caller, [conversationId]);
  if (!standing) throw notFound('That conversation');
  if (!standing.open)
    throw new ApiError(403, 'conversation_closed', 'This person can no longer be messaged.');
  const writesFirst = standing.last_number === 0 && standing.member_id !== caller.id;
  if (writesFirst && !(await looksAfter(caller, standing))) throw cannotWriteFirst();
}

/** A repeat gives the message stored before, even if the thread has closed since. */
export async function sendMessage(
  caller: Caller,
  frame: SendFrame,
  socketId: string,
): Promise<Message> {
  try {
    await requireWritable(caller, frame.conversationId);
    return await store(caller, frame, socketId);
  } catch (error) {
    if (!(error instanceof ApiError) && sqlState(error) !== UNIQUE_VIOLATION) throw error;
    const [earlier] = await caller.db
      .select()
      .from(messages)
      .where(and(eq(messages.sender_id, caller.id), eq(messages.temp_id, frame.tempId)));
    if (!earlier) throw error;
    if (earlier.conversation_id !== frame.conversationId || earlier.body !== frame.body)
      throw new ApiError(409, 'temp_id_reused', 'That tempId belongs to another of your messages.');
    return asMessage(earlier);
  }
}
