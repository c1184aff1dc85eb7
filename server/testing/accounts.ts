import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Client, TestServer } from './server';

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

/** The sign-in calls, for a server that `beforeAll` has yet to start. */
export const authCalls = (server: () => TestServer) => ({
  login: (email: string, password = PASSWORD) =>
    server().stranger.post('/auth/login', { email, password }),
  refresh: (refresh_token: string) => server().stranger.post('/auth/refresh', { refresh_token }),
  verify: (body: object, device: Client = server().stranger) =>
    device.post('/auth/magic-link/verify', body),
});
