import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer, type Client, type Person, type TestServer } from './server';

export interface AccessCase {
  url?: string;
  body?: unknown;
  headers?: Record<string, string>;
  /** Text from the owner's records, which no reply to anyone outside `mayRead` may hold. */
  secret?: string;
  /** Runs after each outsider's call, to assert that the owner's records are as they were. */
  intact?(): Promise<void>;
}

type Outsider = 'stranger' | 'member' | 'professional' | 'admin';

export interface AccessEntry {
  /** The status that each gets. `member` and `professional` have nothing to do with the owner. */
  expect: Record<Outsider, number> & { owner?: number };
  /** Makes the owner's records, afresh for each caller, and says how to ask for them. */
  arrange?(owner: Person, server: TestServer): Promise<AccessCase> | AccessCase;
  /** Those who are meant to see `secret`. */
  mayRead?: Outsider[];
}

const everyone = (status: number) => ({ member: status, professional: status, admin: status });
export const anyone = (status = 200) => ({ stranger: status, ...everyone(status) });
export const signedIn = (status = 200) => ({ stranger: 401, ...everyone(status) });
export const only = (role: 'professional' | 'admin', status = 200) => ({
  ...signedIn(403),
  [role]: status,
});

/** Every route in the OpenAPI document, named as "GET /slots/{id}", with its subject. */
export async function documentedRoutes(server: TestServer) {
  const { paths } = (await server.stranger.get('/openapi.json')).body;
  return Object.entries<Record<string, { tags?: string[] }>>(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { tags }]) => ({
      route: `${method.toUpperCase()} ${path}`,
      subject: tags?.[0],
    })),
  );
}

/** Tries each of a subject's routes as everyone, and fails if a route has no entry. */
export function testAccess(subject: string, entries: Record<string, AccessEntry>) {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());

  test(`every ${subject} route has an entry`, async () => {
    const routes = (await documentedRoutes(server)).filter(each => each.subject === subject);
    expect(Object.keys(entries).sort()).toEqual(routes.map(each => each.route).sort());
  });

  describe.each(Object.entries(entries))('%s', (route, entry) => {
    const [method, path] = route.split(' ') as [string, string];
    async function arrange() {
      const owner = await server.member();
      const request = (await entry.arrange?.(owner, server)) ?? {};
      const ask = (client: Client) =>
        client.send(method, request.url ?? path, request.body, request.headers);
      return { ...request, owner, ask };
    }

    test.each(Object.entries(entry.expect))('answers the %s with %i', async (who, status) => {
      const { owner, ask, secret, intact } = await arrange();
      if (who === 'owner') return expect(await ask(owner)).toMatchObject({ status });

      const outsider = who as Outsider;
      const reply = await ask(outsider === 'stranger' ? server.stranger : await server[outsider]());
      expect(reply.status, JSON.stringify(reply.body)).toBe(status);
      if (secret && !entry.mayRead?.includes(outsider))
        expect(JSON.stringify(reply.body)).not.toContain(secret);
      await intact?.();
    });

    if (entry.expect.stranger === 401)
      test('refuses the token of an ended sign-in', async () => {
        const { owner, ask, intact } = await arrange();
        await owner.post('/auth/logout', {});
        expect((await ask(owner)).status).toBe(401);
        await intact?.();
      });
  });
}
