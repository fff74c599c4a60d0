import { MINUTE_MS } from '@shared/rules/india-time';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PUNE, serverForTest, type TestServer } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, shown, tap } from './support';
import { loseNextReply, patchyLink } from './support/patchy-link';

const DESK_SCREEN = { width: 1280, height: 800 };
const MOST_TABS = 40;

const northOfPune = (km: number) => ({ lat: PUNE.lat + km / 111, lng: PUNE.lng });

const ask = async (server: TestServer, place = PUNE) => (await server.customer()).ask(place);

const stored = async (server: TestServer, request: { id: string }) =>
  (await server.operator()).call('GET /requests/:id', { params: request });

async function onDuty(server: TestServer, name: string, km: number) {
  const mechanic = await server.mechanic({ name });
  await mechanic.call('POST /duty', { body: { onDuty: true } });
  const socket = await mechanic.socket();
  const at = new Date(server.clock.now()).toISOString();
  socket.send({ type: 'position', ...northOfPune(km), accuracyM: 8, at });
  await socket.roundTrip();
  socket.close();
  return mechanic;
}

/** By place on the screen, since the list recycles its rows. */
async function refsFromTop(page: Page): Promise<string[]> {
  const rows = await Promise.all(
    (await shown(page, /^#\w+$/).all()).map(async (ref) => ({
      ref: (await ref.innerText()).slice(1),
      top: (await ref.boundingBox())?.y ?? 0,
    })),
  );
  return rows.sort((a, b) => a.top - b.top).map(({ ref }) => ref);
}

async function pressByKeyboard(page: Page, name: string): Promise<void> {
  await control(page, name).waitFor();
  const focused = control(page, name).and(page.locator(':focus'));
  for (let tabs = 0; tabs < MOST_TABS && (await focused.count()) === 0; tabs++)
    await page.keyboard.press('Tab');
  expect(await focused.count(), `Tab reaches ${name}`).toBe(1);
  await page.keyboard.press('Enter');
}

test('acceptance 6: a subscriber who asks at 10:05 is listed before a non-subscriber who asked at 10:00', async () => {
  const server = await serverForTest();
  const earlier = await ask(server);
  await server.setClock(server.clock.now() + 5 * MINUTE_MS);
  const subscriber = await server.customer();
  const [{ storeProductId }] = (await subscriber.call('GET /plans', { query: {} })).items;
  await subscriber.call('POST /subscriptions/verify', { body: { storeProductId, receipt: 'local:first' } });
  const later = await subscriber.ask({ category: 'battery' });

  const page = await openApp(server, { as: await server.operator() });
  await see(page, earlier.ref);
  await expect.poll(() => refsFromTop(page)).toEqual([later.ref, earlier.ref]);
  expect(await shown(page, /^Priority$/).count()).toBe(1);
  await expectAccessible(page, 'console-queue');
});

test('in a rush of 40, one tap assigns each once, though the network is slowed, cut and loses replies', async () => {
  const server = await serverForTest();
  const operator = await server.operator();
  await Promise.all([1, 2, 3].map((km) => onDuty(server, `Sample Mechanic ${km}`, km)));
  const link = await patchyLink(server);
  const page = await openApp(link, { as: operator });
  await see(page, 'Nobody is waiting');
  await Promise.all(Array.from({ length: 40 }, () => ask(server)));
  const waiting = (count: number) => control(page, new RegExp(`^Waiting\\D*${count}$`), 'radio').waitFor();
  await waiting(40);
  expect(await page.getByRole('radiogroup', { name: 'Region' }).innerText()).toMatch(
    /^All regions\s+Pune\s+40/,
  );
  const queue = (await operator.call('GET /operator/queue', { query: { limit: 4 } })).items;
  const [slowed, unanswered, cutOff, last] = queue.map(({ ref }) => ref);
  await expectAccessible(page, 'console-rush');

  link.slow(150);
  await tap(page, `Assign best, #${slowed}`);
  await see(page, `#${slowed} goes to Sample Mechanic 1`);
  await waiting(39);
  link.slow(0);

  await loseNextReply(page, /assign-best$/);
  await tap(page, `Assign best, #${unanswered}`);
  await see(page, `#${unanswered} goes to Sample Mechanic 2`);
  await waiting(38);

  await loseNextReply(page, /assign-best$/, link.cut);
  await tap(page, `Assign best, #${cutOff}`);
  await see(page, 'Not confirmed yet');
  expect(await shown(page, /try again\.$/).count()).toBe(0);
  await expectAccessible(page, 'console-unconfirmed');
  link.restore();
  await waiting(37);
  await gone(page, 'Not confirmed yet');

  await tap(page, `Assign best, #${last}`);
  await waiting(36);
  for (const request of queue) {
    const { events } = await stored(server, request);
    expect(events.map(({ status }) => status)).toEqual(['requested', 'assigned']);
  }
});

