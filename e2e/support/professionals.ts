import { randomUUID } from 'node:crypto';
import { newMember } from './people';

const admins = new WeakMap();

async function makeAdmin(server) {
  const admin = await newMember(server.url, { profile: { display_name: 'Sample Admin' } });
  await server.command(['admin', admin.email], { ADMIN_PASSWORD: admin.password });
  return admin;
}

/** One admin for each server. The first call restarts the server, so make it before any page opens. */
export async function sharedAdmin(server) {
  if (!admins.has(server)) admins.set(server, makeAdmin(server));
  const admin = await admins.get(server);
  await admin.authenticate();
  return admin;
}

/**
 * A professional with a name of her own, and a half-hour slot at each time in `slotsAt`. She is a
 * `Person` with `professionalId`, `name` and `slots`.
 */
export async function newProfessional(server, { approved = true, slotsAt = [], ...fields } = {}) {
  const admin = approved && (await sharedAdmin(server));
  const person = await newMember(server.url);
  const { id, name } = await person.call('PUT', '/professionals/me', {
    kind: 'doctor',
    name: `Sample Doctor ${randomUUID().slice(0, 6)}`,
    specialties: ['Gynaecology'],
    city: 'Sampleton',
    address_text: '1 Sample Street',
    languages: ['English'],
    bio: 'A sample profile.',
    ...fields,
  });
  if (admin) await admin.call('PATCH', `/professionals/${id}`, { approved: true });
  const slots = [];
  for (const starts_at of slotsAt)
    slots.push(await person.call('POST', '/slots', { starts_at, duration_min: 30 }));
  return Object.assign(person, { professionalId: id, name, slots });
}

/** An hour of a coming day, in UTC. */
export function inDays(days, hour = 10) {
  const date = new Date(Date.now() + days * 86_400_000);
  date.setUTCHours(hour, 0, 0, 0);
  return date.toISOString();
}
