import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

async function inBothThemes(page: Page, visit: (theme: 'light' | 'dark') => Promise<void>): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The first frame tells the app of the change, and the second shows it.
    await page.evaluate('new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))');
    await visit(colorScheme);
  }
}

/** With SCREENSHOTS set to a folder, saves the screen there in both themes. Otherwise does nothing. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.evaluate('document.fonts.ready.then(() => {})');
  await inBothThemes(
    page,
    async (theme) => void (await page.screenshot({ path: `${folder}/${name}-${theme}.png` })),
  );
}

/** Fails on what axe-core finds serious or critical, in either theme. With a name, also takes a `screenshot`. */
export async function expectAccessible(page: Page, name?: string): Promise<void> {
  if (name) await screenshot(page, name);
  if (!(await page.evaluate('"axe" in window'))) await page.evaluate(axe.source);
  await inBothThemes(page, async (theme) => {
    // Only colour differs between the themes.
    const options: axe.RunOptions = {
      resultTypes: ['violations'],
      ...(theme === 'dark' && { runOnly: ['color-contrast'] }),
    };
    const violations = await page.evaluate<axe.Result[]>(
      `axe.run(${JSON.stringify(options)}).then((run) => run.violations)`,
    );
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect(faults, `axe-core in the ${theme} theme`).toEqual([]);
  });
}
