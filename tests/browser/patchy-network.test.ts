import { MINUTE_MS } from '@shared/rules/india-time';
import { expect, test } from 'vitest';
import { PUNE, serverForFile, serverForTest, type Person } from '../support';
import { control, expectAccessible, fill, gone, openApp, see, shown, tap } from './support';
import { describeFlatTyre, moveTo } from './support/dispatch-steps';
import { loseNextReply, patchyLink } from './support/patchy-link';

const server = await serverForFile();
const NORTH = { lat: PUNE.lat + 0.02, lng: PUNE.lng };

const requestsOf = async (person: Person) => (await person.call('GET /requests', { query: {} })).items;

test('a rider on patchy 3G keeps the draft, loses the reply, and ends with one request that can be tracked', async () => {
  const [customer, mechanic] = await Promise.all([server.customer(), server.mechanic()]);
  const link = await patchyLink(server);
  const page = await openApp(link, { as: customer, at: PUNE });
  await describeFlatTyre(page);
  await fill(page, 'Landmark (optional)', 'Near the toll plaza');

  await page.reload();
  await see(page, 'Covered: Pune');
  expect(await control(page, 'Landmark (optional)', 'textbox').inputValue()).toBe('Near the toll plaza');

  link.cut();
  await see(page, 'You are offline');
  await see(page, 'Call 1033');
  expect(await control(page, 'Submit request').isDisabled()).toBe(true);
  link.slow(150);
  link.restore();

  await loseNextReply(page, /\/requests$/, link.cut);
  await tap(page, 'Submit request');
  await see(page, 'Not confirmed yet');
  expect(await page.getByRole('alert').count()).toBe(0);
  await expectAccessible(page, 'get-help-unconfirmed');
  await fill(page, 'Landmark (optional)', 'Past the toll plaza');
  link.restore();
  await see(page, 'Finding a mechanic');
  await see(page, 'Past the toll plaza');
  const [request, ...others] = await requestsOf(customer);
  expect([request.landmark, others]).toEqual(['Past the toll plaza', []]);

  link.cut();
  await see(page, /^Last updated 10:\d\d AM/);
  await see(page, 'Call 112');
  await expectAccessible(page, 'tracking-offline');
  await server.assign(request, mechanic);
  await mechanic.call('POST /requests/:id/status', { params: request, body: { status: 'en_route' } });
  link.restore();
  await see(page, 'The mechanic is on the way');
  await gone(page, 'You are offline');
});

test('a submit saved just before 18:00, with its reply lost, comes back after closing as the same request', async () => {
  const evening = await serverForTest({ now: '2027-01-05T12:20:00Z' });
  const [customer, mechanic] = await Promise.all([evening.customer(), evening.mechanic()]);
  const page = await openApp(evening, { as: customer, at: PUNE });
  await describeFlatTyre(page);
  await see(page, /expires/);
  // With the list unreachable, only the repeated submit can tell the app of its request.
  await page.route(/\/requests\?/, (route) => route.fulfill({ status: 503 }));
  await loseNextReply(page, /\/requests$/, async () => {
    await evening.assign((await requestsOf(customer))[0], mechanic);
    await evening.setClock('2027-01-05T12:30:13Z');
  });
  await tap(page, 'Submit request');
  await see(page, 'A mechanic is assigned');
  expect(await requestsOf(customer)).toHaveLength(1);
});

test('a request that nobody takes warns of closing time, expires, and offers other help', async () => {
  const evening = await serverForTest({ now: '2027-01-05T12:15:00Z' });
  await (await evening.customer()).ask();
  const customer = await evening.customer();
  const page = await openApp(evening, { as: customer, path: `tracking/${(await customer.ask()).id}` });
  await see(page, 'You are number 2 in the queue.');
  await see(page, 'If no mechanic is assigned by 6:00 PM, this request expires.');
  await evening.setClock('2027-01-05T12:30:00Z');
  await see(page, 'No mechanic was free in time');
  await page.reload();
  for (const text of [
    'Opens Wednesday 9:00 AM',
    'Call 112',
    'Call 1033',
    'Call support',
    '18.53080, 73.84750',
  ])
    await see(page, text);
  await expectAccessible(page, 'tracking-expired');
});

test('a fix delivered 8 minutes late is shown as 8 minutes old, with the last expected time', async () => {
  const { customer, mechanic, request } = await server.job('en_route');
  const takenAt = server.clock.now();
  await server.setClock(takenAt + 8 * MINUTE_MS);
  const page = await openApp(server, { as: customer, path: `tracking/${request.id}` });
  await see(page, 'Waiting for the mechanic’s position');
  const socket = await mechanic.socket();
  socket.send({ type: 'position', ...NORTH, accuracyM: 8, at: new Date(takenAt - 5000).toISOString() });
  await see(page, '2.2 km away · 8 min ago');
  await see(page, /^Last expected at 10:0\d AM/);
  expect(await shown(page, /^ETA/).count()).toBe(0);
  await expectAccessible(page, 'tracking-stale');
  socket.close();
});

