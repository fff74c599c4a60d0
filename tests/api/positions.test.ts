import { expect, onTestFinished, test } from 'vitest';
import { MOST_MOVED } from '../../server/tracking/position-relay';
import { PUNE, serverForFile } from '../support';

const server = await serverForFile();

async function ride(status: 'assigned' | 'en_route' = 'en_route') {
  const { customer, mechanic, request: params } = await server.job(status);
  const [watching, riding] = await Promise.all([customer.socket(), mechanic.socket()]);
  onTestFinished(() => [watching, riding].forEach((socket) => socket.close()));
  const report = (northOfPin: number, { secondsAgo = 0, ...more }: Record<string, any> = {}) =>
    riding.send({
      type: 'position',
      lat: PUNE.lat + northOfPin,
      lng: PUNE.lng,
      accuracyM: 8,
      at: new Date(server.clock.now() - secondsAgo * 1000),
      ...more,
    });
  const tracked = async () => (await riding.roundTrip(), customer.call('GET /requests/:id', { params }));
  const step = (to: 'en_route' | 'arrived') =>
    mechanic.call('POST /requests/:id/status', { params, body: { status: to } });
  return { customer, mechanic, params, watching, report, tracked, step };
}

test.each([
  ['an older fix', { secondsAgo: 20 }],
  ['a rough fix', { accuracyM: 1400 }],
  ['a fix at 0,0', { lat: 0, lng: 0 }],
  ['a fix with no time', { at: 'soon' }],
])('%s leaves marker and ETA alone', async (_, flaw) => {
  const { watching, report, tracked } = await ride();
  report(0.02, { secondsAgo: 10 });
  await watching.next('mechanic.position');
  report(0.04, flaw);
  expect(await tracked()).toMatchObject({
    position: { lat: PUNE.lat + 0.02 },
    etaMin: 6,
    etaSource: 'fallback',
  });
});

test('a rough fix counts once the better one is over a minute old', async () => {
  const { watching, report } = await ride();
  report(0.02, { secondsAgo: 70 });
  await watching.next('mechanic.position');
  report(0.04, { accuracyM: 1400 });
  expect((await watching.next('mechanic.position')).etaMin).toBe(11);
});

test('a fix dated 2035 is clamped, and the next moves the marker', async () => {
  const { watching, report } = await ride();
  report(0.04, { at: '2035-01-01T00:00:00Z' });
  expect(Date.parse((await watching.next('mechanic.position')).at)).toBeLessThanOrEqual(server.clock.now());
  report(0.02, { secondsAgo: 2 });
  expect((await watching.next('mechanic.position')).etaMin).toBe(6);
});

test('a fix delivered 8 minutes late keeps its own time', async () => {
  const { watching, report } = await ride();
  const at = new Date(server.clock.now() - 480_000).toISOString();
  report(0.02, { at });
  expect((await watching.next('mechanic.position')).at).toBe(at);
});

test('the customer sees the mechanic only while en route', async () => {
  const { mechanic, watching, report, tracked, step } = await ride('assigned');
  report(0.02);
  await expect.poll(() => server.services.sightings.latest(mechanic.id)).toBeDefined();
  expect((await tracked()).position).toBeNull();
  expect(await step('en_route')).toMatchObject({ etaMin: 6, position: { lat: PUNE.lat + 0.02 } });
  await step('arrived');
  report(0.03);
  await expect.poll(() => server.services.sightings.latest(mechanic.id)?.lat).toBe(PUNE.lat + 0.03);
  await watching.roundTrip();
  expect(watching.all('mechanic.position').map(({ lat }) => lat)).toEqual([PUNE.lat + 0.02]);
  expect(await tracked()).toMatchObject({ position: null, etaMin: null });
});

test('a corrected pin changes the ETA without a new fix', async () => {
  const { customer, params, watching, report } = await ride();
  report(0.02);
  await watching.next('mechanic.position');
  await customer.call('POST /requests/:id/pin', {
    params,
    body: { ...PUNE, lat: PUNE.lat - 0.02, address: 'Further south' },
  });
  expect((await watching.next('mechanic.position')).etaMin).toBe(11);
});

test('operators see a mechanic on duty and not one off duty; positions reach the database', async () => {
  const desk = await (await server.operator()).socket();
  const [off, on] = [await ride('assigned'), await ride('assigned')];
  await on.mechanic.call('POST /duty', { body: { onDuty: true } });
  for (const { report, mechanic } of [off, on]) {
    report(0.01);
    await expect.poll(() => server.services.sightings.latest(mechanic.id)).toBeDefined();
  }
  await server.services.chores.runAll();
  await desk.roundTrip();
  expect(
    desk.all('mechanics.moved').flatMap(({ items }) => items.map(({ mechanicId }) => mechanicId)),
  ).toEqual([on.mechanic.id]);
  expect(await server.sql('select last_lat from mechanics where profile_id = $1', on.mechanic.id)).toEqual([
    { last_lat: PUNE.lat + 0.01 },
  ]);
});

test('lists give the live ETA, and a second attempt at a job does not show the first one’s position', async () => {
  const { customer, mechanic, params, watching, report, step } = await ride();
  report(0.02);
  await watching.next('mechanic.position');
  expect((await customer.call('GET /requests')).items).toMatchObject([{ etaMin: 6 }]);
  expect((await mechanic.call('GET /jobs')).items).toMatchObject([{ etaMin: 6 }]);
  await mechanic.call('POST /requests/:id/status', { params, body: { status: 'requested' } });
  await server.setClock(server.clock.now() + 20 * 60_000);
  await server.assign(params, mechanic);
  expect(await step('en_route')).toMatchObject({ position: null, etaMin: null });
});

test('a large fleet reaches an operator in turns, and no one is left out', async () => {
  const desk = await (await server.operator()).socket();
  const { sightings, chores } = server.services;
  const heading = { requestId: 'a job', customerId: 'someone', etaMin: 5, etaSource: 'fallback' } as const;
  const fleet = Array.from({ length: MOST_MOVED + 20 }, () => crypto.randomUUID());
  for (let turn = 0; turn < 2; turn++) {
    for (const mechanicId of fleet)
      sightings.record({ mechanicId, ...PUNE, accuracyM: 8, at: server.clock.now(), heading });
    await chores.runAll();
  }
  await desk.roundTrip();
  const turns = desk.all('mechanics.moved').map(({ items }) => items.map(({ mechanicId }) => mechanicId));
  expect(Math.max(...turns.map((turn) => turn.length))).toBe(MOST_MOVED);
  expect(turns.flat()).toEqual(expect.arrayContaining(fleet));
});
