import type { Page, Request } from 'playwright-core';
import { expect } from 'vitest';

type Mode = 'working' | 'held' | 'failing' | 'offline';

/** Decides what becomes of a page's API calls. A held call meets the fate of the next mode. */
export async function apiSwitch(page: Page) {
  let mode: Mode = 'working';
  const held: (() => void)[] = [];
  const pending = new Set<Request>();
  const isCall = (request: Request) => request.resourceType() === 'xhr';

  page.on('request', (request) => isCall(request) && pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));
  page.on('domcontentloaded', () => pending.clear());

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    async (route) => {
      if (!isCall(route.request())) return route.fallback();
      while (mode === 'held') await new Promise<void>((release) => held.push(release));
      if (mode === 'failing') return route.fulfill({ status: 500 });
      return mode === 'offline' ? route.abort('internetdisconnected') : route.fallback();
    },
  );

  return {
    set(next: Mode) {
      mode = next;
      held.splice(0).forEach((release) => release());
    },
    /** Waits until no call is on its way and no spinner shows. */
    settled: () =>
      expect
        .poll(async () => (await page.getByRole('progressbar').count()) + pending.size, { interval: 25 })
        .toBe(0),
  };
}
