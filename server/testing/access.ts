import { getTableName } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { completeDeletion, requestDeletion } from '../src/account/deletion';
import { startTestServer, type Client, type Person, type TestServer } from './server';
import { tablesHolding } from './traces';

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
    // Under /auth, a 401 is about the credentials in the body.
    const needsSignIn = entry.expect.stranger === 401 && !path.startsWith('/auth/');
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

    // Whatever `arrange` stores doubles as a sample for export and deletion.
    if (entry.arrange && needsSignIn)
      test("exports the owner's records to her alone, and erases them", async () => {
        const { owner, secret } = await arrange();
        const rules = server.services.subjects.flatMap(each => each.tables);
        const named = (wanted: typeof rules) => wanted.map(rule => getTableName(rule.table));

        const exported = (await owner.get('/account/export')).body;
        const holding = await tablesHolding(server, owner.id);
        for (const name of named(rules.filter(rule => 'hers' in rule)))
          if (holding.includes(name)) expect(exported[name], name).not.toEqual([]);
        const others = JSON.stringify((await (await server.member()).get('/account/export')).body);
        for (const text of [owner.id, secret ?? owner.email]) expect(others).not.toContain(text);

        await completeDeletion(
          server.services,
          (await requestDeletion(server.services, owner.id)).id,
        );
        const outlasting = named(rules.filter(rule => rule.outlastsAccount));
        expect(
          (await tablesHolding(server, owner.id)).filter(name => !outlasting.includes(name)),
        ).toEqual([]);
      });

    if (needsSignIn)
      test('refuses the token of an ended sign-in', async () => {
        const { owner, ask, intact } = await arrange();
        await owner.post('/auth/logout', {});
        expect((await ask(owner)).status).toBe(401);
        await intact?.();
      });
  });
}
