import { BROWSER_HEADER } from '@marea/core';
import { eq, sql } from 'drizzle-orm';
import { createSigner } from 'fast-jwt';
import { describe, expect, test, vi } from 'vitest';
import {
  claimsOf,
  newAddress,
  PASSWORD,
  refusal,
  signUp,
  startSignInServer,
  tablesHolding,
} from '../../testing';
import { onSignInEnded } from './signIns';
import { accounts, attemptCounts, signIns } from './tables';

const { server, login, refresh } = await startSignInServer();

const lastRefreshed = (id: string, ago: string) =>
  server.db
    .update(signIns)
    .set({ refreshed_at: sql`now() - ${ago}::interval` })
    .where(eq(signIns.account_id, id));

describe('sign-up and login', () => {
  test('make a member, whatever role is asked for, and store only hashes', async () => {
    const email = newAddress();
    const { body } = await server.stranger.post('/auth/signup', {
      email,
      password: PASSWORD,
      role: 'admin',
    });
    const { role, exp, iat } = claimsOf(body);
    expect([role, exp - iat]).toEqual(['member', 900]);
    expect(await tablesHolding(server, '$argon2id$')).toEqual(['accounts']);
    for (const secret of [PASSWORD, ...body.refresh_token.split('.')])
      expect(await tablesHolding(server, secret)).toEqual([]);
  });

  test("ignore an address's case and spaces, and how a password's accent is encoded", async () => {
    await server.stranger.post('/auth/signup', {
      email: ' Sample@Example.TEST ',
      password: 'caf\u00e9 sample',
    });
    expect((await login('sample@example.test', 'cafe\u0301 sample')).status).toBe(200);
    const again = await server.stranger.post('/auth/signup', {
      email: 'SAMPLE@example.test',
      password: PASSWORD,
    });
    expect(again).toMatchObject(refusal(409, 'email_taken'));
  });

  test.each([
    [{ email: 'sample', password: PASSWORD }, 'Enter an address like name@example.com.'],
    [
      { email: 'a@example.test,b@example.test', password: PASSWORD },
      'Enter an address like name@example.com.',
    ],
    [
      { email: 'a@example.test', password: 'short' },
      'Use at least 8 characters for your password.',
    ],
    [{ password: PASSWORD }, 'Enter your email address.'],
  ])('refuse %j and name the cause', async (body, message) => {
    expect(await server.stranger.post('/auth/signup', body)).toMatchObject({
      status: 400,
      body: { message },
    });
  });

  test('answer alike for a wrong password, no password and no account', async () => {
    const emails = [(await signUp(server)).email, (await server.member()).email, newAddress()];
    const replies = await Promise.all(emails.map(email => login(email, 'wrong')));
    expect(replies[0]).toMatchObject(refusal(401, 'wrong_credentials'));
    for (const reply of replies) expect(reply.body).toEqual(replies[0]!.body);
  });

  test('allow ten wrong passwords for one account, even sent together, and then wait', async () => {
    const { email } = await signUp(server);
    const replies = await Promise.all(Array.from({ length: 14 }, () => login(email, 'wrong')));
    expect(replies.filter(reply => reply.status === 401)).toHaveLength(10);
    const blocked = await login(email);
    expect(blocked).toMatchObject(refusal(429, 'too_many_requests'));
    expect(Number(blocked.headers['retry-after'])).toBeGreaterThan(60);
    expect((await login((await signUp(server)).email)).status).toBe(200);

    await server.db.update(attemptCounts).set({ resets_at: sql`now()` });
    expect((await login(email)).status).toBe(200);
  });

  test('never count right passwords against her, even sent together', async () => {
    const { email } = await signUp(server);
    const replies = await Promise.all(Array.from({ length: 25 }, () => login(email)));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(25);
  });
});

