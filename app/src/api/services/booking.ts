import type {
  Applicant,
  Appointment,
  AppointmentFilter,
  AppointmentStatus,
  Approval,
  NewAppointment,
  NewSlot,
  Page,
  Professional,
  ProfessionalFields,
  Slot,
} from '@marea/core';
import { http, renewSoon } from '../client';
import { statusOf } from '../errors';

export type DirectorySearch = Partial<Record<'kind' | 'specialty' | 'city' | 'q', string>>;

async function get<Reply>(path: string, params?: object): Promise<Reply> {
  return (await http.get<Reply>(path, { params })).data;
}

export function fetchDirectory(
  search: DirectorySearch,
  cursor?: string,
): Promise<Page<Professional>> {
  const chosen = Object.fromEntries(Object.entries(search).filter(([, value]) => value));
  return get('/professionals', { ...chosen, cursor });
}

export async function fetchCities(): Promise<string[]> {
  return (await get<Page<string>>('/professionals/cities')).items;
}

export const fetchProfessional = (id: string): Promise<Professional> => get(`/professionals/${id}`);

/** Null until she applies. */
export function fetchOwnProfessional(): Promise<Professional | null> {
  return fetchProfessional('me').catch(error =>
    statusOf(error) === 404 ? null : Promise.reject(error),
  );
}

export async function saveOwnProfessional(fields: ProfessionalFields): Promise<Professional> {
  const { data } = await http.put<Professional>('/professionals/me', fields);
  // Applying changes her role.
  renewSoon();
  return data;
}

export const fetchApplicants = (approved: boolean, cursor?: string): Promise<Page<Applicant>> =>
  get('/admin/professionals', { approved, cursor });

export async function saveApproval({ id, ...approval }: Approval & { id: string }): Promise<void> {
  await http.patch(`/professionals/${id}`, approval);
}

export const fetchOpenSlots = (professional_id: string, cursor?: string): Promise<Page<Slot>> =>
  get('/slots', { professional_id, cursor });

export const fetchOwnSlots = (cursor?: string): Promise<Page<Slot>> =>
  get('/slots/mine', { cursor });

export async function createSlot(slot: NewSlot): Promise<void> {
  await http.post('/slots', slot);
}

export async function deleteSlot(id: string): Promise<void> {
  await http.delete(`/slots/${id}`);
}

export const fetchAppointments = (
  filter: AppointmentFilter,
  cursor?: string,
): Promise<Page<Appointment>> => get('/appointments', { ...filter, cursor });

export async function fetchAllUpcoming(): Promise<Appointment[]> {
  const all: Appointment[] = [];
  let page: Page<Appointment> | undefined;
  do {
    page = await fetchAppointments({ as: 'member', when: 'upcoming' }, page?.cursor);
    all.push(...page.items);
  } while (page.more);
  return all;
}

export async function bookSlot(booking: NewAppointment): Promise<void> {
  await http.post('/appointments', booking);
}

export async function changeAppointment({
  id,
  status,
}: {
  id: string;
  status: AppointmentStatus;
}): Promise<void> {
  await http.patch(`/appointments/${id}`, { status });
}
