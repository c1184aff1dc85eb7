import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, TEST_DATABASE_URL, type TestServer } from '../../testing';
import { connect, startThread, until } from '../../testing/chat';

describe.runIf(TEST_DATABASE_URL)('two instances on PostgreSQL', () => {
  let first: TestServer;
  let second: TestServer;
  beforeAll(async () => {
    first = await startTestServer();
    second = await startTestServer({ env: { DATABASE_URL: first.services.settings.DATABASE_URL } });
  });
  afterAll(async () => {
    await second.close();
    await first.close();
  });

  test('a message crosses from one to the other, and so does a sign-out', async () => {
    const { member, professional, id } = await startThread(first);
    const theirs = await connect(second, professional);
    const ack = await (await connect(first, member)).send(id, 'Hello');
    await until(() => expect(theirs.pushed()).toMatchObject([{ id: ack.id, body: 'Hello' }]));
    await professional.post('/auth/logout', {});
    expect(await theirs.closed).toBe(4401);
  });

  test('with many writers at once, each keeps its order and a moving cursor misses nothing', async () => {
    const { member, professional, id } = await startThread(first);
    const watcher = await connect(second, professional);
    const writers = await Promise.all([first, second, first, second].map(s => connect(s, member)));
    const turns = Array.from({ length: 25 }, (_, turn) => turn);
    const acks = Promise.all(
      writers.map(({ send }) => Promise.all(turns.map(turn => send(id, `Turn ${turn}`)))),
    );
    const fetched = [];
    for (let cursor = ''; cursor !== '100';) {
      const { body } = await member.get(`/messages?conversation_id=${id}&cursor=${cursor}`);
      fetched.push(...body.items.map(message => message.number));
      cursor = body.cursor;
    }
    const all = Array.from({ length: 100 }, (_, index) => index + 1);
    expect(fetched).toEqual(all);
    for (const numbers of (await acks).map(own => own.map(ack => ack.number)))
      expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
    await until(() => expect(watcher.pushed().map(message => message.number)).toEqual(all));
  });

  test('after LISTEN was lost, sockets are told to catch up, or closed if signed out meanwhile', async () => {
    const { member, professional, id } = await startThread(first);
    const leaver = await first.member();
    const hers = await connect(first, member);
    const theirs = await connect(second, professional);
    const leaving = await connect(second, leaver);
    await first.db.execute(sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    await hers.send(id, 'Meanwhile');
    await leaver.post('/auth/logout', {});

    await until(() => expect(theirs.frames).toContainEqual({ type: 'catch_up' }));
    expect(await leaving.closed).toBe(4401);
    const caughtUp = await professional.get(`/messages?conversation_id=${id}`);
    expect(caughtUp.body.items).toMatchObject([{ body: 'Meanwhile' }]);
    await hers.send(id, 'Afterwards');
    await until(() => expect(theirs.pushed().at(-1)).toMatchObject({ body: 'Afterwards' }));
  });
});
