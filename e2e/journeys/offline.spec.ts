import { checkScreen, expect, newMember, openTab, signIn, test } from '../support';
import {
  button,
  daysOnServer,
  face,
  goOffline,
  homeTab,
  keptForOffline,
  openSettings,
  signOut,
  storedText,
  welcome,
  writeNote,
} from '../support/account';

const banner = page => page.getByText('You’re offline').filter({ visible: true });

/** A new password ends every sign-in but the one that sets it. */
const endHerSignIns = her =>
  her.call('PUT', '/account/password', { password: her.password, current_password: her.password });

test('log offline, reload, reconnect, and see it on a second device', async ({
  page,
  context,
  server,
  newDevice,
}) => {
  const her = await newMember(server.url);
  await signIn(page, her);
  await goOffline(page);
  await face(page, 2).click();
  await button(page, 'Started today').click();
  await expect(page.getByText('Cycle day 1')).toBeVisible();

  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expect(face(page, 2)).toBeChecked();
  await openSettings(page);
  await expect(page.getByText('2 changes waiting to sync')).toBeVisible();
  expect(await daysOnServer(her)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
  const second = await newDevice();
  await signIn(second, her);
  await expect(face(second, 2)).toBeChecked();
  await expect(second.getByText('Cycle day 1')).toBeVisible();
});

test('with a network but no server she stays signed in, and it syncs on its return', async ({
  page,
  server,
}) => {
  const her = await newMember(server.url);
  await signIn(page, her);
  await keptForOffline(page);
  await server.stop();
  try {
    await page.reload();
    await expect(banner(page)).toBeVisible();
    await face(page, 5).click();
  } finally {
    await server.start();
  }
  await expect.poll(() => daysOnServer(her)).toMatchObject([{ mood: 5 }]);
  await expect(banner(page)).toHaveCount(0);
});

test('two tabs keep each other’s edits, and sign out together', async ({
  page,
  context,
  server,
}) => {
  const her = await newMember(server.url);
  await signIn(page, her);
  await keptForOffline(page);
  const tab = await context.newPage();
  await Promise.all([tab.goto(server.url), page.reload()]);
  await expect(homeTab(tab)).toBeVisible();
  await expect(homeTab(page)).toBeVisible();

  await goOffline(page);
  await Promise.all([face(page, 4).click(), writeNote(tab, 'A private sample note')]);
  await context.setOffline(false);
  await expect
    .poll(() => daysOnServer(her))
    .toMatchObject([{ mood: 4, note: 'A private sample note' }]);

  await signOut(page);
  await expect(welcome(tab)).toBeVisible();
  await expect.poll(() => storedText(tab)).not.toContain('private sample');

  const next = await newMember(server.url, { profile: { display_name: 'Next' } });
  await signIn(page, next);
  await expect(tab.getByText('Hello, Next')).toBeVisible();
  await face(tab, 1).click();
  await expect.poll(() => daysOnServer(next)).toMatchObject([{ mood: 1, note: '' }]);
  expect(await daysOnServer(her)).toMatchObject([{ mood: 4 }]);
});

test('an expired sign-in keeps unsynced logs for her, and from the next account', async ({
  page,
  context,
  server,
}) => {
  const her = await newMember(server.url);
  await signIn(page, her);
  await goOffline(page);
  await writeNote(page, 'A private sample note');
  await endHerSignIns(her);
  await context.setOffline(false);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await checkScreen(page, 'welcome-expired');

  const next = await newMember(server.url);
  await signIn(page, next);
  await openTab(page, 'Log');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('');
  await signOut(page);
  expect(await daysOnServer(next)).toEqual([]);

  await signIn(page, her);
  await expect.poll(() => daysOnServer(her)).toMatchObject([{ note: 'A private sample note' }]);
});

test('after an expired sign-in she can remove her data without signing in', async ({
  page,
  server,
}) => {
  const days = [{ date: '2026-03-01', note: 'A private sample note' }];
  const her = await newMember(server.url, { days });
  await signIn(page, her);
  await endHerSignIns(her);
  await page.reload();
  await button(page, 'Remove my data from this device').click();
  await button(page, 'Remove it').click();
  await expect.poll(() => storedText(page)).not.toContain('private sample');
});

test('signing out offline warns, stays out, and ends the sign-in on reconnecting', async ({
  page,
  context,
  server,
}) => {
  await signIn(page, await newMember(server.url));
  const [cookie] = await context.cookies();
  await goOffline(page);
  await writeNote(page, 'A private sample note');

  await openSettings(page, 'Sign out');
  await expect(page.getByText('1 change on this device has not reached')).toBeVisible();
  await checkScreen(page, 'sign-out-warning');
  await button(page, 'Stay signed in').click();
  await page.reload();
  expect(await storedText(page)).toContain('private sample');

  await signOut(page, 'Sign out anyway');
  await page.reload();
  await expect(welcome(page)).toBeVisible();
  expect(await storedText(page)).not.toContain('private sample');

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
  const reply = await fetch(`${server.url}/auth/refresh`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ refresh_token: cookie.value }),
  });
  expect(reply.status).toBe(401);
});
