import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { serverForFile, type Person } from '../support';
import { control, expectAccessible, gone, openApp, see, shown, tap } from './support';

const server = await serverForFile();

const alertSaying = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
const missed = async (person: Person) => (await person.call('GET /notifications/missed')).items;

async function assignedJob() {
  const job = await server.job();
  for (const person of [job.customer, job.mechanic]) await person.call('POST /notifications/read-all');
  const step = (status: 'en_route' | 'arrived' | 'completed') =>
    job.mechanic.call('POST /requests/:id/status', { params: job.request, body: { status } });
  return { ...job, step, tracking: `tracking/${job.request.id}` };
}

test('acceptance 7: the mechanic’s three taps give three notifications, and the timeline shows each step', async () => {
  const { customer, mechanic, tracking } = await assignedJob();
  const page = await openApp(server, { as: customer, path: tracking });
  const otherDevice = await openApp(server, { as: customer, path: 'inbox' });
  const jobs = await openApp(server, { as: mechanic });
  await see(page, 'Timeline');

  await tap(jobs, 'Mark en route');
  await alertSaying(page, 'Test Mechanic is on the way').waitFor();
  await expectAccessible(page, 'alert');
  const [alert, map] = await Promise.all(
    [page.getByRole('alert'), page.getByTestId('map')].map((part) => part.boundingBox()),
  );
  // The status card is what lies above the map.
  expect(alert!.y).toBeGreaterThan(map!.y);
  await tap(jobs, 'Mark arrived');
  await alertSaying(page, 'Test Mechanic has arrived').waitFor();
  await tap(jobs, 'Mark completed');
  await tap(jobs, 'Close job');
  await alertSaying(page, 'Job completed').waitFor();

  const steps = page.getByRole('list', { name: 'Timeline' }).getByRole('listitem');
  await expect
    .poll(() => steps.allInnerTexts())
    .toEqual(
      ['Requested', 'Assigned', 'En route', 'Arrived', 'Completed'].map((step) =>
        expect.stringMatching(`${step}\\s+10:\\d\\d AM`),
      ),
    );
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain(mechanic.phone);

  await expect.poll(() => shown(otherDevice, /^New$/).count()).toBe(3);
  await expectAccessible(otherDevice, 'inbox');
  await otherDevice
    .getByRole('main')
    .getByRole('button', { name: /Mechanic arrived/ })
    .click();
  await see(otherDevice, 'Request details');
  await tap(otherDevice, 'Back');
  await expect.poll(() => shown(otherDevice, /^New$/).count()).toBe(2);
  await customer.call('POST /notifications/read-all');
  await gone(otherDevice, /^New$/);
});

test('a socket that dies silently is replaced after two missed heartbeats, and nothing is missed', async () => {
  const { customer, step, tracking } = await assignedJob();
  const sockets: { dead: boolean }[] = [];
  let firstCatchUp: Promise<unknown> | undefined;
  const page = await openApp(server, {
    as: customer,
    path: tracking,
    async prepare(page) {
      firstCatchUp = page.waitForResponse(/\/notifications\/missed$/);
      await page.clock.install();
      await page.routeWebSocket(/\/ws$/, (socket) => {
        const state = { dead: false };
        sockets.push(state);
        socket.connectToServer().onMessage((message) => state.dead || socket.send(message));
      });
    },
  });
  await firstCatchUp;
  await see(page, 'Timeline');
  sockets[0]!.dead = true;
  await step('en_route');
  await step('arrived');

  for (let beat = 0; beat < 3; beat++) await page.clock.fastForward(15_000);
  await alertSaying(page, 'Test Mechanic has arrived').waitFor();
  await page
    .getByRole('listitem')
    .filter({ hasText: /Arrived\s*10:/ })
    .waitFor();
  expect(sockets).toHaveLength(2);
  await expect.poll(() => missed(customer)).toEqual([]);
  await gone(page, 'You are offline');
});

test('the switch in Settings, and the browser’s refusal, each silence alerts but not the inbox, until switched on', async () => {
  const { customer, step } = await assignedJob();
  const switchedOff = await openApp(server, { as: customer, path: 'settings' });
  await control(switchedOff, /^Allow browser notifications/).waitFor();
  await tap(switchedOff, /^Alerts/, 'switch');
  await see(switchedOff, 'Updates go only to the inbox');
  await tap(switchedOff, /^Text messages/, 'switch');
  await expect.poll(() => customer.call('GET /me')).toMatchObject({ textAlerts: false });

  const blocked = await openApp(server, {
    as: customer,
    path: 'settings',
    prepare: (page) =>
      page.addInitScript(`Object.defineProperty(Notification, 'permission', { value: 'denied' })`),
  });
  await see(blocked, 'Blocked by your browser');
  await expectAccessible(blocked, 'alerts-blocked');

  const pages = [switchedOff, blocked];
  for (const page of pages) {
    await tap(page, 'Back');
    await tap(page, /Inbox/, 'tab');
  }
  await step('en_route');
  for (const page of pages) {
    await see(page, /^New$/);
    expect(await page.getByRole('alert').count()).toBe(0);
  }

  await tap(blocked, /Account/, 'tab');
  await tap(blocked, 'Settings');
  await tap(blocked, /^Alerts/, 'switch');
  await see(blocked, 'Only while you look at this tab');
  await step('arrived');
  await alertSaying(blocked, 'Test Mechanic has arrived').waitFor();
});

test('two devices in two languages do not overrule each other', async () => {
  const { customer, step } = await assignedJob();
  const profileCalls: string[] = [];
  const prepare = (page: Page) =>
    page.on(
      'requestfinished',
      (request) => request.url().endsWith('/me') && profileCalls.push(request.method()),
    );
  const english = await openApp(server, { as: customer, prepare });
  await expect.poll(() => profileCalls).toContain('GET');
  await openApp(server, { as: customer, locale: 'mr-IN', prepare });
  await expect.poll(() => customer.call('GET /me')).toMatchObject({ language: 'mr' });
  await step('en_route');
  await english.getByRole('alert').waitFor();
  expect(profileCalls.filter((method) => method === 'PATCH')).toHaveLength(1);
});
