import type { CookieSerializeOptions } from '@fastify/cookie';
import { BROWSER_HEADER, type Refresh, type Tokens } from '@marea/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SIGN_IN_IDLE_DAYS } from './signIns';

const COOKIE = 'marea_refresh';

/** Another site cannot set this header, so requiring it also stops forged requests. */
export const isBrowser = (request: FastifyRequest): boolean =>
  request.headers[BROWSER_HEADER.name] === BROWSER_HEADER.value;

const cookieOptions = (reply: FastifyReply): CookieSerializeOptions => ({
  path: '/auth',
  httpOnly: true,
  sameSite: 'strict',
  secure: reply.server.services.publicUrl().startsWith('https:'),
});

/** A browser has no keystore, so its refresh token goes where no script can read it. */
export function handOver(reply: FastifyReply, tokens: Required<Tokens>): Tokens {
  if (!isBrowser(reply.request)) return tokens;
  const maxAge = SIGN_IN_IDLE_DAYS * 24 * 60 * 60;
  void reply.setCookie(COOKIE, tokens.refresh_token, { ...cookieOptions(reply), maxAge });
  return { access_token: tokens.access_token };
}

export function presentedRefreshToken(
  request: FastifyRequest,
  body?: Refresh | null,
): string | undefined {
  return isBrowser(request) ? request.cookies[COOKIE] : body?.refresh_token;
}

export function clearRefreshCookie(reply: FastifyReply): void {
  if (isBrowser(reply.request)) void reply.clearCookie(COOKIE, cookieOptions(reply));
}
