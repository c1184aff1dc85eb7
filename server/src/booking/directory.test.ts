import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { SAMPLE_PROFILE } from '../../testing/booking';
import { accounts } from '../account/tables';
import { searchColumns } from './searchTerms';
import { professionals } from './tables';

const profiles = Array.from({ length: 700 }, (_, number) => ({
  ...SAMPLE_PROFILE,
  name: `Sample ${String(number).padStart(3, '0')}`,
  city: number % 20 === 0 ? 'Sparse' : number >= 650 ? 'Late' : 'Common',
  approved: number % 7 > 0,
}));

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  const owners = await server.db
    .insert(accounts)
    .values(profiles.map(() => ({ role: 'professional' })))
    .returning();
  await server.db
    .insert(professionals)
    .values(
      profiles.map((each, at) => ({ ...each, ...searchColumns(each), user_id: owners[at].id })),
    );
});
afterAll(() => server.close());

test.each(['Common', 'Sparse', 'Late', 'Nowhere', ''])(
  'a large directory gives every match for the city "%s" once, by name',
  async city => {
    const member = await server.member();
    const names = [];
    for (let page = { cursor: '', more: true }; page.more;) {
      page = (await member.get(`/professionals?city=${city}&cursor=${page.cursor}`)).body;
      names.push(...page.items.map(each => each.name));
    }
    const wanted = profiles.filter(each => each.approved && (!city || each.city === city));
    expect(names).toEqual(wanted.map(each => each.name));
  },
);
