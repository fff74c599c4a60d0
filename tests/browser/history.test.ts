import { expect, test } from 'vitest';
import { PUNE, serverForFile } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, shown, tap } from './support';

const server = await serverForFile();
const operator = await server.operator();

/** A customer with a towed bike, a repaired bike, and 24 cancelled requests for a car before them. */
async function regular() {
  const customer = await server.customer({ name: 'Sample Rider' });
  const mechanic = await server.mechanic();
  const car = await customer.call('POST /vehicles', {
    body: { type: 'car', make: 'Maruti', model: 'Swift', year: 2018, regNo: 'MH14XY9876' },
  });
  for (let count = 1; count <= 24; count++) {
    const params = await customer.ask({
      vehicleId: car.id,
      category: 'battery',
      address: `Lane ${count}, Kothrud`,
    });
    await customer.call('POST /requests/:id/status', { params, body: { status: 'cancelled' } });
  }
  async function finish(category: 'engine' | 'flat_tyre', outcome: 'needs_tow' | 'fixed') {
    const params = await server.assign(
      await customer.ask({ category, landmark: 'Opposite the petrol pump' }),
      mechanic,
    );
    for (const status of ['en_route', 'arrived', 'completed'] as const) {
      await server.setClock(server.clock.now() + 6 * 60_000);
      await mechanic.call('POST /requests/:id/status', {
        params,
        body: { status, outcome: status === 'completed' ? outcome : null },
      });
    }
    return params;
  }
  await finish('engine', 'needs_tow');
  const repaired = await finish('flat_tyre', 'fixed');
  await customer.call('POST /notifications/read-all');
  return { customer, mechanic, repaired };
}

const { customer, mechanic, repaired } = await regular();

