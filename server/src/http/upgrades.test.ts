import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newAddress, PASSWORD, startTestServer, type TestServer } from '../../testing';

const agent = new Agent({ keepAlive: true, maxSockets: 1 });
let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => {
  agent.destroy();
  return server.close();
});

async function offering(upgrade, method, path, { body = '', ...headers } = {}) {
  const sent = request(`${server.url}${path}`, {
    method,
    agent,
    headers: { connection: 'Upgrade', upgrade, 'content-type': 'application/json', ...headers },
  }).end(body);
  const [reply] = await once(sent, 'response');
  return { status: reply.statusCode, body: await json(reply), reused: sent.reusedSocket };
}

test.each([
  ['h2c', {}],
  ['h2c', { 'transfer-encoding': 'chunked' }],
  ['websocket', {}],
])('a POST that offers an upgrade to %s is read whole (%#)', async (upgrade, headers) => {
  const body = JSON.stringify({ email: newAddress(), password: PASSWORD }).padStart(200_000);
  expect(await offering(upgrade, 'POST', '/auth/signup', { body, ...headers })).toMatchObject({
    status: 200,
    body: { access_token: expect.any(String) },
  });
});

test('a client that offers HTTP/2 keeps its connection', async () => {
  await offering('h2c', 'GET', '/health');
  expect(await offering('h2c', 'GET', '/health')).toEqual({
    status: 200,
    body: { status: 'ok' },
    reused: true,
  });
});
