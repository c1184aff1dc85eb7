import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { startThread } from '../../testing/chat';
import { POLICY_VIOLATION, SIGN_IN_ENDED, UNIQUE_VIOLATION } from '../db/errors';
import { MessageStore } from './messageStore';

let server: TestServer;
let store: MessageStore;
beforeAll(async () => {
  server = await startTestServer();
  store = new MessageStore(server.db);
});
afterAll(() => server.close());

const send = (sender, conversationId, tempId = randomUUID()) =>
  store.add(sender, { type: 'message.send', conversationId, tempId, body: 'Hello' }, 'socket').then(
    ({ sender_id, number }) => [sender_id, number],
    error => error.code,
  );

test('messages that share a commit are each checked as their own sender, and fail alone', async () => {
  const [one, two] = [await startThread(server), await startThread(server)];
  const outcomes = await Promise.all([
    send(one.member, one.id, 'same'),
    send(two.member, one.id),
    send(one.member, one.id, 'same'),
    send({ ...one.member, signInId: two.member.signInId }, one.id),
    send(two.professional, two.id),
    send(two.member, two.id),
    send(one.professional, one.id),
    send(one.member, randomUUID()),
  ]);
  expect(outcomes).toEqual([
    [one.member.id, 1],
    'not_found',
    UNIQUE_VIOLATION,
    SIGN_IN_ENDED,
    'forbidden',
    [two.member.id, 1],
    [one.professional.id, 2],
    'not_found',
  ]);
});

test('a burst of several batches keeps its order', async () => {
  const { member, id } = await startThread(server);
  const numbers = Array.from({ length: 150 }, (_, index) => index + 1);
  expect(await Promise.all(numbers.map(() => send(member, id)))).toEqual(
    numbers.map(number => [member.id, number]),
  );
});

test('policies bind what it writes', async () => {
  const { member, id } = await startThread(server);
  await server.db.execute(
    sql`create policy nobody_writes on messages as restrictive for insert with check (false)`,
  );
  onTestFinished(
    async () => void (await server.db.execute(sql`drop policy nobody_writes on messages`)),
  );
  expect(await send(member, id)).toBe(POLICY_VIOLATION);
});
