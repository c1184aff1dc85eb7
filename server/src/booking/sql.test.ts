import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../testing';
import { approvedProfessional, requestedAppointment } from '../../testing/booking';
import { addCareRequest } from '../../testing/requests';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('the database names a member only to herself and to professionals involved with her', async () => {
  const member = await server.member();
  await member.put('/profile', {
    items: [{ display_name: 'Sample', edited_at: '2020-01-01T00:00:00Z' }],
  });
  const nameFor = async ({ db }) =>
    (await db.execute(sql`select member_name(${member.id}) as name`)).rows[0].name;
  const { professional: booked } = await requestedAppointment(server, member);
  const { professional: anothers } = await requestedAppointment(server, await server.member());
  const assigned = await approvedProfessional(server);
  const request = await addCareRequest(server, member, assigned.professionalId);

  for (const reader of [member, booked, assigned]) expect(await nameFor(reader)).toBe('Sample');
  const admin = await server.admin();
  for (const reader of [anothers, admin, await server.member(), await server.professional()])
    expect(await nameFor(reader)).toBeNull();

  await admin.patch(`/admin/care-requests/${request.id}`, { assigned_to: anothers.professionalId });
  expect([await nameFor(assigned), await nameFor(anothers)]).toEqual([null, 'Sample']);
});
