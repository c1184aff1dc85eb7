import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const LOOKS = [
  ['light', 390, 844],
  ['dark', 390, 844],
  ['light', 320, 640],
  ['dark', 320, 640],
];

/**
 * Fails on a serious accessibility fault, light or dark. With SCREENSHOTS set to a folder, it also
 * saves the screen there in both themes and at both widths. TALL=1 shows what needs scrolling.
 */
export async function checkScreen(page, name) {
  const folder = process.env.SCREENSHOTS;
  const before = page.viewportSize();
  for (const [colorScheme, width, height] of folder ? LOOKS : [LOOKS[0], LOOKS[3]]) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: process.env.TALL ? 1800 : height });
    // Sheets slide, and charts measure their new width.
    await page.waitForTimeout(350);
    if (folder) {
      await page.screenshot({ path: path.join(folder, `${name}-${width}-${colorScheme}.png`) });
    }
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
    expect.soft(serious, `${name}, ${colorScheme}, ${width} wide`).toEqual([]);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(before);
}
