import { expect, test } from 'vitest';
import { PUNE, serverForFile } from '../support';
import { control, expectAccessible, fill, gone, openApp, screenshot, see, shown, tap } from './support';
import { describeFlatTyre, moveTo } from './support/dispatch-steps';

const server = await serverForFile();
const NORTH = { lat: PUNE.lat + 0.02, lng: PUNE.lng };

test('acceptance 3: a flat tyre is submitted in five taps with no typing, and reaches the operator’s queue', async () => {
  const customer = await server.customer();
  const desk = await openApp(server, { as: await server.operator() });
  const page = await openApp(server, { as: customer, at: PUNE });
  await page.evaluate(`window.inputs = []; for (const type of ['pointerdown', 'keydown', 'input'])
    addEventListener(type, () => inputs.push(type), true)`);

  await describeFlatTyre(page);
  await tap(page, 'Submit request');
  await see(page, 'You are next in the queue.');
  expect(await page.evaluate('inputs')).toEqual(Array(5).fill('pointerdown'));

  const [request] = (await customer.call('GET /requests', { query: {} })).items;
  expect(request).toMatchObject({ status: 'requested', category: 'flat_tyre', ...PUNE });
  await expectAccessible(page, 'tracking-waiting');
  await see(desk, request.ref);

  await tap(page, 'Cancel request');
  await tap(page, 'Yes, cancel it');
  await see(page, 'This request was cancelled');
  await tap(page, 'Request again');
  await see(page, 'Honda Activa · Flat tyre');
  await tap(page, 'Submit request');
  await see(page, 'Finding a mechanic');
  const [again] = (await customer.call('GET /requests', { query: {} })).items;
  expect(again.id).not.toBe(request.id);
  await customer.call('POST /requests/:id/status', { params: again, body: { status: 'cancelled' } });
});

test('acceptance 7: en route, arrived and completed give three notifications and show in the timeline', async () => {
  const [customer, mechanic] = await Promise.all([
    server.customer({ name: 'Sample Rider' }),
    server.mechanic(),
  ]);
  const request = await customer.ask({ landmark: 'Opposite the petrol pump' });
  const [rider, worker, desk] = await Promise.all([
    openApp(server, { as: customer, path: `tracking/${request.id}` }),
    openApp(server, { as: mechanic, at: NORTH }),
    openApp(server, { as: await server.operator() }),
  ]);
  await see(worker, 'No jobs right now');
  await tap(worker, /^On duty/, 'switch');
  await see(worker, 'Dispatch sees your position until 6:00 PM.');
  await expectAccessible(worker, 'jobs-empty');
  await tap(desk, `Assign best, #${request.ref}`);
  await see(rider, 'A mechanic is assigned');
  await see(rider, 'Verified');
  const inbox = async () => (await customer.call('GET /notifications', { query: {} })).items;
  const before = await inbox();

  await tap(worker, /Flat tyre.*MH12AB1234/);
  for (const page of [rider, worker]) await see(page, new RegExp(`^${request.ref}$`));
  await tap(worker, 'Mark en route');
  await see(rider, 'ETA 6 min');
  await see(rider, 'Rough estimate');
  await moveTo(worker, { ...PUNE, lat: PUNE.lat + 0.01 });
  await see(rider, 'ETA 3 min');
  await see(rider, /1\.1 km away/);
  await control(rider, 'Test Mechanic', 'img').waitFor();
  await Promise.all([expectAccessible(rider, 'tracking-en-route'), expectAccessible(worker, 'job')]);

  await tap(worker, 'Mark arrived');
  await see(rider, 'The mechanic has arrived');
  await tap(worker, 'Mark completed');
  await expectAccessible(worker, 'job-outcome');
  await tap(worker, 'Close job');
  await see(rider, 'Your vehicle is fixed.');

  expect((await inbox()).length - before.length).toBe(3);
  const steps = await rider.getByRole('listitem').filter({ visible: true }).allInnerTexts();
  expect(steps.map((step) => /[A-Z][a-z ]+/.exec(step)?.[0])).toEqual([
    'Requested',
    'Assigned',
    'En route',
    'Arrived',
    'Completed',
  ]);
  await expectAccessible(rider, 'tracking-completed');
  await tap(rider, '4 out of 5 stars', 'radio');
  await tap(rider, 'Send rating');
  await see(rider, '★ 4.0 (1 rated)');

  for (const [page, { phone }] of [
    [rider, mechanic],
    [worker, customer],
  ] as const)
    await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain(phone);
});

