import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { fallbackEtaMin } from '@shared/rules/geo';
import { MINUTE_MS } from '@shared/rules/india-time';
import type { Status } from '@shared/rules/status';
import type { VehicleType } from '@shared/rules/vehicle';
import { WORK_MIN } from '../../server/dispatch/arrival';
import { newPhone, PUNE, requestBody, serverForFile, TUESDAY_10, type Person } from '../support';

const server = await serverForFile({ config: { accessTokenSeconds: 86_400 } });
const operator = await server.operator();

beforeEach(async () => {
  await server.sql('truncate service_requests, status_events, mechanics cascade');
  await server.setClock(TUESDAY_10);
});

type Identified = { id: string };
const north = (km: number) => ({ lat: PUNE.lat + km / 111, lng: PUNE.lng });
const ask = async (km = 0, type?: VehicleType) => (await server.customer({ type })).ask(north(km));
const wait = (minutes: number) => server.setClock(server.clock.now() + minutes * MINUTE_MS);
const ids = (items: Identified[]) => items.map(({ id }) => id);
const prioritise = ({ id }: Identified) =>
  server.sql('update service_requests set priority = true where id = $1', id);
const refusal = (code: string) => ({ status: 409, body: { error: { code } } });
const step = (mechanic: Person, params: Identified, status: Status) =>
  mechanic.attempt('POST /requests/:id/status', { params, body: { status } });
const assignBest = (params: Identified) =>
  operator.attempt('POST /operator/requests/:id/assign-best', { params });
const candidates = (params: Identified) => operator.call('GET /operator/requests/:id/candidates', { params });

async function onDutyAt(km: number, vehicleTypes?: VehicleType[]) {
  const mechanic = await server.mechanic({ vehicleTypes });
  await mechanic.call('POST /duty', { body: { onDuty: true } });
  const socket = await mechanic.socket();
  socket.send({ type: 'position', ...north(km), accuracyM: 8, at: new Date(server.clock.now()) });
  await expect
    .poll(async () => (await operator.call('GET /operator/map')).mechanics)
    .toContainEqual(expect.objectContaining({ mechanicId: mechanic.id }));
  socket.close();
  return mechanic;
}

test('the queue is priority first, then oldest, across pages and after a hand-back', async () => {
  const [first, second, urgent] = [await ask(), await ask(), await ask()];
  await prioritise(urgent);
  await server.assign(first, await server.mechanic());
  expect(ids((await operator.call('GET /operator/active')).items)).toEqual([first.id]);
  await operator.call('POST /requests/:id/status', {
    params: first,
    body: { status: 'requested', reason: 'Sent by mistake' },
  });

  const page = await operator.call('GET /operator/queue', { query: { limit: 2 } });
  const rest = await operator.attempt('GET /operator/queue', { query: { cursor: page.nextCursor } });
  expect(ids([...page.items, ...rest.body.items])).toEqual(ids([urgent, first, second]));
  expect((await operator.call('GET /operator/queue', { query: { regionId: randomUUID() } })).items).toEqual(
    [],
  );
});

test('candidates are ranked by travel plus work in hand, and the others are explained', async () => {
  const [busy, far, near] = [await onDutyAt(0), await onDutyAt(4), await onDutyAt(2)];
  const [offDuty, unverified] = [await server.mechanic(), await server.mechanic({ verified: false })];
  const carsOnly = await onDutyAt(0, ['car']);
  await server.assign(await ask(), busy);

  const { items, excluded } = await candidates(await ask());
  expect(items).toMatchObject([
    { mechanicId: near.id, suggested: true, etaMin: fallbackEtaMin(north(2), PUNE), etaSource: 'fallback' },
    { mechanicId: far.id, suggested: false, busyMin: 0 },
    { mechanicId: busy.id, jobs: 1, busyMin: WORK_MIN + fallbackEtaMin(PUNE, PUNE) },
    { mechanicId: offDuty.id, onDuty: false, etaMin: null, position: null },
  ]);
  expect(excluded).toMatchObject([
    { mechanicId: carsOnly.id, obstacles: ['vehicle_type'] },
    { mechanicId: unverified.id, obstacles: ['unverified'] },
  ]);
});

