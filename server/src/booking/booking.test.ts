import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, refusal, startTestServer, TEST_DATABASE_URL } from '../../testing';
import {
  addSlot,
  approvedProfessional,
  inHours,
  requestedAppointment,
  SAMPLE_PROFILE,
} from '../../testing/booking';
import { completeDeletion } from '../account/deletion';
import { appointments } from './tables';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const book = (who, slot) => who.post('/appointments', { slot_id: slot.id, reason: 'Sample' });
const list = async (who, when) => (await who.get(`/appointments?when=${when}`)).body.items;
async function requested(hours?) {
  const member = await server.member();
  return { member, ...(await requestedAppointment(server, member, hours)) };
}

test.runIf(TEST_DATABASE_URL)(
  '50 bookings at once over two instances give one appointment',
  async () => {
    const second = await startTestServer({
      env: { DATABASE_URL: server.services.settings.DATABASE_URL },
    });
    const slot = await addSlot(server, (await approvedProfessional(server)).professionalId);
    const members = await Promise.all(Array.from({ length: 50 }, server.member));
    const replies = await Promise.all(
      members.map((member, at) =>
        book(
          clientOf(at % 2 ? second : server, { authorization: `Bearer ${member.access_token}` }),
          slot,
        ),
      ),
    );
    await second.close();
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
    expect(replies.filter(reply => reply.body.message === 'Slot just taken')).toHaveLength(49);
    expect(
      await server.db.select().from(appointments).where(eq(appointments.slot_id, slot.id)),
    ).toHaveLength(1);
  },
);

test('the database refuses a second appointment in a slot', async () => {
  const { id, ...copy } = (await requested()).appointment;
  await expect(server.db.insert(appointments).values(copy)).rejects.toMatchObject({
    cause: { code: '23505' },
  });
});

test('a retry gives her own booking, and nobody books her own or a past slot', async () => {
  const { member, professional, slot, appointment } = await requested();
  expect((await book(member, slot)).body.id).toBe(appointment.id);
  expect(await book(professional, slot)).toMatchObject(refusal(403, 'own_slot'));
  const past = await addSlot(server, professional.professionalId, -1);
  expect(await book(member, past)).toMatchObject(refusal(409, 'slot_in_past'));
});

test.each([
  ['professional', 'declined'],
  ['member', 'cancelled'],
])('a slot that the %s has %s is freed once', async (who, status) => {
  const made = await requested();
  expect((await made[who].patch(made.url, { status })).body.status).toBe(status);
  expect((await book(await server.member(), made.slot)).status).toBe(200);
  expect((await made[who].patch(made.url, { status })).status).toBe(200);
  expect(await book(made.member, made.slot)).toMatchObject(refusal(409, 'slot_taken'));
});

test('a confirmed visit cannot be cancelled late, and completes after its end', async () => {
  const { member, professional, url, appointment } = await requested(1);
  expect(await member.patch(url, { status: 'confirmed' })).toMatchObject(refusal(403, 'forbidden'));
  await professional.patch(url, { status: 'confirmed' });
  expect(await member.patch(url, { status: 'cancelled' })).toMatchObject(refusal(409, 'too_late'));
  expect(await list(member, 'upcoming')).toMatchObject([
    { status: 'confirmed', address_text: SAMPLE_PROFILE.address_text },
  ]);
  await server.db
    .update(appointments)
    .set({ starts_at: inHours(-1) })
    .where(eq(appointments.id, appointment.id));
  expect(await list(member, 'upcoming')).toEqual([]);
  expect(await list(professional, 'past')).toMatchObject([{ status: 'completed' }]);
});

test('slots cannot overlap, and a booked one cannot be deleted', async () => {
  const { professional, slot } = await requested();
  const offer = minutes =>
    professional.post('/slots', {
      starts_at: new Date(Date.parse(slot.starts_at) + minutes * 60_000),
      duration_min: 30,
    });
  for (const minutes of [-29, 0, 29])
    expect(await offer(minutes)).toMatchObject(refusal(409, 'slot_overlap'));
  for (const minutes of [-30, 30]) expect((await offer(minutes)).status).toBe(200);
  expect(await professional.delete(`/slots/${slot.id}`)).toMatchObject(refusal(409, 'slot_booked'));
});

test('deleting a member frees her slot, and deleting a professional cancels', async () => {
  const { member, professional, slot } = await requested();
  await member.post('/account/deletion', {});
  const next = await server.member();
  expect((await book(next, slot)).status).toBe(200);
  await completeDeletion(
    server.services,
    (await professional.post('/account/deletion', {})).body.id,
  );
  expect(await list(next, 'upcoming')).toMatchObject([
    { status: 'cancelled', cancel_cause: 'professional_left', professional_name: null },
  ]);
});

test('a new name needs approval again, and an admin who applies stays an admin', async () => {
  const { member, professional } = await requested();
  const save = (who, fields) =>
    who.put('/professionals/me', { ...SAMPLE_PROFILE, approved: true, ...fields });
  expect((await save(professional, { bio: 'New' })).body.approved).toBe(true);
  expect((await save(professional, { name: 'Another Sample' })).body.approved).toBe(false);
  expect(await list(member, 'upcoming')).toMatchObject([
    { professional_name: SAMPLE_PROFILE.name },
  ]);
  const admin = await server.admin();
  expect((await save(admin, {})).body.approved).toBe(false);
  expect((await admin.get('/account')).body.role).toBe('admin');
});

test.each([
  [{ q: '  MUNOZ  zoe' }, 1],
  [{ q: 'zoemuñoz' }, 1],
  [{ q: '%' }, 0],
  [{ q: 'z_e' }, 0],
  [{ city: 'sao  PAULO', kind: 'Clinic', specialty: 'mental HEALTH' }, 1],
  [{ city: 'São Paulo', kind: 'doctor' }, 0],
])('searching %o finds %i', async (filter, count) => {
  const own = await approvedProfessional(server, {
    name: 'Sample Zoë Muñoz',
    city: 'São Paulo',
    kind: 'clinic',
    specialties: ['Mental health'],
  });
  const { body } = await own.get(`/professionals?${new URLSearchParams(filter)}`);
  expect(body.items.filter(each => each.id === own.professionalId)).toHaveLength(count);
});