test('History filters, searches and pages, and a row opens a detail that can be rated and shared', async () => {
  const page = await openApp(server, {
    as: customer,
    path: 'history',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await control(page, /^All\s*26$/, 'radio').waitFor();
  await see(page, 'Needs a tow');
  await expectAccessible(page, 'history');

  await page.mouse.move(180, 500);
  await expect
    .poll(() => page.mouse.wheel(0, 1500).then(() => shown(page, 'Lane 1, Kothrud').count()))
    .toBe(1);
  await page.mouse.wheel(0, -9000);

  await tap(page, 'MH12AB1234', 'radio');
  await control(page, /^All\s*2$/, 'radio').waitFor();
  await tap(page, /^Cancelled/, 'radio');
  await see(page, 'Nothing matches');
  await tap(page, 'Clear filters');
  await fill(page, 'Search requests', 'lane 17');
  await control(page, /^All\s*1$/, 'radio').waitFor();
  await fill(page, 'Search requests', repaired.ref.toLowerCase());
  await gone(page, 'Lane 17');
  await tap(page, /Rate this job/);

  await see(page, 'Mechanic arrived in 12 min');
  await expectAccessible(page, 'request-detail');
  await tap(page, '5 out of 5 stars', 'radio');
  await tap(page, 'Send rating');
  await see(page, 'Thank you for your rating');
  await control(page, /^Request a call about this/).scrollIntoViewIfNeeded();
  await expectAccessible(page, 'request-detail-end');
  await tap(page, 'Share summary');
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toContain(`#${repaired.ref}`);
  await tap(page, 'Back');
  await control(page, '5 out of 5 stars', 'img').waitFor();
});

test('a mechanic sees finished jobs without the customer’s contact, and an operator searches by phone', async () => {
  const jobs = await openApp(server, { as: mechanic, path: 'finished-jobs' });
  await see(jobs, 'Needs a tow');
  await expectAccessible(jobs, 'finished-jobs');
  await tap(jobs, /Needs a tow/);
  await see(jobs, 'Timeline');
  expect(await jobs.content()).not.toContain('Sample Rider');

  const search = await openApp(server, { as: operator, path: 'search' });
  await fill(search, 'Search requests', '81234 00000');
  await see(search, 'Enter a whole phone number');
  await fill(search, 'Search requests', `0${customer.phone.slice(3)}`);
  await see(search, 'Sample Rider');
  await expectAccessible(search, 'search');
});

test('acceptance 10: a call request shows as pending in the Calls tab, and a second is refused', async () => {
  const page = await openApp(server, { as: customer });
  await tap(page, /^Request Call/);
  expect(await control(page, 'Registered number', 'textbox').isEditable()).toBe(false);
  await tap(page, 'Request Call');
  await see(page, 'Please fill this in.');
  await tap(page, 'Vehicle advice');
  await fill(page, 'Note (optional)', 'The brakes squeal since the repair');
  await expectAccessible(page, 'request-call');
  await tap(page, new RegExp(repaired.ref), 'checkbox');

  // The first reply is lost on its way back.
  await page.route('**/calls', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Request Call');
  await see(page, 'Check your connection');
  await tap(page, 'Request Call');
  await control(page, /Vehicle advice.*Pending/).waitFor();
  expect(await control(page, 'Calls', 'tab').getAttribute('aria-selected')).toBe('true');
  await see(page, 'Expect our call today');
  await expectAccessible(page, 'calls');

  await tap(page, /Home/, 'tab');
  await tap(page, /^Request Call/);
  await fill(page, 'Topic', 'Another matter');
  await tap(page, 'Request Call');
  await see(page, 'You already have a pending call request');
  expect((await customer.call('GET /calls')).items).toMatchObject([
    { status: 'pending', requestId: repaired.id },
  ]);

  await tap(page, 'View');
  await see(page, 'Timeline');
  await expectAccessible(page, 'call-detail');
  await tap(page, 'Withdraw request');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw request' }).click();
  await see(page, 'Withdrawn');
});

test('a call reaches the queue live, and its result reaches the customer', async () => {
  const caller = await server.customer({ name: 'Sample Caller' });
  const desk = await openApp(server, { as: operator, path: 'calls' });
  await see(desk, 'Nobody is waiting for a call');
  const page = await openApp(server, { as: caller, path: 'inbox' });
  await see(page, 'No notifications yet');
  const { ref } = await caller.ask();
  const call = await caller.call('POST /calls', { body: { topic: 'How long will it take?' } });
  await see(desk, `Open request #${ref}`);
  await operator.call('POST /operator/calls/:id/claim', { params: call });
  await see(desk, 'You have this call');
  await expectAccessible(desk, 'call-queue');

  await tap(desk, 'Record result');
  await tap(desk, /^Missed/, 'radio');
  await fill(desk, 'Private note (optional)', 'Rang twice');
  await expectAccessible(desk, 'call-result');
  await tap(desk, 'Save');
  await page
    .getByRole('alert')
    .getByRole('button', { name: /We could not reach you/ })
    .click();
  await see(page, 'Taken up by support');
  await tap(desk, 'Handled', 'tab');
  await see(desk, 'Rang twice');
});

test('acceptance 12: offline, History shows its cached copy and Get Help cannot be submitted', async () => {
  const page = await openApp(server, { as: customer, path: 'history', at: PUNE });
  await see(page, 'Needs a tow');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('needs_tow');

  // A cold start: only the app's own files can still be fetched.
  await page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.reload();
  await see(page, 'Needs a tow');
  await page.context().setOffline(true);
  await see(page, 'You are offline');
  await see(page, /^Last updated 10:\d\d AM$/);
  await expectAccessible(page, 'history-offline');

  await tap(page, /Home/, 'tab');
  await tap(page, /^Get Help/);
  await tap(page, /MH12AB1234/, 'radio');
  await tap(page, /^Flat tyre/, 'radio');
  await tap(page, 'Continue');
  await see(page, 'You are offline');
  expect(await control(page, 'Submit request').isDisabled()).toBe(true);

  await page.unrouteAll();
  await page.context().setOffline(false);
  await gone(page, 'You are offline');
});

test('offline, a sheet shows the banner, holds what was typed, and saves once back online', async () => {
  const page = await openApp(server, { as: await server.customer(), path: 'settings' });
  await tap(page, /Change name/);
  await fill(page, /name/i, 'Renamed Rider');
  await page.context().setOffline(true);
  await page.getByRole('dialog').getByText('You are offline').waitFor();
  expect(await control(page, 'Save').isDisabled()).toBe(true);
  await expectAccessible(page, 'sheet-offline');

  await page.context().setOffline(false);
  await tap(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await see(page, 'Renamed Rider');
});