test('one tap sends only a mechanic on duty, and two quick taps count each other', async () => {
  const [first, second] = [await ask(), await ask()];
  await server.mechanic();
  expect(await assignBest(first)).toMatchObject(refusal('nobody_on_duty'));

  const crew = [await onDutyAt(1), await onDutyAt(2), await onDutyAt(3)];
  const replies = await Promise.all([first, second].map(assignBest));
  expect(replies.map(({ body }) => body.mechanicId).sort()).toEqual(ids(crew.slice(0, 2)).sort());
  expect(await assignBest(first)).toMatchObject(refusal('already_assigned'));
});

test('reassigning names the present mechanic, who then loses sight of the job', async () => {
  const { request: params, mechanic: former } = await server.job('en_route');
  const next = await server.mechanic();
  const reassign = (replaces?: string) =>
    operator.attempt('POST /operator/requests/:id/assign', {
      params,
      body: { mechanicId: next.id, replaces, reason: 'The scooter broke down' },
    });
  expect((await candidates(params)).items).toMatchObject([{ mechanicId: next.id }]);
  expect(await reassign()).toMatchObject(refusal('already_assigned'));
  expect((await reassign(former.id)).body).toMatchObject({ status: 'assigned', mechanicId: next.id });
  expect((await former.attempt('GET /requests/:id', { params })).status).toBe(404);
});

test('a plan serves the head of the queue first, however near the others are', async () => {
  await onDutyAt(0, ['bike']);
  const [, near, far] = [await ask(0, 'car'), await ask(0), await ask(3)];
  await prioritise(far);
  const { proposals, unplanned } = await operator.call('GET /operator/queue/plan');
  expect(proposals).toMatchObject([
    { request: { id: far.id }, mechanic: { busyMin: 0 } },
    { request: { id: near.id }, mechanic: { busyMin: fallbackEtaMin(PUNE, north(3)) + WORK_MIN } },
  ]);
  expect(unplanned).toBe(1);
});

test('a plan pairs for the least total, and each confirmed line stands or falls alone', async () => {
  const [between, beyond] = [await onDutyAt(1), await onDutyAt(-2)];
  const [first, second] = [await ask(0), await ask(3)];
  const { proposals } = await operator.call('GET /operator/queue/plan');
  const assignments = proposals.map(({ request, mechanic: { mechanicId } }) => ({
    requestId: request.id,
    mechanicId,
  }));
  expect(assignments).toEqual([
    { requestId: first.id, mechanicId: beyond.id },
    { requestId: second.id, mechanicId: between.id },
  ]);

  await server.assign(first, between);
  const confirm = () => operator.call('POST /operator/queue/plan', { body: { assignments } });
  const result = { assigned: 1, refused: [{ requestId: first.id, code: 'already_assigned' }] };
  expect([await confirm(), await confirm()]).toMatchObject([result, result]);
  expect(await operator.call('GET /operator/summary')).toMatchObject({ waiting: 0, active: 2, onDuty: 2 });
});

test('a confirmed plan tells everyone once, and a line that is repeated or not allowed is refused', async () => {
  const [mechanic, carsOnly] = [await onDutyAt(2), await onDutyAt(1, ['car'])];
  const [first, second, third] = [await ask(), await ask(), await ask()];
  const line = ({ id }: Identified, sent: Identified) => ({ requestId: id, mechanicId: sent.id });
  const assignments = [
    line(first, mechanic),
    line(second, mechanic),
    line(third, carsOnly),
    line(first, carsOnly),
    line(second, mechanic),
  ];
  expect(await operator.call('POST /operator/queue/plan', { body: { assignments } })).toMatchObject({
    assigned: 2,
    refused: [
      { requestId: third.id, code: 'not_eligible' },
      { requestId: first.id, code: 'already_assigned' },
    ],
  });

  const trip = fallbackEtaMin(north(2), PUNE);
  expect((await mechanic.call('GET /jobs')).items).toMatchObject([
    { id: first.id, etaMin: trip, version: 2 },
    { id: second.id, etaMin: trip + WORK_MIN, version: 2 },
  ]);
  const told = 'select kind from notifications where request_id = $1 order by kind';
  for (const { id } of [first, second])
    expect(await server.sql(told, id)).toEqual([{ kind: 'assigned' }, { kind: 'job_assigned' }]);
  expect(await server.sql(told, third.id)).toEqual([]);
  const { events } = await operator.call('GET /requests/:id', { params: second });
  expect(events).toMatchObject([
    { status: 'requested' },
    { status: 'assigned', actorName: operator.profile.name },
  ]);
});

