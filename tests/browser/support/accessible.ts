import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';

const folder = process.env.SCREENSHOTS;

async function inBothThemes(page: Page, visit: (theme: 'light' | 'dark') => Promise<void>): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The first frame tells the app of the change, and the second shows it.
    await page.evaluate('new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)))');
    await visit(colorScheme);
  }
}

/** With SCREENSHOTS set to a folder, saves the screen there; with `whole`, also what is below the fold. */
export async function picture(page: Page, name: string, { whole = false } = {}): Promise<void> {
  if (!folder) return;
  await page.evaluate('document.fonts.ready.then(() => {})');
  await page.screenshot({ path: `${folder}/${name}.png` });
  const viewport = page.viewportSize();
  if (!whole || !viewport) return;
  await page.setViewportSize({ ...viewport, height: viewport.height * 4 });
  await page.screenshot({ path: `${folder}/${name}-whole.png` });
  await page.setViewportSize(viewport);
}

/** A `picture` in each theme. */
export async function screenshot(page: Page, name: string): Promise<void> {
  if (folder) await inBothThemes(page, (theme) => picture(page, `${name}-${theme}`));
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
