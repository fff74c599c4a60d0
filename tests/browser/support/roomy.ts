import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { picture } from './accessible';
import { layoutFaults } from './layout-faults';

const MOST_FRAMES = 30;

/** Sets the browser's own font size to twice the usual, from the next load on. */
export async function doubleText(page: Page): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Fails the test, without stopping it, on any of the `layoutFaults`. */
export async function expectRoomy(page: Page, name: string, leastFontSize = 0): Promise<void> {
  await page.evaluate('document.fonts.ready.then(() => {})');
  let faults = await page.evaluate(layoutFaults, leastFontSize);
  // Lists measure their rows over a few frames, so only a fault that stays counts.
  for (let frame = 0; faults.length > 0 && frame < MOST_FRAMES; frame++) {
    await page.evaluate('new Promise(requestAnimationFrame)');
    faults = await page.evaluate(layoutFaults, leastFontSize);
  }
  expect.soft(faults, `the layout of ${name}`).toEqual([]);
  await picture(page, name, { whole: true });
}
