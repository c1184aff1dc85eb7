import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { claimsOf, newAddress, PASSWORD, runCli } from '../testing';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'marea-cli-'));
const running: ReturnType<typeof runCli>[] = [];
const start = (env = {}) => running[running.push(runCli({ DATA_DIR, ...env })) - 1]!;

afterEach(() => Promise.all(running.splice(0).map(server => server.stop('SIGKILL'))));
afterAll(() => rmSync(DATA_DIR, { recursive: true }));

const headers = { 'content-type': 'application/json' };
const credentials = () => JSON.stringify({ email: newAddress(), password: PASSWORD });

test('keeps its folder private, and an account and its token through kill -9', async () => {
  chmodSync(DATA_DIR, 0o755);
  const first = start();
  const reply = await fetch(`${await first.url()}/auth/signup`, {
    method: 'POST',
    headers,
    body: credentials(),
  });
  const { access_token } = await reply.json();
  await first.stop('SIGKILL');
  expect(statSync(DATA_DIR).mode & 0o777).toBe(0o700);

  const account = await fetch(`${await start().url()}/account`, {
    headers: { authorization: `Bearer ${access_token}` },
  });
  expect(account.status).toBe(200);
});

test('refuses a folder that another server holds, even a suspended one', async () => {
  const first = start();
  const url = await first.url();
  first.child.kill('SIGSTOP');
  const second = await start().ended;
  first.child.kill('SIGCONT');
  expect(second).toEqual({
    code: 1,
    output: expect.stringMatching(/^The data folder .* is locked: .*\n$/),
  });
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('makes an admin who can sign in with the printed password, but not while a server runs', async () => {
  const email = newAddress();
  const made = await runCli({ DATA_DIR }, 'admin', ` ${email.toUpperCase()} `).ended;
  const password = made.output.match(/only this once: (\S+)/)![1];

  const reply = await fetch(`${await start().url()}/auth/login`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ email, password }),
  });
  expect(claimsOf(await reply.json()).role).toBe('admin');
  expect(await runCli({ DATA_DIR }, 'admin', newAddress()).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^The data folder .* is locked: .*\n$/),
  });
});

test('suggests the command that was mistyped', async () => {
  expect(await runCli({ DATA_DIR }, 'bakup', 'file').ended).toEqual({
    code: 1,
    output: expect.stringContaining('Did you mean backup?'),
  });
});

test('names a busy port', async () => {
  const other = createServer().listen(0, '127.0.0.1');
  await once(other, 'listening');
  const PORT = String((other.address() as AddressInfo).port);
  const ended = await start({ PORT }).ended;
  other.close();
  expect(ended).toEqual({
    code: 1,
    output: expect.stringMatching(`^Port ${PORT} is already in use.*\n$`),
  });
});

test('finishes a request in progress on SIGTERM, then ends cleanly', async () => {
  const server = start();
  const url = await server.url();
  const slow = request(`${url}/auth/signup`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(slow, 'continue');
  const ended = server.stop();
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 15_000);

  const [reply] = await once(slow.end(credentials()), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect((await ended).code).toBe(0);
});
