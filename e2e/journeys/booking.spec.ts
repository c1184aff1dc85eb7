import { checkScreen, expect, newMember, openTab, signIn, test } from '../support';
import { inDays, newProfessional } from '../support/professionals';

const button = (page, name) => page.getByRole('button', { name }).first();

async function openFromCare(page, person, row) {
  await signIn(page, person);
  await openTab(page, 'Care');
  await button(page, row).click();
}

async function startBooking(page, name, look = async _name => {}) {
  await button(page, 'Type, Any').press('Enter');
  await expect(page.getByRole('radio', { name: 'Any' })).toBeFocused();
  await look('select');
  await page.getByRole('radio', { name: 'Doctor' }).press('Enter');
  await expect(button(page, 'Type, Doctor')).toBeVisible();
  await page.getByLabel('Search', { exact: true }).fill(name.toUpperCase());
  await look('directory');
  await button(page, name).click();
  await look('professional');
  await button(page, /10:00–10:30/).click();
  await page.getByLabel('Reason for the visit').fill('A sample reason');
  await look('booking');
}

test('acceptance check 6: a member and a professional book one slot at once', async ({
  page,
  server,
  newDevice,
}) => {
  const { name } = await newProfessional(server, { slotsAt: [inDays(3)] });
  const other = await newDevice();
  await openFromCare(page, await newMember(server.url), 'Find a professional');
  await openFromCare(other, await newProfessional(server), 'Find a professional');
  await Promise.all([
    startBooking(page, name, screen => checkScreen(page, screen)),
    startBooking(other, name),
  ]);

  const outcomes = await Promise.all(
    [page, other].map(async each => {
      await button(each, 'Confirm booking').click();
      return each.getByText(/^(Requested|Slot just taken)$/).textContent();
    }),
  );
  expect(outcomes.sort()).toEqual(['Requested', 'Slot just taken']);
});

test('acceptance check 7: the professional confirms, and the member sees it', async ({
  page,
  server,
  newDevice,
}) => {
  const professional = await newProfessional(server, { slotsAt: [inDays(3)] });
  const member = await newMember(server.url);
  await member.call('POST', '/appointments', {
    slot_id: professional.slots[0].id,
    reason: 'A sample reason',
  });
  await openFromCare(page, member, 'Appointments');
  await expect(page.getByText('Requested', { exact: true })).toBeVisible();
  await checkScreen(page, 'appointments');

  const desk = await newDevice();
  await openFromCare(desk, professional, 'Professional console');
  await openTab(desk, 'Slots');
  await desk.getByLabel('Date', { exact: true }).fill(inDays(4).slice(0, 10));
  await desk.getByLabel('Start time').fill('09:15');
  await button(desk, 'Add slot').click();
  await expect(desk.getByText('09:15–09:45')).toBeVisible();
  await checkScreen(desk, 'slots');
  await openTab(desk, 'Profile');
  await checkScreen(desk, 'profile-form');
  await openTab(desk, 'Bookings');
  await checkScreen(desk, 'bookings');
  await button(desk, 'Confirm').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});
