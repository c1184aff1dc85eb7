import { randomUUID } from 'node:crypto';
import { assignRequest } from '../src/requests/changes';
import type { Person, TestServer } from './server';

export const sampleRequest = (fields = {}) => ({
  kind: 'nutrition',
  concern: `A sample concern ${randomUUID()}`,
  contact_pref: 'message',
  consent: true,
  ...fields,
});

/** Her request, assigned to `professionalId` if one is given. */
export async function addCareRequest(server: TestServer, member: Person, professionalId?: string) {
  const { body } = await member.post('/care-requests', sampleRequest());
  return professionalId ? assignRequest(server.db, body.id, professionalId) : body;
}
