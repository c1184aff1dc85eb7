import { checkScreen, expect, newMember, setToday, signIn, test } from '../support';

const periods = [['2026-04-26', '2026-04-30']];

/** Headless Chromium shows no notifications, so this notes what the page asks it to show. */
async function answerNotifications(page, answer) {
  await page.addInitScript(permission => {
    window.shown = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (Notification.permission = permission);
      constructor(title, { body }) {
        window.shown.push(`${title}: ${body}`);
      }
      close() {}
    };
  }, answer);
  return () => page.evaluate(() => window.shown);
}

async function openSettings(page, server) {
  await setToday(page, '2026-05-21');
  await signIn(page, await newMember(server.url, { periods }));
  await page.getByRole('button', { name: 'Settings' }).click();
}

test('an open tab reminds her at her time, with no health detail', async ({ page, server }) => {
  const shown = await answerNotifications(page, 'granted');
  await openSettings(page, server);
  await page.getByRole('switch', { name: 'Send me reminders' }).click();
  await expect(page.getByText('Two days ahead: Fri 22 May, 09:00')).toBeVisible();
  await page.getByRole('switch', { name: 'Daily mood reminder' }).click();
  await page.getByLabel('Remind me at').fill('13:00');
  await page.getByText('only while the app is open').scrollIntoViewIfNeeded();
  await checkScreen(page, 'reminders-on');

  await page.clock.fastForward('50:00');
  expect(await shown()).toEqual([]);
  await page.clock.fastForward('11:00');
  await expect.poll(shown).toEqual(['A moment for you: How was your day?']);

  await page.clock.fastForward('19:00:00');
  await page.clock.fastForward('01:00:00');
  await expect.poll(shown).toHaveLength(2);
  expect((await shown())[1]).toBe('You have a reminder: Open the app to see what is coming up.');
});

test('a refusal leaves reminders off and says how to allow them', async ({ page, server }) => {
  await answerNotifications(page, 'denied');
  await openSettings(page, server);
  const all = page.getByRole('switch', { name: 'Send me reminders' });
  await all.click();
  await page.getByText('allow notifications for this site').scrollIntoViewIfNeeded();
  await expect(all).not.toBeChecked();
  await checkScreen(page, 'reminders-blocked');
});
