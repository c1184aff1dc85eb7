import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  claimsOf,
  newAddress,
  PASSWORD,
  signUp,
  startTestServer,
  type Client,
  type TestServer,
} from '../../testing';
import { admin, makeAdmin } from './admin';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const roleOf = async (person: Client) => (await person.get('/account')).body.role;

test('a new admin takes the given password, which is not printed and survives a second run', async () => {
  const email = newAddress();
  expect(await makeAdmin(server.db, email, PASSWORD)).not.toContain(PASSWORD);
  expect(await makeAdmin(server.db, email)).toContain('already an admin');
  const { body } = await server.stranger.post('/auth/login', { email, password: PASSWORD });
  expect(claimsOf(body).role).toBe('admin');
});

test('promotes a member whose address is confirmed', async () => {
  const member = await server.member();
  await makeAdmin(server.db, member.email);
  expect(await roleOf(member)).toBe('admin');
});

test('promotes an unconfirmed account only for someone who knows its password', async () => {
  const registrant = await signUp(server);
  for (const password of [undefined, 'another password'])
    await expect(makeAdmin(server.db, registrant.email, password)).rejects.toThrow('unconfirmed');
  expect(await roleOf(registrant)).toBe('member');

  await makeAdmin(server.db, registrant.email, PASSWORD);
  expect(await roleOf(registrant)).toBe('admin');
});

test('promotes a professional', async () => {
  const professional = await server.professional();
  await makeAdmin(server.db, professional.email);
  expect(await roleOf(professional)).toBe('admin');
});

test('refuses an account that is being deleted', async () => {
  const leaving = await server.member();
  await leaving.post('/account/deletion');
  await expect(makeAdmin(server.db, leaving.email)).rejects.toThrow('is being deleted');
});

test('names a malformed address or a short password', async () => {
  const env = { DATA_DIR: server.services.settings.DATA_DIR };
  await expect(admin('nobody', env)).rejects.toThrow('name@example.com');
  await expect(admin(newAddress(), { ...env, ADMIN_PASSWORD: 'short' })).rejects.toThrow(
    /^ADMIN_PASSWORD: Use at least 8/,
  );
});
