import { once } from 'node:events';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { connect, startThread, until } from '../../testing/chat';
import { PULSE_MS } from './hub';
import { MAX_FRAME_BYTES } from './socket';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a message is acked, and pushed once to the professional and to her other device', async () => {
  const { member, professional, id } = await startThread(server);
  const [phone, desk, theirs, outsider] = await Promise.all(
    [member, member, professional, await server.member()].map(each => connect(server, each)),
  );
  const { type, tempId, ...message } = await phone.send(id, '  Olá 👋 <b>\n"x" ', 'first');
  expect([type, tempId]).toEqual(['message.ack', 'first']);
  expect(message).toMatchObject({ body: 'Olá 👋 <b>\n"x"', sender_id: member.id, state: 'sent' });

  for (const { frames } of [desk, theirs])
    await until(() => expect(frames).toEqual([{ type: 'message.new', ...message }]));
  expect([...phone.pushed(), ...outsider.frames]).toEqual([]);
  expect((await professional.get(`/messages?conversation_id=${id}`)).body.items).toEqual([message]);
});

test('a retry never duplicates, even from two sockets at once', async () => {
  const { member, professional, id } = await startThread(server);
  const [one, two, theirs] = await Promise.all(
    [member, member, professional].map(each => connect(server, each)),
  );
  const acks = await Promise.all([one, two, one].map(each => each.send(id, 'Hello', 'same')));
  expect(acks).toEqual([acks[0], acks[0], acks[0]]);
  expect(await one.send(id, 'Other words', 'same')).toMatchObject({ code: 'temp_id_reused' });
  expect(await one.send(id, 'Next')).toMatchObject({ number: 2 });
  await until(() => expect(theirs.pushed().map(each => each.body)).toEqual(['Hello', 'Next']));
  expect(await theirs.send(id, 'Reply', 'same')).toMatchObject({ number: 3 });
});

test('a bad frame gets a refusal that names the cause, and the socket goes on', async () => {
  const { member, id } = await startThread(server);
  const { ask, send, socket, closed } = await connect(server, member);
  const refused = (tempId, cause) => ({
    type: 'message.error',
    tempId,
    code: 'invalid_input',
    message: expect.stringContaining(cause),
  });
  for (const text of ['{', 'null', '7', '[]'])
    expect(await ask(text)).toEqual(refused(null, 'JSON object'));
  expect(await ask('{"type":"hello","tempId":"a"}')).toEqual(refused('a', 'message.send'));
  expect(await send('nope', 'Hello', 'a')).toEqual(refused('a', 'conversationId'));
  expect(await send(id, ' \n', 'a')).toEqual(refused('a', 'empty'));
  expect(await send(id, 'a\u0000', 'a')).toEqual(refused('a', 'cannot be stored'));
  expect(await send(id, 'x'.repeat(2001), 'a')).toEqual(refused('a', '2,000'));
  expect(await send(id, '語'.repeat(2000), 'a')).toMatchObject({ type: 'message.ack', number: 1 });

  socket.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await closed).toBe(1009);
});

test('the socket closes with its sign-in, opens for no other token, and nothing is logged', async () => {
  const { member, id } = await startThread(server);
  const { send, closed } = await connect(server, member);
  await send(id, 'Private words');
  await member.post('/auth/logout', {});
  expect(await closed).toBe(4401);
  for (const access_token of [member.access_token, '', 'not-a-token'])
    await expect(connect(server, { access_token })).rejects.toThrow('401');
  await expect(connect({ url: `${server.url}/wrong` }, member)).rejects.toThrow('404');

  const logs = server.logs.join('');
  expect(logs).toContain('/ws');
  for (const secret of [member.access_token, 'Private words']) expect(logs).not.toContain(secret);
});

test('sends are limited for each account, across her sockets', async () => {
  const limited = await startTestServer({ env: { REQUESTS_PER_MINUTE: '5' } });
  onTestFinished(() => limited.close());
  const { member, professional, id } = await startThread(limited);
  const { send } = await connect(limited, member);
  const acks = await Promise.all(['1', '2', '3', '4', '5'].map(body => send(id, body)));
  expect(acks.map(ack => ack.number)).toEqual([1, 2, 3, 4, 5]);
  const sixth = await (await connect(limited, member)).send(id, '6');
  expect(sixth).toMatchObject({ code: 'too_many_requests' });
  expect(await (await connect(limited, professional)).send(id, '6')).toMatchObject({ number: 6 });
});

test('a peer that stops answering pings is dropped, and a live one only at shutdown', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const own = await startTestServer();
  onTestFinished(() => own.close().finally(() => void vi.useRealTimers()));
  const member = await own.member();
  const live = await connect(own, member);
  const dead = await connect(own, member, { autoPong: false });

  vi.advanceTimersByTime(PULSE_MS);
  await once(live.socket, 'ping');
  live.socket.ping();
  await once(live.socket, 'pong');
  vi.advanceTimersByTime(PULSE_MS);
  expect(await dead.closed).toBe(1006);
  await own.app.close();
  expect(await live.closed).toBe(1001);
});
