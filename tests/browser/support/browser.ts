import type { Point } from '@shared/rules/geo';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { locate, testBrowser } from '../../../scripts/lib/tools';
import { screenshot } from './accessible';
import { startSignedIn, type SignedIn } from './signed-in';

export const PHONE_SCREEN = { width: 360, height: 740 };

const WAIT_MS = 20_000;

export interface Visit extends BrowserContextOptions {
  /** Starts signed in, without the sign-in screens. */
  as?: SignedIn;
  /** What follows /app/ in the address, such as `history`. Null leaves the page blank. */
  path?: string | null;
  /** Where the device is. Without it, location is denied. */
  at?: Point;
  /** Runs before the page loads, for routes and listeners. */
  prepare?: (page: Page) => unknown;
}

let launching: Promise<Browser> | undefined;

export async function closeBrowser(): Promise<void> {
  const browser = await launching;
  launching = undefined;
  await browser?.close();
}

/** Opens the web app on a phone-sized device of its own, until the test ends. An uncaught error fails the test. */
export async function openApp(
  server: { url: string },
  { as, path = '', at, prepare, ...device }: Visit = {},
): Promise<Page> {
  launching ??= chromium.launch({ executablePath: locate(testBrowser) });
  const context = await (
    await launching
  ).newContext({
    viewport: PHONE_SCREEN,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
    ...(at && {
      permissions: ['geolocation'],
      geolocation: { latitude: at.lat, longitude: at.lng, accuracy: 10 },
    }),
    ...device,
  });
  context.setDefaultTimeout(WAIT_MS);
  // The headless shell always says "denied", where a real browser has not yet been asked.
  await context.addInitScript(
    `Object.defineProperty(Notification, 'permission', { value: 'default', configurable: true })`,
  );
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed())
      await screenshot(
        page,
        `failed-${task.name.replace(/\W+/g, '-').slice(0, 40)}-${as?.profile.role ?? 'visitor'}`,
      );
    await context.close();
    expect(errors, 'uncaught errors in the page').toEqual([]);
  });

  if (as) await startSignedIn(page, as);
  await prepare?.(page);
  if (path !== null) await page.goto(`${server.url}/app/${path}`);
  return page;
}
