import { professionalFieldsSchema, type ProfessionalFields } from '@marea/core';
import { saveProfessional, setApproval } from '../src/booking/profiles';
import { slots } from '../src/booking/tables';
import type { Person, TestServer } from './server';

export const SAMPLE_PROFILE: ProfessionalFields = {
  kind: 'doctor',
  name: 'Sample Doctor',
  specialties: ['Gynaecology'],
  city: 'Sampleton',
  address_text: '1 Sample Street',
  languages: ['English'],
  bio: 'A sample profile.',
};

/** A professional who awaits approval. `id` is her account, and `professionalId` her profile. */
export async function unapprovedProfessional(
  server: TestServer,
  fields: Partial<ProfessionalFields> = {},
  person?: Person,
) {
  const account = person ?? (await server.member());
  const profile = professionalFieldsSchema.parse({ ...SAMPLE_PROFILE, ...fields });
  const { id, name } = await saveProfessional(server.db, account.id, profile);
  return { ...account, professionalId: id, name };
}

export async function approvedProfessional(...args: Parameters<typeof unapprovedProfessional>) {
  const professional = await unapprovedProfessional(...args);
  await setApproval(args[0].db, professional.professionalId, { approved: true });
  return professional;
}

export const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Stored directly, so it may lie in the past. */
export async function addSlot(server: TestServer, professional_id: string, hoursAhead = 48) {
  const [slot] = await server.db
    .insert(slots)
    .values({ professional_id, starts_at: inHours(hoursAhead), duration_min: 30 })
    .returning();
  return slot!;
}
