import type { Message, MessagesQuery, Page, SendFrame } from '@marea/core';
import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import { sqlState, UNIQUE_VIOLATION } from '../db/errors';
import { ApiError, notFound } from '../errors';
import type { Caller } from '../http/access';
import type { MessageStore } from './messageStore';
import { conversations, messages } from './tables';

const PAGE_SIZE = 50;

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

/** A repeat gives the message stored before, even if the thread has closed since. */
export async function sendMessage(
  store: MessageStore,
  caller: Caller,
  frame: SendFrame,
  socketId: string,
): Promise<Message> {
  try {
    return asMessage(await store.add(caller, frame, socketId));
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