test('whoever declines a job is not given it again by one tap or a plan, but can be chosen', async () => {
  const [near, far] = [await onDutyAt(1), await onDutyAt(5)];
  const params = await ask();
  const assignBest = () => operator.attempt('POST /operator/requests/:id/assign-best', { params });
  const planned = async () =>
    (await operator.call('GET /operator/queue/plan')).proposals.map(({ mechanic }) => mechanic.mechanicId);
  const decline = (mechanic: Person) =>
    mechanic.call('POST /requests/:id/status', {
      params,
      body: { status: 'requested', reason: 'No spare tube' },
    });

  await assignBest();
  await decline(near);
  expect((await operator.call('GET /operator/requests/:id/candidates', { params })).items).toMatchObject([
    { mechanicId: far.id, suggested: true, hadIt: false },
    { mechanicId: near.id, suggested: false, hadIt: true },
  ]);
  expect(await planned()).toEqual([far.id]);
  expect((await assignBest()).body).toMatchObject({ mechanicId: far.id });

  await decline(far);
  expect(await planned()).toEqual([]);
  expect(await assignBest()).toMatchObject(refusal('nobody_on_duty'));
  expect(await server.assign(params, near)).toMatchObject({ status: 'assigned', etaMin: expect.any(Number) });
});

test('two operators who confirm crossing plans at once give each request one mechanic', async () => {
  const [one, other] = [await onDutyAt(1), await onDutyAt(2)];
  const queue = await Promise.all(Array.from({ length: 12 }, () => ask()));
  const confirm = (requests: Identified[], { id: mechanicId }: Identified) =>
    operator.call('POST /operator/queue/plan', {
      body: { assignments: requests.map(({ id }) => ({ requestId: id, mechanicId })) },
    });
  const [first, second] = await Promise.all([confirm(queue, one), confirm(queue.toReversed(), other)]);
  expect(first.assigned + second.assigned).toBe(queue.length);
  expect(await server.sql(`select count(*)::int from status_events where status = 'assigned'`)).toEqual([
    { count: queue.length },
  ]);
});

test('a queue longer than one batch expires whole, with one event and one notification each', async () => {
  const { id } = await ask();
  await server.sql(
    `with people as (
       insert into profiles (phone, name, role, referral_code, created_at)
       select '+917' || lpad(n::text, 9, '0'), 'Rider', 'customer', 'Q' || n, now() from generate_series(1, 299) n returning id
     ), made as (
       insert into service_requests (ref, status, customer_id, vehicle_id, region_id, vehicle, category, description,
         lat, lng, address, priority, created_at, updated_at, expires_at)
       select ref, status, people.id, vehicle_id, region_id, vehicle, category, description, lat, lng, address, priority,
         created_at, updated_at, expires_at
       from service_requests r, people where r.id = $1 returning id, created_at
     )
     insert into status_events (request_id, version, status, at) select id, 1, 'requested', created_at from made`,
    id,
  );
  await server.setClock('2027-01-05T18:00:00+05:30');
  expect(await operator.call('GET /operator/summary')).toMatchObject({ waiting: 0, expired: 300 });
  expect(
    await server.sql(
      `select count(*)::int from status_events join notifications using (request_id) where status = 'expired' and kind = 'expired'`,
    ),
  ).toEqual([{ count: 300 }]);
});

test('alerts come with the clock and go with their cause', async () => {
  const alerts = async () => (await operator.call('GET /operator/alerts')).items.flatMap((one) => one.alerts);
  const [request, mechanic] = [await ask(), await onDutyAt(2)];
  await wait(9);
  expect(await alerts()).toEqual([]);
  await wait(1.1);
  expect(await alerts()).toEqual(['waiting_long']);
  await server.assign(request, mechanic);
  expect(await alerts()).toEqual([]);
  await wait(2.1);
  expect(await alerts()).toEqual(['unacknowledged']);
  await step(mechanic, request, 'en_route');
  expect(await alerts()).toEqual([]);
  await wait(2.1);
  expect(await alerts()).toEqual(['silent']);
  await wait(30);
  expect(await alerts()).toEqual(['silent', 'overdue']);
  expect(await operator.call('GET /operator/summary')).toMatchObject({ alerts: 1 });
  await step(mechanic, request, 'arrived');
  expect(await alerts()).toEqual([]);
});

