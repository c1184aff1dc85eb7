import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  askForLink,
  newAddress,
  PASSWORD,
  refusal,
  signUp,
  startTestServer,
  type TestServer,
} from '../../testing';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the fullest log holds no token, address or password, even on a database error', async () => {
  const her = await signUp(server);
  const token = await askForLink(server, her.email);
  await her.get(`/account?token=${token}`);
  await her.get(`/nowhere/${token}`);
  await her.get(`/app/%zz${token}`);
  await her.post('/auth/login', `{"email": "${her.email}", `, {
    'content-type': 'application/json',
  });
  await her.post('/auth/refresh', { refresh_token: her.refresh_token });

  // PostgreSQL's own message then quotes the address.
  await server.db.execute(
    sql`alter table accounts add constraint fails check (email::int > 0) not valid`,
  );
  const email = newAddress();
  const failed = await server.stranger.post('/auth/signup', { email, password: PASSWORD });
  expect(failed).toMatchObject(refusal(500, 'server_error'));

  const seen = server.logs.join() + JSON.stringify(failed.body);
  expect(seen).toMatch(/"code":"22P02".*createAccount/);
  for (const secret of [
    her.email,
    email,
    PASSWORD,
    'argon2',
    token,
    her.access_token,
    her.refresh_token,
  ])
    expect(seen).not.toContain(secret);
});

test("an error's text stays out however it is logged, even when it looks like a stack", async () => {
  const note = 'cramps all day\n    at the clinic (private words)';
  const err = await server.db.execute(sql`select ${note}::int`).catch(error => error);
  const { log } = server.services;
  for (const each of [err, err.cause]) {
    log.error(each);
    log.error({ err: each });
    log.error({ err: each }, each.message);
  }
  expect(server.logs.filter(line => line.includes('An error occurred'))).toHaveLength(6);
  expect(server.logs.join()).not.toMatch(/cramps|private words/);
});
