import { expect, test } from 'vitest';
import { serverForFile } from '../support';
import { control, expectAccessible, openApp, tap } from './support';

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
