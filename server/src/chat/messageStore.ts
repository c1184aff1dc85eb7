import { setImmediate } from 'node:timers/promises';
import type { SendFrame } from '@marea/core';
import { sql } from 'drizzle-orm';
import type { Db, Identity } from '../db/database';
import { ApiError, notFound } from '../errors';
import { cannotWriteFirst } from './standing';
import type { messages } from './tables';

/** Each message is a subtransaction, and PostgreSQL tracks more than 64 of those slowly. */
const BATCH_SIZE = 60;

type Stored = typeof messages.$inferSelect;
type Outcome = { place: number; saved: Stored | null; failure: string };

interface Send {
  sender: Identity;
  frame: SendFrame;
  socketId: string;
  resolve(stored: Stored): void;
  reject(error: unknown): void;
}

function errorFor(sqlState: string): Error {
  switch (sqlState) {
    case 'MA403':
      return cannotWriteFirst();
    case 'MA404':
      return notFound('That conversation');
    case 'MA410':
      return new ApiError(403, 'conversation_closed', 'This person can no longer be messaged.');
    default:
      return Object.assign(new Error('A message was not stored.'), { code: sqlState });
  }
}

/**
 * Messages that arrive together share a statement and a flush to disk, which are most of what one
 * costs. The SQL function `store_messages` still writes each as its sender, under her policies.
 */
export class MessageStore {
  private readonly waiting: Send[] = [];
  private storing = false;

  /** `db` is the server's handle. */
  constructor(private readonly db: Db) {}

  add(sender: Identity, frame: SendFrame, socketId: string): Promise<Stored> {
    return new Promise((resolve, reject) => {
      this.waiting.push({ sender, frame, socketId, resolve, reject });
      if (!this.storing) void this.drain();
    });
  }

  private async drain(): Promise<void> {
    this.storing = true;
    while (this.waiting.length > 0) {
      // The embedded database answers without yielding, so only this lets others in.
      await setImmediate();
      const batch = this.waiting.splice(0, BATCH_SIZE);
      await this.store(batch).catch(error => batch.forEach(send => send.reject(error)));
    }
    this.storing = false;
  }

  private async store(batch: Send[]): Promise<void> {
    const sends = batch.map(({ sender, frame, socketId }, place) => ({
      place,
      sender: sender.id,
      sign_in: sender.signInId,
      socket: socketId,
      conversation: frame.conversationId,
      temp_id: frame.tempId,
      body: frame.body,
    }));
    const { rows } = await this.db.execute<Outcome>(
      sql`select * from store_messages(${JSON.stringify(sends)}::text::json)`,
    );
    for (const { place, saved, failure } of rows) {
      const { resolve, reject } = batch[place]!;
      if (saved) resolve({ ...saved, sent_at: new Date(saved.sent_at).toISOString() });
      else reject(errorFor(failure));
    }
  }
}
