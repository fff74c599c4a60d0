import { MINUTE_MS } from '@shared/rules/india-time';
import { expect, test } from 'vitest';
import { newPhone, PUNE, serverForTest } from '../support';
import { polygon, squareAround } from '../support/boundaries';
import { control, expectAccessible, fill, gone, openApp, PHONE_SCREEN, see, shown, tap } from './support';
import { loseNextReply } from './support/patchy-link';

test('the operator adds, finds, verifies, edits and removes a mechanic', async () => {
  const server = await serverForTest();
  const operator = await server.operator();
  await server.mechanic({ name: 'Sample Colleague' });
  const added = async () =>
    (await operator.call('GET /operator/mechanics', { query: { search: 'Newcomer' } })).items;
  const page = await openApp(server, { as: operator, path: 'team' });

  await tap(page, 'Add mechanic');
  await fill(page, 'Name', 'Sample Newcomer');
  await fill(page, 'Phone number', '98220 12345');
  await tap(page, 'Choose a region');
  await fill(page, 'Search regions', 'pun');
  await tap(page, 'Pune', 'radio');
  await expectAccessible(page, 'mechanic-add');
  await tap(page, 'Add mechanic');
  await control(page, /Sample Newcomer/).waitFor();
  expect(await added()).toMatchObject([{ phone: '+919822012345', verified: false }]);
  await expectAccessible(page, 'team');

  await page.getByLabel('Search by name or phone').fill('newc');
  await gone(page, 'Sample Colleague');
  await tap(page, 'Verified', 'switch');
  await page.getByRole('switch', { checked: true }).waitFor();
  expect(await added()).toMatchObject([{ verified: true }]);

  await tap(page, /Sample Newcomer/);
  await tap(page, 'Car', 'checkbox');
  await fill(page, 'Name', 'Sample Newcomer Patil');
  expect(await control(page, 'Phone number', 'textbox').isEditable()).toBe(false);
  await expectAccessible(page, 'mechanic-edit');
  await tap(page, 'Save');
  await expect
    .poll(added)
    .toMatchObject([{ name: 'Sample Newcomer Patil', vehicleTypes: ['bike'], verified: true }]);

  await tap(page, /Sample Newcomer/);
  await tap(page, 'Remove from team');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove from team' }).click();
  await see(page, 'No mechanic matches');
  expect(await added()).toEqual([]);
});

test('of many regions only a few are listed, and any is found by name', async () => {
  const server = await serverForTest();
  const operator = await server.operator();
  for (let town = 10; town < 35; town++) {
    const outline = polygon(squareAround({ lat: 16 + town / 7, lng: 76 }));
    await operator.call('POST /operator/regions', {
      body: { name: `Town ${town}`, polygon: outline, active: true },
    });
  }
  const page = await openApp(server, { as: operator, path: 'team' });
  await tap(page, 'Region: All regions');
  await see(page, 'There are more');
  expect(await page.getByRole('dialog').getByRole('radio').count()).toBe(12);
  await fill(page, 'Search regions', 'town 34');
  await tap(page, 'Town 34', 'radio');
  await control(page, 'Region: Town 34').waitFor();

  await tap(page, 'Regions');
  await control(page, 'Show more').waitFor();
  expect(await control(page, 'Edit Pune').count()).toBe(0);
  await fill(page, 'Search regions', 'pune');
  await control(page, 'Edit Pune').waitFor();
});

test('a plan assigns only what the operator confirms, and names the row that was refused', async () => {
  const server = await serverForTest();
  const operator = await server.operator();
  const ask = async () => {
    const [customer, mechanic] = await Promise.all([server.customer(), server.mechanic()]);
    await mechanic.call('POST /duty', { body: { onDuty: true } });
    return { ...(await customer.ask()), customer };
  };
  const [kept, skipped, cancelled] = [await ask(), await ask(), await ask()];
  const refsOn = async (route: 'GET /operator/queue' | 'GET /operator/active') =>
    (await operator.call(route, { query: {} })).items.map(({ ref }) => ref);
  const page = await openApp(server, { as: operator });

  await tap(page, 'Plan the queue');
  await tap(page, new RegExp(skipped.ref), 'checkbox');
  await expectAccessible(page, 'plan');
  expect(await refsOn('GET /operator/active')).toEqual([]);
  await cancelled.customer.call('POST /requests/:id/status', {
    params: { id: cancelled.id },
    body: { status: 'cancelled' },
  });
  await tap(page, 'Assign 2');
  await see(page, '1 assigned. These were not:');
  await see(page, cancelled.ref);
  await expectAccessible(page, 'plan-refused');
  expect(await refsOn('GET /operator/active')).toEqual([kept.ref]);
  expect(await refsOn('GET /operator/queue')).toEqual([skipped.ref]);
});

