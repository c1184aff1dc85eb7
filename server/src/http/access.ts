import type { Role } from '@marea/core';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Db, Identity } from '../db/database';
import { signedOut } from '../errors';
import type { Services } from '../subject';
import { forbidden } from './errorReplies';

/** Who is calling, and her only ways to the database. */
export class Caller implements Identity {
  /** Queries as her, under row-level security. It fails with 401 once her sign-in has ended. */
  readonly db: Db;
  checked = false;

  constructor(
    private readonly services: Services,
    readonly id: string,
    readonly signInId: string,
  ) {
    this.db = services.database.asCaller(this, () => (this.checked = true));
  }

  /** Checks the signature alone. The sign-in is checked with her first query, at no extra trip. */
  static fromToken(services: Services, accessToken: string | undefined): Caller | null {
    const claims = accessToken ? services.accessTokens.verify(accessToken) : null;
    return claims && new Caller(services, claims.sub, claims.sid);
  }

  /** From the database, since a token's role may be minutes old. */
  async role(): Promise<Role> {
    const { rows } = await this.db.execute<{ role: Role }>(sql`select caller_role() as role`);
    return rows[0]!.role;
  }

  /** Checks her sign-in, then gives the handle that bypasses row-level security. */
  async asServer(): Promise<Db> {
    if (!this.checked) await this.role();
    return this.services.database.asServer;
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
  }
  interface FastifyRequest {
    /** Null on a public route. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Left out, a route is open to everyone who is signed in. */
    access?: 'public' | Role[];
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export function guardRoutes(app: FastifyInstance): void {
  app.decorateRequest('caller', null as never);

  app.addHook('onRequest', (request, _reply, done) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return done();
    const caller = Caller.fromToken(app.services, bearerToken(request));
    if (!caller) return done(signedOut());
    request.caller = caller;
    if (!access) return done();
    caller.role().then(role => done(access.includes(role) ? undefined : forbidden()), done);
  });

  // A route that ran no query as its caller still gives nothing to an ended sign-in.
  app.addHook('onSend', (request, reply, payload, done) => {
    if (!request.caller || request.caller.checked || reply.statusCode >= 400)
      return done(null, payload);
    request.caller.role().then(() => done(null, payload), done);
  });
}