test('a mechanic with six jobs works on without a signal, and the server hears every tap in order', async () => {
  const mechanic = await server.mechanic();
  const jobs = [];
  for (const [index, category] of (
    ['flat_tyre', 'battery', 'engine', 'other', 'battery', 'engine'] as const
  ).entries()) {
    const customer = await server.customer({ regNo: `MH12AB100${index}` });
    const request = await customer.ask({
      category,
      lng: PUNE.lng + index / 200,
      landmark: `Gate ${index + 1}`,
    });
    jobs.push({ customer, request: await server.assign(request, mechanic) });
  }
  const [first, second, third] = jobs;
  const link = await patchyLink(server);
  const page = await openApp(link, { as: mechanic, at: NORTH });
  const read = ({ customer, request }: typeof first) =>
    customer.call('GET /requests/:id', { params: request });
  await see(page, '2.2 km away');
  expect(await shown(page, /^Gate \d$/).allInnerTexts()).toEqual(jobs.map(({ request }) => request.landmark));
  await expectAccessible(page, 'jobs');

  await control(page, 'Acknowledge').first().click();
  await expect.poll(async () => (await read(first)).acknowledgedAt).not.toBeNull();
  link.cut();
  await see(page, 'You are offline');
  await control(page, 'Mark en route').first().click();
  expect(await control(page, 'Mark en route').count()).toBe(0);
  await tap(page, 'Mark arrived');
  await tap(page, 'Mark completed');
  await tap(page, 'Close job');
  await see(page, 'Waiting to send: En route, Arrived, Completed');

  await tap(page, /MH12AB1002/);
  await tap(page, 'Decline job');
  await tap(page, 'Hand it back');
  await see(page, 'Choose or type a reason.');
  await tap(page, 'Too far away', 'radio');
  await expectAccessible(page, 'job-decline');
  await tap(page, 'Hand it back');
  await tap(page, 'Back to Jobs');
  await control(page, 'Mark en route').first().click();
  await see(page, /^Waiting to send: En route$/);
  await expectAccessible(page, 'jobs-waiting');
  await second.customer.call('POST /requests/:id/status', {
    params: second.request,
    body: { status: 'cancelled' },
  });

  const tappedBy = server.clock.now() + 2000;
  await server.setClock(tappedBy + 10 * MINUTE_MS);
  await loseNextReply(page, /\/status$/);
  link.slow(50);
  link.restore();
  await see(page, `Job #${second.request.ref} was cancelled`);
  await see(page, 'This happened before your update arrived');
  await gone(page, 'Waiting to send');
  await expectAccessible(page, 'jobs-refused');

  const { events } = await read(first);
  expect(events.map(({ status }) => status)).toEqual([
    'requested',
    'assigned',
    'en_route',
    'arrived',
    'completed',
  ]);
  expect(Date.parse(events[4].at)).toBeLessThan(tappedBy);
  const declined = await (await server.operator()).call('GET /requests/:id', { params: third.request });
  expect(declined.events.at(-1)).toMatchObject({ status: 'requested', reason: 'Too far away' });
  await expect.poll(() => shown(page, /^Gate \d$/).allInnerTexts()).toEqual(['Gate 4', 'Gate 5', 'Gate 6']);
});

test('of 60 fixes taken during an outage only the newest is sent, and sharing carries on', async () => {
  const { customer, mechanic } = await server.job('en_route');
  const [link, heard] = await Promise.all([patchyLink(server), customer.socket()]);
  const sent: number[] = [];
  const page = await openApp(link, {
    as: mechanic,
    at: NORTH,
    prepare: (opening) =>
      opening.on('websocket', (socket) =>
        socket.on('framesent', ({ payload }) => {
          const { type, lat } = JSON.parse(String(payload));
          if (type === 'position') sent.push(lat);
        }),
      ),
  });
  await heard.next('mechanic.position');
  link.cut();
  await see(page, 'Sharing your position resumes by itself.');
  sent.length = 0;
  const ride = Array.from({ length: 60 }, (_, index) => ({ ...NORTH, lat: NORTH.lat - (index + 1) / 5000 }));
  for (const point of ride) await moveTo(page, point);
  await see(page, '890 m away');

  link.restore();
  await heard.next('mechanic.position', ({ lat }) => lat === ride[59].lat);
  await expect.poll(() => [...new Set(sent)]).toEqual([ride[59].lat]);
  await see(page, 'The customer sees your position.');
  heard.close();
});