test('at 17:55 the queue counts down and warns, and after 18:00 lists the expired for a call', async () => {
  const server = await serverForTest({ now: '2027-01-05T12:25:00Z' });
  const request = await (await server.customer({ name: 'Sample Rider' })).ask();
  const page = await openApp(server, { as: await server.operator() });
  await see(page, /^Closes in [45] min/);
  await see(page, 'Whatever is unassigned at 6:00 PM expires.');
  await tap(page, /^Alerts/, 'radio');
  await see(page, 'About to expire');
  await tap(page, `Assign best, #${request.ref}`);
  await see(page, 'No eligible mechanic is on duty');
  await expectAccessible(page, 'console-closing');

  await server.setClock('2027-01-05T12:30:01Z');
  await see(page, 'Nothing needs attention');
  await tap(page, /^Expired/, 'radio');
  await control(page, `Call Sample Rider, #${request.ref}`).waitFor();
  await see(page, /^Opens Wednesday 9:00 AM/);
  await expectAccessible(page, 'console-expired');
});

test('a job is reassigned, unassigned and cancelled, each with its reason and actor', async () => {
  const server = await serverForTest();
  const { request } = await server.job();
  const relief = await onDuty(server, 'Relief Mechanic', 2);
  const page = await openApp(server, { as: await server.operator(), path: 'active' });
  await see(page, request.ref);
  await expectAccessible(page, 'console-active');
  await tap(page, `Manage, #${request.ref}`);
  await see(page, 'Not acknowledged yet');
  await expectAccessible(page, 'console-job');

  await tap(page, 'Reassign');
  await tap(page, 'Assign Relief Mechanic');
  await tap(page, 'Mechanic not answering');
  await tap(page, 'Reassign to Relief Mechanic');
  await see(page, 'goes to Relief Mechanic');
  expect((await stored(server, request)).mechanicId).toBe(relief.id);

  await stepIn(page, 'Unassign', 'Scooter broke down');
  await see(page, 'Who can get there first');
  await expectAccessible(page, 'console-picker');
  await stepIn(page, 'Cancel request', 'Got it started');
  await gone(page, 'Step in');
  expect((await stored(server, request)).events.slice(2)).toMatchObject([
    { status: 'assigned', reason: 'Mechanic not answering', actorName: 'Test Operator' },
    { status: 'requested', reason: 'Scooter broke down', actorName: 'Test Operator' },
    { status: 'cancelled', reason: 'Got it started', actorName: 'Test Operator' },
  ]);
});

const confirmButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function stepIn(page: Page, step: string, reason: string): Promise<void> {
  await tap(page, step);
  await fill(page, 'Reason', reason);
  await confirmButton(page, step).click();
  await gone(page, 'Recorded with your name.');
}

test('a stuck job is advanced and closed with an outcome, and never without a reason', async () => {
  const server = await serverForTest();
  const { request } = await server.job();
  const page = await openApp(server, { as: await server.operator(), path: `dispatch/${request.id}` });
  for (const step of ['Mark en route', 'Mark arrived', 'Mark working']) await stepIn(page, step, 'By phone');

  await tap(page, 'Close job');
  await tap(page, 'Needs a tow', 'radio');
  await confirmButton(page, 'Close job').click();
  await page.locator('[aria-invalid=true]').waitFor();
  await expectAccessible(page, 'console-reason');
  expect((await stored(server, request)).status).toBe('in_progress');
  await tap(page, 'Confirmed by phone');
  await confirmButton(page, 'Close job').click();
  await gone(page, 'Step in');
  const { outcome, events } = await stored(server, request);
  expect([outcome, events.at(-1)?.reason]).toEqual(['needs_tow', 'Confirmed by phone']);
});

test('a wide screen has the map beside the list, and a mechanic is assigned by keyboard alone', async () => {
  const server = await serverForTest();
  const request = await ask(server);
  await ask(server, northOfPune(-2));
  const [near] = await Promise.all([
    onDuty(server, 'Near Mechanic', 1),
    onDuty(server, 'Far Mechanic', 4),
    server.mechanic({ name: 'Resting Mechanic' }),
    server.mechanic({ name: 'Car Mechanic', vehicleTypes: ['car'] }),
  ]);
  const page = await openApp(server, { as: await server.operator(), viewport: DESK_SCREEN });
  const marker = await control(page, /^Far Mechanic/).boundingBox();
  const row = await control(page, `Assign best, #${request.ref}`).boundingBox();
  expect(marker?.x).toBeGreaterThan((row?.x ?? NaN) + (row?.width ?? NaN));
  await expectAccessible(page, 'console-wide');

  await pressByKeyboard(page, `Choose mechanic, #${request.ref}`);
  for (const text of ['Off duty', 'Other vehicle type', /^There in about/]) await see(page, text);
  await expectAccessible(page, 'console-wide-picker');
  await pressByKeyboard(page, 'Assign Near Mechanic');
  await see(page, `#${request.ref} goes to Near Mechanic`);
  await control(page, /^Waiting\D*1$/, 'radio').waitFor();
  expect((await stored(server, request)).mechanicId).toBe(near.id);
});
