import { beforeEach, describe, expect, test } from 'vitest';
import { PUNE, requestBody, serverForFile, TUESDAY_10, type Person } from '../support';

const server = await serverForFile();
const operator = await server.operator();
beforeEach(() => server.setClock(TUESDAY_10));

const at = (time: string) => `2027-01-05T${time}+05:30`;
const move = (who: Person, params: { id: string }, status: string, more = {}) =>
  who.attempt('POST /requests/:id/status', { params, body: { status, ...more } });
const read = (params: { id: string }) => operator.call('GET /requests/:id', { params });
const kindsFor = async ({ id }: Person) =>
  (await server.sql('select kind from notifications where user_id = $1 order by seq', id)).map(
    ({ kind }) => kind,
  );

describe('submitting', () => {
  test.each([
    [{ lat: 17.0, lng: 75.5 }, 409, 'not_covered'],
    [{ lat: 0, lng: 0 }, 400, 'invalid'],
    [{ description: 'flat' }, 400, 'invalid'],
    [{ vehicleId: crypto.randomUUID() }, 404, 'not_found'],
  ])('%o is refused and stores nothing', async (details, status, code) => {
    const customer = await server.customer();
    const reply = await customer.attempt('POST /requests', {
      body: requestBody(customer.vehicle.id, details),
    });
    expect([reply.status, reply.body.error.code]).toEqual([status, code]);
    expect((await customer.call('GET /requests')).items).toEqual([]);
  });

  test('a submit saved at 17:59:58 and retried at 18:00:13 gives the same request', async () => {
    const customer = await server.customer();
    const submit = (idempotencyKey: string, details = {}) =>
      customer.attempt('POST /requests', { idempotencyKey, body: requestBody(customer.vehicle.id, details) });
    server.clock.moveTo(Date.parse(at('17:59:50')));
    const first = await submit('one');
    await server.setClock(at('18:00:13'));
    expect((await submit('one')).body.id).toBe(first.body.id);
    expect((await submit('one', { category: 'engine' })).body.error.code).toBe('idempotency_mismatch');
    expect((await submit('two')).body.error).toMatchObject({
      code: 'closed',
      opensAt: '2027-01-06T03:30:00.000Z',
    });
  });

  test('priority comes from the subscription at creation, grace included, and never from the client', async () => {
    const priorityWith = async (renewedDaysAgo: number) => {
      const customer = await server.customer();
      const renewsAt = new Date(server.clock.now() - renewedDaysAgo * 86_400_000);
      await customer.attempt('POST /subscriptions/verify', {
        body: {
          storeProductId: (await customer.attempt('GET /plans')).body.items[0].storeProductId,
          receipt: `local:${customer.id}`,
        },
      });
      await server.sql('update subscriptions set renews_at = $2 where user_id = $1', customer.id, renewsAt);
      return (await customer.ask({ priority: true } as never)).priority;
    };
    expect([await priorityWith(-5), await priorityWith(2.9), await priorityWith(3.1)]).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('status order', () => {
  test('steps cannot be skipped, and only the right person takes them', async () => {
    const { customer, mechanic, request } = await server.job('assigned');
    for (const status of ['arrived', 'in_progress', 'completed', 'expired']) {
      expect((await move(mechanic, request, status)).body.error.code).toBe('bad_transition');
    }
    expect((await move(customer, request, 'en_route')).status).toBe(403);
    expect((await move(mechanic, request, 'cancelled')).status).toBe(403);
    expect((await move(operator, request, 'en_route')).body.error.field).toBe('reason');
    await move(operator, request, 'en_route', { reason: 'Phone died' });
    expect((await read(request)).events.at(-1)).toMatchObject({
      reason: 'Phone died',
      actorName: 'Test Operator',
    });
    expect(JSON.stringify(await customer.call('GET /requests/:id', { params: request }))).not.toContain(
      'Phone died',
    );
  });

  test('after arrival there is no cancelling, only an outcome', async () => {
    const { customer, mechanic, request } = await server.job('arrived');
    expect((await move(customer, request, 'cancelled')).body.error.code).toBe('bad_transition');
    expect((await move(mechanic, request, 'completed', { outcome: 'needs_tow' })).body).toMatchObject({
      outcome: 'needs_tow',
      customer: null,
    });
    expect(await kindsFor(customer)).toEqual(['assigned', 'en_route', 'arrived', 'completed']);
  });

  test('a mechanic has one job under way, listed first', async () => {
    const { mechanic, request: older } = await server.job('assigned');
    const newer = await server.assign(await (await server.customer()).ask(), mechanic);
    await move(mechanic, newer, 'en_route');
    expect((await move(mechanic, older, 'en_route')).body.error.code).toBe('mechanic_busy');
    expect((await mechanic.call('GET /jobs')).items.map(({ id }) => id)).toEqual([newer.id, older.id]);
  });

  test('an offline tap keeps its time, between the last event and now', async () => {
    const { mechanic, request } = await server.job('assigned');
    await server.setClock(at('10:30:00'));
    expect((await move(mechanic, request, 'en_route', { at: at('09:50:00') })).body.error.code).toBe(
      'bad_transition',
    );
    await move(mechanic, request, 'en_route', { at: at('10:10:00') });
    await move(mechanic, request, 'arrived', { at: at('10:05:00') });
    await move(mechanic, request, 'completed', { at: '2035-01-01T00:00:00Z' });
    expect((await read(request)).events.slice(2).map((event) => event.at.slice(11, 16))).toEqual([
      '04:40',
      '04:40',
      '05:00',
    ]);
  });

  test('a job is rated once, after completion', async () => {
    const { customer, mechanic, request: params } = await server.job('arrived');
    const rate = (rating: number) =>
      customer.attempt('POST /requests/:id/rating', { params, body: { rating } });
    expect((await rate(5)).status).toBe(409);
    await move(mechanic, params, 'completed');
    expect([
      (await rate(6)).status,
      (await rate(3)).status,
      (await rate(3)).status,
      (await rate(5)).status,
    ]).toEqual([400, 200, 200, 409]);
    expect(await mechanic.call('GET /duty')).toMatchObject({ rating: 3, ratingCount: 1 });
  });
});

describe('handing back', () => {
  test('the former mechanic cannot read the request, yet a retry shows no error', async () => {
    const { customer, mechanic, request } = await server.job('en_route');
    const replies = [await move(mechanic, request, 'requested', { reason: 'Chain broke' })];
    await server.assign(request, await server.mechanic());
    replies.push(await move(mechanic, request, 'requested'));
    for (const { status, body } of replies)
      expect([status, body.status, body.customer, body.address]).toEqual([200, 'requested', null, '']);
    expect((await mechanic.attempt('GET /requests/:id', { params: request })).status).toBe(404);
    expect((await read(request)).status).toBe('assigned');
    expect(await kindsFor(customer)).toEqual(['assigned', 'en_route', 'handed_back', 'assigned']);
    expect(await kindsFor(mechanic)).toEqual(['job_assigned']);
  });

  test('withdrawing verification hands back jobs, but not one already reached', async () => {
    const { mechanic, request: reached } = await server.job('arrived');
    const waiting = await server.assign(await (await server.customer()).ask(), mechanic);
    await operator.call('PATCH /operator/mechanics/:id', { params: mechanic, body: { verified: false } });
    expect([(await read(reached)).status, (await read(waiting)).status]).toEqual(['arrived', 'requested']);
    expect((await kindsFor(mechanic)).at(-1)).toBe('job_removed');
  });
});

describe('closing time', () => {
  test('an unassigned request expires once, with no actor, and cannot be assigned when overdue', async () => {
    const { mechanic, request: assigned } = await server.job('assigned');
    const customer = await server.customer();
    const request = await customer.ask();
    server.clock.moveTo(Date.parse(at('18:00:00')));
    await expect(server.assign(request, mechanic)).rejects.toThrow('bad_transition');
    await server.setClock(at('18:01:00'));
    await server.setClock(at('18:02:00'));
    expect((await read(request)).events.slice(1)).toMatchObject([
      { status: 'expired', at: '2027-01-05T12:30:00.000Z', actorName: null },
    ]);
    expect(await kindsFor(customer)).toEqual(['expired']);
    expect((await move(mechanic, assigned, 'en_route')).status).toBe(200);
  });

  test('a request handed back at 17:55 waits until 18:10', async () => {
    const { mechanic, request } = await server.job('assigned');
    await server.setClock(at('17:55:00'));
    await move(mechanic, request, 'requested');
    await server.setClock(at('18:09:00'));
    expect((await read(request)).status).toBe('requested');
    await server.setClock(at('18:11:00'));
    expect((await read(request)).status).toBe('expired');
  });

  test('duty ends at closing time and on sign-out', async () => {
    const [stays, leaves] = await Promise.all([server.mechanic(), server.mechanic()]);
    for (const mechanic of [stays, leaves]) await mechanic.call('POST /duty', { body: { onDuty: true } });
    await leaves.call('POST /auth/sign-out', { body: leaves });
    expect([
      (await stays.call('GET /duty')).onDuty,
      (await (await server.signIn(leaves.phone)).call('GET /duty')).onDuty,
    ]).toEqual([true, false]);
    await server.setClock(at('18:00:00'));
    expect((await stays.call('GET /duty')).onDuty).toBe(false);
  });
});

test('the pin can be corrected within the region until arrival, and the mechanic is told', async () => {
  const { customer, mechanic, request: params } = await server.job('en_route');
  const correct = (point: object) =>
    customer.attempt('POST /requests/:id/pin', { params, body: { ...PUNE, address: 'JM Road', ...point } });
  expect((await correct({ lat: 19.07, lng: 72.87 })).body.error.code).toBe('not_covered');
  await correct({ lat: 18.525, landmark: 'By the temple' });
  expect(await mechanic.call('GET /requests/:id', { params })).toMatchObject({
    lat: 18.525,
    landmark: 'By the temple',
    status: 'en_route',
  });
  expect(await kindsFor(mechanic)).toEqual(['job_assigned', 'job_pin_moved']);
  await move(mechanic, params, 'arrived');
  expect((await correct({ lat: 18.52 })).body.error.code).toBe('bad_transition');
});
