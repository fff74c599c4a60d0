import { say, type Language, type Phrase } from '@shared/phrase';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { expectAccessible, picture } from './accessible';
import { control, see, shown } from './actions';
import { apiSwitch } from './api-switch';
import { openApp, type Visit } from './browser';
import { doubleText, expectRoomy } from './roomy';

export interface SweptScreen {
  name: string;
  /** What follows /app/ in the address. */
  path: string;
  /** Text that shows only once the screen has loaded: a phrase, or what reads the same in every language. */
  ready: Phrase | string | RegExp;
  /** Goes on from there to a later step or a sheet. `words` gives a phrase in the page's language. */
  open?: (page: Page, words: (phrase: Phrase) => string) => Promise<unknown>;
  /** False skips loading, failing and offline: the screen fetches nothing, or another row covers it. */
  fetches?: boolean;
}

const SMALL_SCREEN = { width: 320, height: 640 };
const DOUBLED_CAPTION = 24;

async function deviceFor(server: { url: string }, visit: Visit) {
  const page = await openApp(server, { ...visit, path: null });
  const api = await apiSwitch(page);
  // Each screen starts with no cached copy and no draft, and no alert comes to cover it.
  await page.addInitScript(`if (location.protocol === 'http:') {
    for (const key of Object.keys(localStorage)) if (key.startsWith('account:')) localStorage.removeItem(key);
    localStorage.alerts = 'off';
  }`);

  async function reach({ ready, open }: SweptScreen, language: Language) {
    const words = (phrase: Phrase) => say(language, phrase);
    await see(page, typeof ready === 'string' || ready instanceof RegExp ? ready : words(ready));
    await open?.(page, words);
    await api.settled();
  }
  return { page, api, reach, load: (path: string) => page.goto(`${server.url}/app/${path}`) };
}

type Device = Awaited<ReturnType<typeof deviceFor>>;

async function throughTrouble({ page, api }: Device, name: string): Promise<void> {
  const retry = control(page, /^(Try again|Retry)$/);
  // The app also retries by itself, so a button may go between being found and being pressed.
  const pressRetry = () => retry.evaluateAll((buttons) => buttons.forEach((button) => button.click()));

  await page
    .locator('[role=main]:has([role=heading]:not(:empty))')
    .getByRole('progressbar')
    .first()
    .waitFor();
  await picture(page, `${name}-loading`);

  api.set('failing');
  await see(page, 'The service is not answering');
  await retry.first().waitFor();
  await picture(page, `${name}-failing`);

  api.set('offline');
  await expect.poll(() => pressRetry().then(() => shown(page, 'You are offline').count())).toBeGreaterThan(0);
  await retry.first().waitFor();
  await picture(page, `${name}-offline`);

  api.set('working');
  await expect.poll(() => pressRetry().then(() => retry.count())).toBe(0);
}

async function sweepStates(device: Device, screens: SweptScreen[]): Promise<void> {
  for (const screen of screens) {
    const { name, path, fetches = true } = screen;
    device.api.set(fetches ? 'held' : 'working');
    await device.load(path);
    if (fetches) await throughTrouble(device, name);
    await device.reach(screen, 'en');
    await expectAccessible(device.page, name);
  }
}

async function sweepLargeText(device: Device, screens: SweptScreen[]): Promise<void> {
  const { page } = device;
  await doubleText(page);
  await device.load('');
  for (const [index, screen] of screens.entries()) {
    const language = index % 2 ? 'hi' : 'mr';
    await page.evaluate(`localStorage.language = '${language}'`);
    await device.load(screen.path);
    await device.reach(screen, language);
    await expectRoomy(page, `${screen.name}-large`, DOUBLED_CAPTION);
  }
}

/**
 * Takes each screen through loading, failing, offline and recovery, and then runs axe-core in both themes.
 * Meanwhile a second device checks its layout at 320 wide with 200% text, in Marathi and Hindi by turns.
 */
export async function sweep(server: { url: string }, visit: Visit, screens: SweptScreen[]): Promise<void> {
  await Promise.all([
    deviceFor(server, visit).then((device) => sweepStates(device, screens)),
    deviceFor(server, { ...visit, viewport: SMALL_SCREEN }).then((device) => sweepLargeText(device, screens)),
  ]);
}
