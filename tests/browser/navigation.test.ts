import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { serverForFile } from '../support';
import { control, doubleText, expectAccessible, expectRoomy, openApp, see, tap } from './support';

const server = await serverForFile();

test.each([
  ['operator', ['Search requests', 'Phone-in request', 'Figures', 'Regions', 'Demand', 'Plans', 'Settings']],
  ['mechanic', ['Finished jobs', 'Settings']],
] as const)('Account leads the %s to each screen, and the browser’s Back returns', async (role, rows) => {
  const page = await openApp(server, { as: await server[role](), path: 'account' });
  await control(page, 'Settings').waitFor();
  await expectAccessible(page, `account-${role}`);
  for (const row of rows) {
    await tap(page, row);
    await control(page, 'Back').waitFor();
    expect(await page.getByRole('tab', { name: 'Account' }).count()).toBe(0);
    await page.goBack();
  }
  await control(page, 'Account', 'heading').waitFor();
});

test('an address opens its screen with Home behind it, and another role’s address opens Home', async () => {
  const page = await openApp(server, { as: await server.customer(), path: 'settings' });
  await tap(page, 'Back');
  await control(page, /^Get Help/).waitFor();
  for (const path of ['queue', 'regions', 'no-such-screen']) {
    await page.goto(`${server.url}/app/${path}`);
    await control(page, /^Get Help/).waitFor();
  }
});

test('Home works when the icon font cannot be fetched', async () => {
  const page = await openApp(server, {
    as: await server.customer(),
    prepare: (blank) => blank.route('**/*.ttf', (route) => route.abort()),
  });
  await tap(page, 'Vehicles');
  await control(page, /MH12AB1234/).waitFor();
});

test('the focus goes to a new screen’s title, returns on Back, and stays on a chosen tab', async () => {
  const page = await openApp(server, { as: await server.customer() });
  const focused = () => expect.poll(() => page.evaluate('document.activeElement.textContent'));
  await control(page, /Account/, 'tab').press('Enter');
  await control(page, 'Settings').waitFor();
  await focused().toMatch(/^.Account$/u);
  await control(page, 'Settings').press('Enter');
  await focused().toBe('Settings');
  await control(page, 'Back').press('Enter');
  await focused().toMatch(/^.Settings.$/u);
});

test.each(['en-IN', 'mr-IN'])(
  'in double-size text on a narrow screen every tab keeps its whole name, in %s',
  async (locale) => {
    const { customer } = await server.job();
    // The unread notification is wanted for its badge, not as an alert over the screen.
    const prepare = (blank: Page) =>
      Promise.all([doubleText(blank), blank.addInitScript(`localStorage.alerts = 'off'`)]);
    const page = await openApp(server, { as: customer, path: 'account', locale, prepare });
    await page.setViewportSize({ width: 320, height: 568 });
    await page.getByRole('tab').filter({ hasText: '1' }).waitFor();
    await expectRoomy(page, `tabs-${locale}`, 24);
  },
);

test('a mechanic on the way keeps the screen awake, again after the tab was hidden', async () => {
  const { mechanic } = await server.job('en_route');
  const page = await openApp(server, {
    as: mechanic,
    prepare: (blank) =>
      blank.addInitScript(`window.locks = 0; navigator.wakeLock.request = async () => (locks++, {})`),
  });
  await see(page, 'Mark arrived');
  await expect.poll(() => page.evaluate('locks')).toBe(1);
  for (const value of ['hidden', 'visible']) {
    await page.evaluate(`
      Object.defineProperty(document, 'visibilityState', { value: '${value}', configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    `);
  }
  await expect.poll(() => page.evaluate('locks')).toBe(2);
});