test('Figures follows the day from empty to its first finished job', async () => {
  const server = await serverForTest();
  const page = await openApp(server, { as: await server.operator(), path: 'figures' });
  await see(page, 'No requests yet today');

  const [customer, mechanic] = await Promise.all([server.customer(), server.mechanic()]);
  const request = await customer.ask();
  await server.setClock(Date.parse(request.createdAt) + 3.2 * MINUTE_MS);
  await server.assign(request, mechanic);
  await server.setClock(Date.parse(request.createdAt) + 9.2 * MINUTE_MS);
  for (const status of ['en_route', 'arrived', 'in_progress', 'completed'] as const)
    await mechanic.call('POST /requests/:id/status', { params: request, body: { status } });

  await see(page, '0 still open');
  await see(page, '9 in 10 within 3 min');
  await see(page, '9 in 10 within 9 min');
  await control(page, /: 1,/, 'img').waitFor();
  await expectAccessible(page, 'figures');
});

test('a phone-in request keeps every edit, through a change of caller and lost replies', async () => {
  const server = await serverForTest();
  const caller = await server.signIn(newPhone(), 'Sample Caller');
  const misheard = await server.customer();
  const page = await openApp(server, { as: await server.operator(), path: 'phone-in' });
  await fill(page, 'Caller’s number', newPhone());
  await tap(page, 'Find customer');
  await page.getByRole('alert').first().waitFor();
  await expectAccessible(page, 'phone-in-unknown');

  await fill(page, 'Caller’s number', misheard.phone);
  await tap(page, 'Find customer');
  await fill(page, 'What the caller says', 'The front tyre burst');
  await tap(page, 'Change caller');
  await fill(page, 'Caller’s number', caller.phone.slice(3));
  await tap(page, 'Find customer');
  await fill(page, 'Make', 'Bajaj');
  await fill(page, 'Model', 'Pulsar');
  await fill(page, 'Year', '2020');
  await fill(page, 'Registration number', 'mh 12 cd 4321');
  await tap(page, 'Save vehicle');
  await control(page, /Bajaj Pulsar/, 'radio').waitFor();
  await tap(page, 'Flat tyre', 'radio');
  await expectAccessible(page, 'phone-in-form');
  await fill(page, 'Search a place or paste coordinates', `${PUNE.lat}, ${PUNE.lng}`);
  await tap(page, /^Go to these coordinates/);
  await see(page, 'Covered: Pune');
  await fill(page, 'Landmark (optional)', 'By the bus stop');
  await expectAccessible(page, 'phone-in-place');

  await loseNextReply(page, /operator\/requests$/);
  await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'Open request')]);
  await fill(page, 'What the caller says', 'The front tyre burst on a nail');
  await tap(page, 'Open request');
  await see(page, 'is open for this caller already');
  await expectAccessible(page, 'phone-in-clash');

  await loseNextReply(page, /operator\/requests$/);
  await tap(page, 'Cancel it and open this one');
  await see(page, 'Not confirmed yet');
  await fill(page, 'Landmark (optional)', 'Behind the bus stop');
  await tap(page, 'Open request');
  await see(page, 'No eligible mechanic');
  expect((await caller.call('GET /requests', { query: {} })).items).toMatchObject([
    {
      status: 'requested',
      description: 'The front tyre burst on a nail',
      landmark: 'Behind the bus stop',
      ...PUNE,
    },
    { status: 'cancelled', description: 'The front tyre burst', category: 'flat_tyre' },
  ]);
  expect((await misheard.call('GET /requests', { query: {} })).items).toEqual([]);

  await tap(page, 'Correct the pin');
  await fill(page, 'Landmark (optional)', 'At the petrol pump');
  await tap(page, 'Save location');
  await see(page, /^At the petrol pump/);
});

test('a mechanic sees an ETA on opening a job, before and after setting off', async () => {
  const server = await serverForTest();
  const { mechanic, request } = await server.job();
  const at = { ...PUNE, lat: PUNE.lat + 0.035 };
  const page = await openApp(server, { as: mechanic, path: `jobs/${request.id}`, at });
  const eta = shown(page, 'ETA 10 min');
  expect((await eta.boundingBox())?.y).toBeLessThan(PHONE_SCREEN.height / 3);
  await tap(page, 'Mark en route');
  await see(page, 'The customer sees your position');
  await eta.waitFor();
  await expectAccessible(page, 'job-eta');
  await tap(page, 'Mark arrived');
  await eta.waitFor({ state: 'detached' });
});

test('the console asks before a customer’s number becomes a mechanic’s', async () => {
  const server = await serverForTest();
  const operator = await server.operator();
  const customer = await server.customer({ name: 'Sample Subscriber' });
  const page = await openApp(server, { as: operator, path: 'mechanic-form' });
  await fill(page, 'Name', 'Sample Garage');
  await fill(page, 'Phone number', customer.phone);
  await tap(page, 'Choose a region');
  await tap(page, 'Pune', 'radio');
  await tap(page, 'Add mechanic');
  await see(page, 'This number is the customer Sample Subscriber');
  await expectAccessible(page, 'mechanic-is-customer');
  await tap(page, 'Cancel');
  expect(await customer.call('GET /me')).toMatchObject({ role: 'customer', name: 'Sample Subscriber' });

  await tap(page, 'Add mechanic');
  await tap(page, 'Make them a mechanic');
  await expect
    .poll(() => customer.call('GET /me'))
    .toMatchObject({ role: 'mechanic', name: 'Sample Garage' });
});