test('acceptance 8: once the mechanic has arrived, Tracking has no Cancel button', async () => {
  const { customer, mechanic, request } = await server.job('en_route');
  const [rider, worker] = await Promise.all([
    openApp(server, { as: customer, path: `tracking/${request.id}` }),
    openApp(server, { as: mechanic }),
  ]);
  await control(rider, 'Cancel request').waitFor();
  await see(rider, 'Waiting for the mechanic’s position');
  await see(worker, 'Nobody can see where you are.');
  await tap(worker, 'Mark arrived');
  await see(rider, 'The mechanic has arrived');
  expect(await control(rider, /Cancel|Correct the pin/).count()).toBe(0);

  await rider.reload();
  await see(rider, 'The mechanic has arrived');
  expect(await control(rider, /Cancel/).count()).toBe(0);

  await tap(worker, 'Mark completed');
  await tap(worker, /Needs a tow/, 'radio');
  await tap(worker, 'Close job');
  await see(rider, 'must be towed to a workshop');
  await see(rider, 'Call 1033');
  expect(await shown(rider, /is fixed|Completed/).count()).toBe(0);
  await screenshot(rider, 'tracking-needs-tow');
});

test('a first vehicle is added in place, and a description that is too short is explained', async () => {
  const page = await openApp(server, {
    as: await server.signIn('+918200000001'),
    at: PUNE,
    path: 'get-help',
  });
  for (const [label, text] of Object.entries({
    Make: 'Bajaj',
    Model: 'Pulsar',
    Year: '2019',
    'Registration number': 'mh 12 zz 1',
  }))
    await fill(page, label, text);
  await tap(page, /^Save/);
  await tap(page, 'Continue');
  await see(page, 'Choose what is wrong.');
  await tap(page, /Engine/, 'radio');
  await expectAccessible(page, 'get-help-problem');
  await fill(page, 'Description', 'Smoke');
  await tap(page, 'Continue');
  await see(page, /at least 10/);
  await tap(page, 'Overheating');
  expect(await control(page, 'Description', 'textbox').inputValue()).toBe('Smoke\nOverheating');
  await tap(page, 'Continue');
  await see(page, 'Bajaj Pulsar · Engine');
  await expectAccessible(page, 'get-help-place');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await expectAccessible(page, 'get-help-vehicle');
});

test('a corrected pin reaches the mechanic, and family follow a link until it is revoked', async () => {
  const { customer, mechanic, request } = await server.job();
  const [rider, worker] = await Promise.all([
    openApp(server, {
      as: customer,
      path: `tracking/${request.id}`,
      permissions: ['clipboard-read', 'clipboard-write'],
    }),
    openApp(server, { as: mechanic, path: `jobs/${request.id}`, at: NORTH }),
  ]);
  await tap(rider, /^Correct the pin/);
  await control(rider, 'Where the vehicle is').press('ArrowUp');
  await fill(rider, 'Landmark (optional)', 'Under the flyover');
  await expectAccessible(rider, 'tracking-pin');
  await tap(rider, 'Save location');
  await see(rider, 'The mechanic has been told.');
  await see(worker, 'Under the flyover');
  expect((await mechanic.call('GET /requests/:id', { params: request })).lat).toBeGreaterThan(PUNE.lat);

  await tap(rider, /^Share with family/);
  await see(rider, 'Copied');
  const [link] = /http\S+/.exec(await rider.evaluate<string>('navigator.clipboard.readText()'))!;
  const family = await openApp(server, { prepare: (page) => page.clock.install() });
  await family.goto(link);
  await see(family, 'A mechanic is assigned');
  await tap(worker, 'Mark en route');
  await see(rider, /^ETA/);
  await family.clock.fastForward(10_000);
  await see(family, /^ETA/);
  await expectAccessible(family, 'family');

  await tap(rider, /^Stop sharing/);
  await gone(rider, 'Stop sharing');
  await family.clock.fastForward(10_000);
  await see(family, 'This link has ended');
});