test('a request warns before closing, then is listed for a call until the day ends', async () => {
  await server.setClock('2027-01-05T17:55:00+05:30');
  const request = await ask();
  expect((await operator.call('GET /operator/queue')).items).toMatchObject([{ alerts: ['expiring'] }]);
  await wait(5);
  expect(await assignBest(request)).toMatchObject(refusal('bad_transition'));
  expect(ids((await operator.call('GET /operator/expired')).items)).toEqual([request.id]);
  expect(await operator.call('GET /operator/summary')).toMatchObject({ waiting: 0, expired: 1 });
  await server.setClock('2027-01-06T00:00:00+05:30');
  expect((await operator.call('GET /operator/expired')).items).toEqual([]);
});

test('the figures time today’s requests from their events', async () => {
  expect((await operator.call('GET /operator/figures')).toAssign).toEqual({
    count: 0,
    medianMin: null,
    p90Min: null,
  });
  const [request, mechanic] = [await ask(), await onDutyAt(2)];
  await wait(4);
  await server.assign(request, mechanic);
  await step(mechanic, request, 'en_route');
  await wait(60);
  await step(mechanic, request, 'arrived');
  await step(mechanic, request, 'completed');
  await ask();

  const { hours, ...figures } = await operator.call('GET /operator/figures');
  const about = (minutes: number) => ({ count: 1, medianMin: expect.closeTo(minutes, 0) });
  expect(figures).toMatchObject({
    requests: 2,
    toAssign: about(4),
    toArrive: about(64),
    etaError: about(60 - fallbackEtaMin(north(2), PUNE)),
    endings: { fixed: 1, open: 1, cancelled: 0 },
  });
  expect(hours.map(({ requests }) => requests)).toEqual([0, 1, 1, 0, 0, 0, 0, 0, 0]);
});

test('an operator opens one request for a registered customer who rings in', async () => {
  const [caller, other] = [await server.customer(), await server.customer()];
  const find = (phone: string) => operator.attempt('POST /operator/callers/find', { body: { phone } });
  const open = (vehicle: Identified) =>
    operator.attempt('POST /operator/requests', {
      body: { ...requestBody(vehicle.id), customerId: caller.id, reason: 'Rang the support line' },
    });
  expect([(await find(newPhone())).status, (await find(operator.phone)).status]).toEqual([404, 404]);
  expect([400, 404]).toContain((await open(other.vehicle)).status);

  const { body: request } = await open(caller.vehicle);
  expect((await find(`0${caller.phone.slice(3)}`)).body).toMatchObject({
    vehicles: [{ id: caller.vehicle.id }],
    openRequestId: request.id,
  });
  expect(await server.sql('select actor_id, reason from status_events')).toEqual([
    { actor_id: operator.id, reason: 'Rang the support line' },
  ]);
  expect(await open(caller.vehicle)).toMatchObject(refusal('open_request'));
});

test('the live map says when it leaves mechanics out', async () => {
  const { id } = await onDutyAt(1);
  const addColleagues = (from: number, to: number) =>
    server.sql(
      `with people as (
         insert into profiles (phone, name, role, referral_code, created_at)
         select '+916' || lpad(n::text, 9, '0'), 'Mechanic', 'mechanic', 'M' || n, now()
         from generate_series($2::int, $3::int) n returning id
       )
       insert into mechanics (profile_id, region_id, vehicle_types, verified, duty_ends_at)
       select people.id, region_id, vehicle_types, verified, duty_ends_at from mechanics, people where profile_id = $1`,
      id,
      from,
      to,
    );
  await addColleagues(2, 5000);
  expect(await operator.call('GET /operator/map')).toMatchObject({ partial: false });
  await addColleagues(5001, 5001);
  expect(await operator.call('GET /operator/map')).toMatchObject({ partial: true });
});
