import { addDays } from '@marea/core';
import { checkScreen, expect, newMember, test } from '../support';
import { button, fillWelcome, homeTab } from '../support/account';

test('ten years reach a new device in two pages, with progress shown', async ({ page, server }) => {
  const days = Array.from({ length: 3653 }, (_, i) => ({
    date: addDays('2014-01-01', i),
    mood: 3,
  }));
  const her = await newMember(server.url, { days });

  let release;
  const held = new Promise(resolve => (release = resolve));
  let pages = 0;
  await page.context().route(/\/day-logs(\?|$)/, async route => {
    if (++pages === 2) await held;
    await route.continue();
  });

  await page.goto(`${server.url}/app/`);
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await fillWelcome(page, her.email, her.password);
  await button(page, 'Sign in').click();
  await expect(page.getByText('2,000 of 3,653 days')).toBeVisible();
  await checkScreen(page, 'first-sync');
  expect(pages).toBe(2);

  release();
  await expect(homeTab(page)).toBeVisible();
});
