import { MINUTE_MS } from '@shared/rules/india-time';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { PUNE, serverForTest, type Person, type TestServer } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, shown, tap } from './support';
import { loseNextReply, patchyLink } from './support/patchy-link';

const DESK_SCREEN = { width: 1280, height: 800 };
const MOST_TABS = 40;

const northOfPune = (km: number) => ({ lat: PUNE.lat + km / 111, lng: PUNE.lng });

const ask = async (server: TestServer, place = PUNE) => (await server.customer()).ask(place);

const stored = async (server: TestServer, request: { id: string }) =>
  (await server.operator()).call('GET /requests/:id', { params: request });

async function report(server: TestServer, mechanic: Person, km: number) {
  const socket = await mechanic.socket();
  const at = new Date(server.clock.now()).toISOString();
  socket.send({ type: 'position', ...northOfPune(km), accuracyM: 8, at });
  await socket.roundTrip();
  socket.close();
}

async function onDuty(server: TestServer, name: string, km: number) {
  const mechanic = await server.mechanic({ name });
  await mechanic.call('POST /duty', { body: { onDuty: true } });
  await report(server, mechanic, km);
  return mechanic;
}

const refsFromTop = async (page: Page): Promise<string[]> =>
  (await shown(page, /^#\w+$/).allInnerTexts()).map((ref) => ref.slice(1));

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
  await tap(page, 'Region: All regions');
  await see(page, '40 waiting');
  expect(await page.getByRole('radiogroup', { name: 'Region' }).innerText()).toMatch(/^All regions\W+Pune/);
  await tap(page, /^Pune/, 'radio');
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
  await tap(page, 'Phone-in request');
  await see(page, 'No request can be opened until then.');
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

  for (const wayOut of ['Keep this mechanic', 'Back']) {
    await tap(page, 'Reassign');
    await see(page, 'Who can get there first');
    await tap(page, wayOut);
    await gone(page, 'Who can get there first');
  }
  await tap(page, 'Reassign');
  await tap(page, 'Assign Relief Mechanic');
  await tap(page, 'Mechanic not answering', 'radio');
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
  await tap(page, 'Confirmed by phone', 'radio');
  await confirmButton(page, 'Close job').click();
  await gone(page, 'Step in');
  const { outcome, events } = await stored(server, request);
  expect([outcome, events.at(-1)?.reason]).toEqual(['needs_tow', 'Confirmed by phone']);
});

test('a silent mechanic’s ETA is dated, and a step taken for them whose reply is lost is never called a failure', async () => {
  const server = await serverForTest();
  const { request, mechanic } = await server.job('en_route');
  await report(server, mechanic, 2);
  await server.setClock(server.clock.now() + 8 * MINUTE_MS);
  const link = await patchyLink(server);
  const page = await openApp(link, { as: await server.operator(), path: `dispatch/${request.id}` });
  await see(page, 'Last expected at');
  await see(page, 'Position is 8 min old');
  await loseNextReply(page, /status$/);
  await stepIn(page, 'Mark arrived', 'By phone');

  await tap(page, 'Mark working');
  await fill(page, 'Reason', 'By phone');
  await page.route(/status$/, async (route) => {
    link.cut();
    await route.fetch({ url: route.request().url().replace(link.url, server.url) });
    await route.abort();
  });
  await confirmButton(page, 'Mark working').click();
  await see(page, 'Not confirmed yet');
  expect(await page.getByRole('dialog').getByRole('alert').count()).toBe(0);
  link.restore();
  await gone(page, 'Recorded with your name.');
  expect((await stored(server, request)).status).toBe('in_progress');
});

test('the second tap of a double tap misses the row that has moved under it', async () => {
  const server = await serverForTest();
  await onDuty(server, 'Sample Mechanic', 1);
  const [first, second] = [await ask(server), await ask(server)];
  const page = await openApp(server, { as: await server.operator() });
  const button = control(page, `Assign best, #${first.ref}`);
  await button.hover();
  const { x = 0, y = 0 } = (await button.boundingBox()) ?? {};
  // The page itself looks, in the frame in which the row leaves, so that no delay of the test's can matter.
  const underFinger = page.evaluate(`new Promise((done) => {
    const isListed = () => document.querySelector('[aria-label$="#${first.ref}"]');
    const buttonAt = () => document.elementFromPoint(${x + 20}, ${y + 20}).closest('button')?.ariaLabel;
    new MutationObserver(() => isListed() || done(buttonAt())).observe(document, { childList: true, subtree: true });
  })`);
  await button.click();
  expect(await underFinger).toBeUndefined();

  expect(await control(page, `Assign best, #${second.ref}`).boundingBox()).toMatchObject({ x, y });
  await tap(page, `Assign best, #${second.ref}`);
  await see(page, 'Nobody is waiting');
});

test('on a wide screen the map is beside the list, and the queue is worked by keyboard alone', async () => {
  const server = await serverForTest();
  const [first, second, third] = [await ask(server), await ask(server), await ask(server, northOfPune(-2))];
  const [near] = await Promise.all([
    onDuty(server, 'Near Mechanic', 1),
    onDuty(server, 'Far Mechanic', 4),
    server.mechanic({ name: 'Resting Mechanic' }),
    server.mechanic({ name: 'Car Mechanic', vehicleTypes: ['car'] }),
  ]);
  const page = await openApp(server, { as: await server.operator(), viewport: DESK_SCREEN });
  const focused = page.locator(':focus-visible');
  const expectFocus = (text: string) =>
    expect.poll(() => focused.allTextContents()).toEqual([expect.stringContaining(text)]);
  async function press(name: string | RegExp, role?: 'radio' | 'tab'): Promise<void> {
    await control(page, name, role).waitFor();
    const reached = control(page, name, role).and(focused);
    for (let tabs = 0; tabs < MOST_TABS && (await reached.count()) === 0; tabs++)
      await page.keyboard.press('Tab');
    expect(await reached.count(), `Tab reaches ${name}`).toBe(1);
    await page.keyboard.press('Enter');
  }
  const marker = await control(page, /^Far Mechanic/).boundingBox();
  const row = await control(page, `Assign best, #${first.ref}`).boundingBox();
  expect(marker?.x).toBeGreaterThan((row?.x ?? NaN) + (row?.width ?? NaN));
  await expectAccessible(page, 'console-wide');

  await press('Queue', 'tab');
  await press('Region: All regions');
  await press(/^Pune/, 'radio');
  await expectFocus('Pune');

  await press(`Choose mechanic, #${first.ref}`);
  for (const text of ['Off duty', 'Other vehicle type', /^There in about/]) await see(page, text);
  await expectAccessible(page, 'console-wide-picker');
  await press('Cancel request');
  await see(page, 'Recorded with your name.');
  await page.keyboard.press('Escape');
  await expectFocus('Cancel request');
  await press('Assign Near Mechanic');
  await gone(page, /^There in about/);
  await expectFocus(second.ref);
  expect((await stored(server, first)).mechanicId).toBe(near.id);

  await press(`Assign best, #${second.ref}`);
  await expectFocus(third.ref);
  await press(`Assign best, #${third.ref}`);
  await see(page, 'Nobody is waiting');
  await expect
    .poll(() =>
      control(page, /^Waiting/, 'radio')
        .and(focused)
        .count(),
    )
    .toBe(1);
});
