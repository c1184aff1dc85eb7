import { randomUUID } from 'node:crypto';
import { afterAll, expect } from 'vitest';
import { startTestServer, type Client, type TestServer } from './server';

export const PASSWORD = 'a sample password';

export const newAddress = () => `${randomUUID()}@example.test`;

export const claimsOf = (tokens: { access_token: string }) =>
  JSON.parse(Buffer.from(tokens.access_token.split('.')[1]!, 'base64url').toString());

/** An account made through the API: it has a password and an unconfirmed address. */
export async function signUp(server: TestServer, email = newAddress()) {
  const { status, body } = await server.stranger.post('/auth/signup', {
    email,
    password: PASSWORD,
  });
  expect(status).toBe(200);
  const tokens = body as { access_token: string; refresh_token: string };
  return {
    ...server.withToken(tokens.access_token),
    ...tokens,
    email,
    id: claimsOf(tokens).sub as string,
  };
}

export const lastMailedToken = (server: TestServer, email: string) =>
  server
    .mailTo(email)
    .at(-1)!
    .match(/\/app\/link#token=(\S+)/)![1]!;

export async function askForLink(server: TestServer, email: string) {
  expect(await server.stranger.post('/auth/magic-link', { email })).toMatchObject({
    status: 204,
    body: '',
  });
  return lastMailedToken(server, email);
}

export const refusal = (status: number, code: string) => ({
  status,
  body: { code, message: expect.any(String) },
});

/** A server that lasts for the test file, and the sign-in calls to it. */
export async function startSignInServer() {
  const server = await startTestServer();
  afterAll(() => server.close());
  const { stranger } = server;
  return {
    server,
    login: (email: string, password = PASSWORD) =>
      stranger.post('/auth/login', { email, password }),
    refresh: (refresh_token: string) => stranger.post('/auth/refresh', { refresh_token }),
    verify: (body: object, device: Client = stranger) =>
      device.post('/auth/magic-link/verify', body),
  };
}
