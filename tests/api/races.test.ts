import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canFollow, statuses } from '@shared/rules/status';
import { requestBody, serverForFile, TUESDAY_10, type Person } from '../support';

const server = await serverForFile();
const operator = await server.operator();

const times = <Result>(count: number, work: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const move = (who: Person, params: { id: string }, status: string) =>
  who.attempt('POST /requests/:id/status', { params, body: { status, reason: 'Testing' } });
const assign = (params: { id: string }, { id }: Person, replaces?: string) =>
  operator.attempt('POST /operator/requests/:id/assign', { params, body: { mechanicId: id, replaces } });
const read = (params: { id: string }) => operator.call('GET /requests/:id', { params });

test('ten submits at once make one request; with one key, all get it', async () => {
  const customer = await server.customer();
  const body = requestBody(customer.vehicle.id);
  const replies = await times(10, () => customer.attempt('POST /requests', { body, idempotencyKey: 'same' }));
  expect(new Set(replies.map((reply) => `${reply.status} ${reply.body.id}`)).size).toBe(1);
  await move(customer, replies[0].body, 'cancelled');
  const unkeyed = await times(10, () => customer.attempt('POST /requests', { body }));
  expect(unkeyed.map((reply) => reply.body.error?.code).filter(Boolean)).toEqual(
    Array(9).fill('open_request'),
  );
});

test('cancel and assign at the same instant end cancelled, with the assign refused or the mechanic told', async () => {
  const mechanic = await server.mechanic();
  await times(10, async () => {
    const customer = await server.customer();
    const request = await customer.ask();
    const [assigned] = await Promise.all([assign(request, mechanic), move(customer, request, 'cancelled')]);
    const told = await server.sql(
      "select from notifications where request_id = $1 and kind = 'job_cancelled'",
      request.id,
    );
    expect([(await read(request)).status, assigned.status]).toEqual([
      'cancelled',
      told.length === 1 ? 200 : 409,
    ]);
  });
});

test('of two operators assigning one request, the loser learns who has it', async () => {
  const mechanics = await times(2, (index) => server.mechanic({ name: `Mechanic ${index}` }));
  const request = await (await server.customer()).ask();
  const [won, lost] = (await times(2, (index) => assign(request, mechanics[index]))).sort(
    (a, b) => a.status - b.status,
  );
  expect(lost.body.error).toMatchObject({
    code: 'already_assigned',
    message: expect.stringContaining(won.body.mechanic.name),
  });
});

test('an assignment that races with a withdrawal of verification never stands', async () => {
  await times(10, async () => {
    const [mechanic, request] = [await server.mechanic(), await (await server.customer()).ask()];
    await Promise.all([
      assign(request, mechanic),
      operator.call('PATCH /operator/mechanics/:id', { params: mechanic, body: { verified: false } }),
    ]);
    expect((await read(request)).status).toBe('requested');
  });
});

test('100 status changes at once are all answered, and a double tap counts once', async () => {
  const jobs = await times(50, () => server.job('arrived'));
  const replies = await times(100, (index) =>
    move(jobs[index % 50].mechanic, jobs[index % 50].request, 'completed'),
  );
  expect(replies.map(({ status }) => status)).toEqual(Array(100).fill(200));
  const ids = jobs.map(({ request }) => request.id);
  expect(
    await server.sql("select from status_events where status = 'completed' and request_id = any($1)", ids),
  ).toHaveLength(50);
  expect(
    await server.sql("select from notifications where kind = 'completed' and request_id = any($1)", ids),
  ).toHaveLength(50);
});

test('random actions, several at once, break no invariant', async () => {
  const kinds = [
    'ask',
    'ask',
    'assign',
    'assign',
    'assign',
    'advance',
    'advance',
    'advance',
    'advance',
    'any',
    'verify',
    'close',
  ];
  const action = fc.record({
    kind: fc.constantFrom(...kinds),
    who: fc.nat(2),
    other: fc.nat(1),
    status: fc.constantFrom(...statuses),
    flag: fc.boolean(),
  });
  const customers = await times(3, () => server.customer());
  const mechanics = await times(2, () => server.mechanic());

  for (const batch of fc.sample(fc.array(action, { minLength: 1, maxLength: 4 }), {
    seed: 7,
    numRuns: 120,
  })) {
    const latest = await times(
      3,
      async (who) => (await customers[who].call('GET /requests', { query: { limit: 1 } })).items[0],
    );
    const replies = await Promise.all(
      batch.map(({ kind, who, other, status, flag }) => {
        const [customer, mechanic, request] = [customers[who], mechanics[other], latest[who]];
        if (kind === 'close')
          return server.setClock('2027-01-05T18:20:00+05:30').then(() => ({ status: 200 }));
        if (kind === 'verify')
          return operator.attempt('PATCH /operator/mechanics/:id', {
            params: mechanic,
            body: { verified: flag || who > 0 },
          });
        if (kind === 'ask' || !request)
          return customer.attempt('POST /requests', { body: requestBody(customer.vehicle.id) });
        if (kind === 'assign')
          return assign(request, mechanic, flag ? (request.mechanicId ?? undefined) : undefined);
        if (kind === 'advance')
          return move(operator, request, statuses[Math.min(5, statuses.indexOf(request.status) + 1)]);
        return move(flag ? customer : mechanic, request, status);
      }),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(
      await server.sql(
        "select from service_requests join mechanics on profile_id = mechanic_id where status in ('assigned', 'en_route') and not verified",
      ),
    ).toEqual([]);
    await server.setClock(TUESDAY_10);
  }

  const seen = new Set<string>();
  for (const customer of customers) {
    for (const request of (await customer.call('GET /requests', { query: { limit: 100 } })).items) {
      const { events, status, version } = await read(request);
      const steps = events.map((event) => event.status);
      const isReassignment = (index: number) =>
        steps[index + 1] === 'assigned' && ['assigned', 'en_route'].includes(steps[index]);
      expect(
        steps.slice(1).filter((step, index) => !canFollow(steps[index], step) && !isReassignment(index)),
      ).toEqual([]);
      expect([steps.at(-1), steps.length]).toEqual([status, version]);
      expect(events.map(({ at }) => at)).toEqual(events.map(({ at }) => at).sort());
      expect(
        await server.sql(
          'select from notifications where request_id = $1 and user_id = $2',
          request.id,
          customer.id,
        ),
      ).toHaveLength(steps.length - 1);
      steps.forEach((step) => seen.add(step));
    }
  }
  expect(seen.size).toBeGreaterThanOrEqual(5);
});

test('a mechanic who deletes their account while being sent either goes or keeps the job', async () => {
  for (let round = 0; round < 10; round++) {
    const mechanic = await server.mechanic();
    const requests = await times(1 + (round % 2), async () => (await server.customer()).ask());
    const assignments = requests.map(({ id }) => ({ requestId: id, mechanicId: mechanic.id }));
    const [deletion, plan] = await Promise.all([
      sleep(round).then(() => mechanic.attempt('DELETE /me')),
      operator.call('POST /operator/queue/plan', { body: { assignments } }),
    ]);
    expect(deletion.status).toBe(plan.assigned > 0 ? 409 : 204);
  }
});

test('a customer and their past mechanic can delete their accounts at once', async () => {
  for (let round = 0; round < 5; round++) {
    const { customer, mechanic } = await server.job('completed');
    const replies = await Promise.all([customer, mechanic].map((person) => person.attempt('DELETE /me')));
    expect(replies.map(({ status }) => status)).toEqual([204, 204]);
  }
});
