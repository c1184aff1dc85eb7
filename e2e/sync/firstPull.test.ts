import { UNKNOWN_CURSOR } from '@marea/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { collectOutgoing } from '../../app/src/diary/outbox';
import { memoryPorts } from '../../app/testing/diaryPorts';
import { startTestServer } from '../../server/testing';
import { contents, directTransport, openDevice, pendingCount } from './devices';

const DAY = '2025-03-01';
const MORNING = { mood: 2, flow: 'light', mood_tags: ['tired'], note: 'Morning' };
const EVENING = { mood: 4, mood_tags: ['calm'], note: 'Evening' };
const JOINED = { mood: 4, flow: 'light', mood_tags: ['tired', 'calm'], note: 'Morning\n\nEvening' };

let server, direct, transport, ports, phone, fresh;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  direct = directTransport(await server.member());
  transport = { ...direct };
  ports = memoryPorts({ transport });
  [phone, fresh] = [await openDevice({ transport: direct }), await openDevice(ports, true)];
  await phone.actions.saveDay(DAY, MORNING);
  await phone.sync.run();
});

async function expectEverywhere(...days) {
  for (const device of [fresh, phone]) {
    expect(await device.sync.run()).toBe(true);
    expect((await contents(device)).days).toMatchObject(days);
    expect(pendingCount(device)).toBe(0);
  }
}

/** Answers the coming pulls of days with `steps`, each given the real reply. */
function onDayPulls(...steps) {
  transport.pull = async (stream, cursor) => {
    const page = await direct.pull(stream, cursor);
    return stream === 'day-logs' && steps.length > 0 ? steps.shift()(page) : page;
  };
}
const unfinished = page => ({ ...page, more: true });
const lost = () => Promise.reject(new Error('lost'));

test.each(['all', 'pending'])('a day written unseen adds to hers, in a sync of %s', async scope => {
  await fresh.actions.saveDay(DAY, EVENING);
  await fresh.sync.run(scope);
  await expectEverywhere(JOINED);
});

test('an edit that she took back erases nothing', async () => {
  await (await fresh.actions.saveDay(DAY, { ...EVENING, flow: 'heavy' })).undo();
  await expectEverywhere(MORNING);
});

test('a lost reply and a pull cut short join once', async () => {
  await fresh.actions.saveDay(DAY, EVENING);
  onDayPulls(lost, unfinished, lost);
  vi.spyOn(transport, 'push').mockImplementationOnce((...put) => direct.push(...put).then(lost));
  for (let i = 0; i < 3; i++) expect(await fresh.sync.run()).toBe(false);
  await expectEverywhere(JOINED);
});

test('two tabs join once', async () => {
  const other = await openDevice(ports, true);
  await fresh.actions.saveDay(DAY, EVENING);
  await Promise.all([other.sync.run(), fresh.sync.run()]);
  fresh = await openDevice(ports, true);
  await expectEverywhere(JOINED);
});

test('a restore during the first pull leaves an edit of a day that had arrived alone', async () => {
  onDayPulls(unfinished, lost, () => Promise.reject({ code: UNKNOWN_CURSOR }));
  await fresh.sync.run();
  await fresh.actions.saveDay(DAY, { note: 'Dawn', mood_tags: [] });
  await expectEverywhere({ note: 'Dawn', mood_tags: [] });
});

test.each(['Evening', 'Evening, and on'])(
  'a note that an earlier release sent before its first pull is not doubled by %j',
  async note => {
    await fresh.actions.saveDay(DAY, EVENING);
    const sent = await fresh.store.transact([], t => collectOutgoing(t, 'day-logs'));
    await direct.push(
      'day-logs',
      sent.map(write => write.item),
    );
    await fresh.actions.saveDay(DAY, { note });
    await expectEverywhere({ note });
  },
);

test('a join past the limit keeps both notes, names the day and holds up no other field', async () => {
  const [first, second] = ['a'.repeat(6000), 'b'.repeat(6000)];
  await phone.actions.saveDay(DAY, { note: first });
  await phone.sync.run();
  await fresh.actions.saveDay(DAY, { ...EVENING, note: second });
  for (const device of [fresh, fresh, phone]) await device.sync.run();
  expect(fresh.sync.state.getState().failure.message).toMatch(/10,000 .* 1 March 2025/);
  expect((await contents(fresh)).days[0].note).toBe(`${first}\n\n${second}`);
  expect((await contents(phone)).days).toMatchObject([{ ...JOINED, note: first }]);
  await fresh.actions.saveDay(DAY, { note: 'Shorter' });
  await expectEverywhere({ ...JOINED, note: 'Shorter' });
});
