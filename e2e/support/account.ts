import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const face = (page, mood) =>
  page.getByRole('radio', { name: new RegExp(`, ${mood} of 5$`) });
export const homeTab = page => page.getByRole('tab', { name: 'Home' });
export const welcome = page => page.getByRole('radio', { name: 'Sign up' });

function mailsTo(server, email) {
  const folder = path.join(server.dataDir, 'mail');
  const names = existsSync(folder) ? readdirSync(folder).sort() : [];
  return names
    .map(name => readFileSync(path.join(folder, name), 'utf8'))
    .filter(mail => mail.startsWith(`To: ${email}\n`));
}

/** The browser's link in the nth mail to an address, once that has arrived. */
export async function mailedLink(server, email, nth = 1) {
  await expect.poll(() => mailsTo(server, email).length).toBeGreaterThanOrEqual(nth);
  return /http\S+\/app\/link#\S+/.exec(mailsTo(server, email)[nth - 1])[0];
}

/** Opens the first confirmation link as a device that is signed in to the account would. */
export async function confirmAddress(server, person) {
  const token = (await mailedLink(server, person.email)).split('token=')[1];
  await person.call('POST', '/auth/magic-link/verify', { token });
}

export async function fillWelcome(page, email, password) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function onboard(page) {
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sample');
  await button(page, 'Continue').click();
  await expect(homeTab(page)).toBeVisible();
}

export async function openSettings(page, row?) {
  await homeTab(page).click();
  await button(page, 'Settings').click();
  if (row) await page.getByRole('button', { name: new RegExp(`^${row}`) }).click();
}

export async function signOut(page, confirmation = 'Sign out') {
  await openSettings(page, 'Sign out');
  await button(page.getByRole('dialog'), confirmation).click();
  await expect(welcome(page)).toBeVisible();
}

export async function writeNote(page, note) {
  await page.getByRole('tab', { name: 'Log' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Save').click();
  await expect(page.getByText('Today saved')).toBeVisible();
}

/** Resolves once the app can load with no network. */
export async function keptForOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

/** Cuts the network, but not in the first moments of a first visit, while screens still arrive. */
export async function goOffline(page) {
  await keptForOffline(page);
  await page.context().setOffline(true);
}

/** All that the page's scripts have stored or can read, as one text. */
export function storedText(page) {
  return page.evaluate(async () => {
    const done = request =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const found = [document.cookie, { ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = () => database.transaction(storeName).objectStore(storeName);
        found.push(await done(store().getAllKeys()), await done(store().getAll()));
      }
      database.close();
    }
    for (const name of await caches.keys()) {
      found.push((await (await caches.open(name)).keys()).map(request => request.url));
    }
    return JSON.stringify(found);
  });
}

export const daysOnServer = async person => (await person.call('GET', '/day-logs')).items;