describe('refresh', () => {
  test('rotates the token, and gives the same one again when the reply was lost', async () => {
    const her = await signUp(server);
    const [first, second] = await Promise.all([
      refresh(her.refresh_token),
      refresh(her.refresh_token),
    ]);
    expect(first.body.refresh_token).not.toBe(her.refresh_token);
    expect(second.body.refresh_token).toBe(first.body.refresh_token);
    await lastRefreshed(her.id, '30 days');
    expect((await refresh(her.refresh_token)).body.refresh_token).toBe(first.body.refresh_token);
  });

  test('refuses an older token, and ends the sign-in unless it was only running late', async () => {
    const her = await signUp(server);
    const latest = await refresh((await refresh(her.refresh_token)).body.refresh_token);
    expect(await refresh(her.refresh_token)).toMatchObject(refusal(401, 'signed_out'));
    expect((await her.get('/account')).status).toBe(200);

    await lastRefreshed(her.id, '5 minutes');
    await refresh(her.refresh_token);
    expect((await refresh(latest.body.refresh_token)).status).toBe(401);
  });

  test('carries a changed role, and stops after a year unused', async () => {
    const her = await signUp(server);
    await server.db.update(accounts).set({ role: 'professional' }).where(eq(accounts.id, her.id));
    const { body } = await refresh(her.refresh_token);
    expect(claimsOf(body)).toMatchObject({ role: 'professional', sid: claimsOf(her).sid });
    await lastRefreshed(her.id, '366 days');
    expect((await refresh(body.refresh_token)).status).toBe(401);
  });
});

test('logout ends that sign-in at once, announces it, and leaves the others', async () => {
  const onMessage = vi.fn();
  await onSignInEnded(server.services, { onMessage });
  const her = await signUp(server);
  const otherTokens = (await login(her.email)).body;
  const other = server.withToken(otherTokens.access_token);

  await server.stranger.post('/auth/logout', { refresh_token: her.refresh_token });
  expect(await her.get('/account')).toMatchObject(refusal(401, 'signed_out'));
  expect((await refresh(her.refresh_token)).status).toBe(401);
  await server.stranger.post('/auth/logout');
  expect((await other.get('/account')).status).toBe(200);
  // An earlier test's announcement can still be on its way, so only her sign-ins are looked at.
  const hers = [claimsOf(her).sid, claimsOf(otherTokens).sid];
  const announced = () => onMessage.mock.calls.flat().filter(sid => hers.includes(sid));
  await vi.waitFor(() => expect(announced()).toEqual([claimsOf(her).sid]), 20_000);
});

test('an expired, unsigned, foreign or mismatched access token is refused', async () => {
  const { sub, sid, role } = claimsOf(await signUp(server));
  const key = server.services.secret;
  const tokens = [
    createSigner({ key })({ sub, sid, role, exp: 1 }),
    createSigner({ algorithm: 'none' })({ sub, sid, role, exp: 9e9 }),
    createSigner({ key: 'another' })({ sub, sid, role, exp: 9e9 }),
    createSigner({ key })({ sub: (await server.member()).id, sid, role, exp: 9e9 }),
  ];
  for (const token of tokens)
    expect(await server.withToken(token).get('/account')).toMatchObject(refusal(401, 'signed_out'));
});

test('a browser gets its refresh token only as a cookie, which counts only with its header', async () => {
  const browser = { [BROWSER_HEADER.name]: BROWSER_HEADER.value };
  const reply = await server.stranger.post(
    '/auth/signup',
    { email: newAddress(), password: PASSWORD },
    browser,
  );
  expect(Object.keys(reply.body)).toEqual(['access_token']);
  const [cookie, ...attributes] = String(reply.headers['set-cookie']).split('; ');
  expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']));

  const post = (url: string, headers = {}) =>
    server.stranger.post(url, undefined, { cookie: cookie!, ...headers });
  expect((await post('/auth/refresh')).status).toBe(401);
  expect(Object.keys((await post('/auth/refresh', browser)).body)).toEqual(['access_token']);
  expect((await post('/auth/logout', browser)).headers['set-cookie']).toMatch(/^marea_refresh=;/);
  expect((await post('/auth/refresh', browser)).status).toBe(401);
});
