import { beforeEach, describe, expect, test } from 'vitest';
import { CLAIM_MS } from '@shared/rules/call';
import { insertProfile } from '../../server/profiles/profiles';
import { newPhone, serverForFile, TUESDAY_10, type Person, type Reply } from '../support';

const server = await serverForFile();
const operator = await server.operator();
const colleaguePhone = newPhone();
await insertProfile(server.services.db, {
  phone: colleaguePhone,
  name: 'Second Operator',
  role: 'operator',
  createdAt: new Date(),
});
const colleague = await server.signIn(colleaguePhone);

const body = { topic: 'Brake noise' };
const outcome = ({ status, body }: Reply) => body.error?.code ?? status;
const queue = async () => (await operator.call('GET /operator/calls')).items;
const record = (by: Person, params: { id: string }, status: string, note?: string) =>
  by.attempt('PATCH /operator/calls/:id', { params, body: { status, note } });

async function caller() {
  const customer = await server.customer();
  return { customer, call: await customer.call('POST /calls', { body }) };
}

beforeEach(async () => {
  await server.sql('delete from call_requests');
  await server.setClock(TUESDAY_10);
});

describe('asking for a call', () => {
  test('uses the verified number and the true priority, whatever the client sends', async () => {
    const customer = await server.customer();
    const sent = {
      topic: '  ब्रेक  आवाज ',
      note: ' ',
      phone: '+919999999999',
      priority: true,
      status: 'called',
    };
    expect(await customer.attempt('POST /calls', { body: sent })).toMatchObject({
      status: 201,
      body: { topic: 'ब्रेक आवाज', note: null, phone: customer.phone, priority: false, status: 'pending' },
    });
  });

  test.each([
    [{ topic: ' \u200b' }, 'topic'],
    [{ topic: 'x'.repeat(121) }, 'topic'],
    [{ ...body, note: 'x'.repeat(501) }, 'note'],
    [{ ...body, requestId: 'nonsense' }, 'requestId'],
  ])('names the field at fault: %#', async (sent, field) => {
    const reply = await (await server.customer()).attempt('POST /calls', { body: sent });
    expect(reply).toMatchObject({ status: 400, body: { error: { field } } });
  });

  test('of ten at once, one is kept and nine are refused', async () => {
    const customer = await server.customer();
    const replies = await Promise.all(
      Array.from({ length: 10 }, () => customer.attempt('POST /calls', { body })),
    );
    expect(replies.map(outcome).sort()).toEqual([201, ...Array(9).fill('call_pending')]);
  });

  test('a repeated key returns the first call, also after it was handled', async () => {
    const customer = await server.customer();
    const input = { body, idempotencyKey: 'once' };
    const [first, twin] = await Promise.all([
      customer.call('POST /calls', input),
      customer.call('POST /calls', input),
    ]);
    await record(operator, first, 'called');
    expect([twin.id, (await customer.call('POST /calls', input)).id]).toEqual([first.id, first.id]);
    expect(outcome(await customer.attempt('POST /calls', { ...input, body: { topic: 'Other' } }))).toBe(
      'idempotency_mismatch',
    );
  });

  test('on a Saturday night it is accepted, expected on Monday, and does not expire', async () => {
    await server.setClock('2027-01-09T15:00:00Z');
    const { call } = await caller();
    expect(call.expectedFrom).toBe('2027-01-11T03:30:00.000Z');
    await server.setClock('2027-01-12T15:00:00Z');
    expect(await queue()).toMatchObject([{ id: call.id }]);
  });

  test('others can neither read, withdraw nor link to what is not theirs', async () => {
    const { customer, call } = await caller();
    const stranger = await server.customer();
    const replies = [
      await stranger.attempt('GET /calls/:id', { params: call }),
      await stranger.attempt('POST /calls/:id/withdraw', { params: call }),
      await stranger.attempt('POST /calls', { body: { ...body, requestId: (await customer.ask()).id } }),
      await stranger.attempt('GET /operator/calls'),
    ];
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 403]);
  });

  test('withdrawing closes it, can be retried, and allows a new one', async () => {
    const { customer, call } = await caller();
    const withdraw = () => customer.call('POST /calls/:id/withdraw', { params: call });
    expect([await withdraw(), await withdraw()]).toMatchObject(
      Array(2).fill({ status: 'closed', withdrawn: true }),
    );
    expect((await record(operator, call, 'called')).body.error.message).toMatch(/withdrawn/);
    const next = await customer.call('POST /calls', { body });
    const page = await customer.call('GET /calls', { query: { limit: 1 } });
    const rest = await customer.call('GET /calls', { query: { cursor: page.nextCursor! } });
    expect([page.items, rest.items]).toMatchObject([[{ id: next.id }], [{ id: call.id }]]);
  });
});

describe('the callback queue', () => {
  test('is live, puts subscribers first and then the oldest, and shows the open request', async () => {
    const socket = await operator.socket();
    const [first, second] = [await caller(), await caller()];
    await socket.next('changed', ({ topic }) => topic === 'calls');
    const request = await second.customer.ask();
    const subscriber = await server.customer();
    const [plan] = (await subscriber.attempt('GET /plans')).body.items;
    await subscriber.attempt('POST /subscriptions/verify', {
      body: { storeProductId: plan.storeProductId, receipt: 'local:call' },
    });
    const urgent = await subscriber.call('POST /calls', { body });
    expect(await queue()).toMatchObject([
      { id: urgent.id, priority: true },
      { id: first.call.id, openRequest: null, operator: null },
      { id: second.call.id, openRequest: { ref: request.ref, status: 'requested' } },
    ]);
  });

  test('of two operators one wins the claim, and the other learns who', async () => {
    const { call } = await caller();
    const claims = await Promise.all(
      [operator, colleague].map((by) => by.attempt('POST /operator/calls/:id/claim', { params: call })),
    );
    const [won, lost] = claims.sort((a, b) => a.status - b.status);
    expect(lost).toMatchObject({
      status: 409,
      body: { error: { message: expect.stringContaining(won!.body.operator.name) } },
    });
  });

  test('a claim holds others off until it is released or lapses', async () => {
    const { call } = await caller();
    const claim = async (by: Person) =>
      outcome(await by.attempt('POST /operator/calls/:id/claim', { params: call }));
    await claim(operator);
    await colleague.call('DELETE /operator/calls/:id/claim', { params: call });
    expect(outcome(await record(colleague, call, 'closed'))).toBe('already_claimed');
    await operator.call('DELETE /operator/calls/:id/claim', { params: call });
    expect([await claim(colleague), await claim(operator)]).toEqual([200, 'already_claimed']);
    await server.setClock(server.clock.now() + CLAIM_MS);
    expect(await claim(operator)).toBe(200);
  });

  test.each(['called', 'missed', 'closed'])(
    '%s notifies once, keeps the note private, and allows a new call',
    async (status) => {
      const { customer, call } = await caller();
      const socket = await customer.socket();
      const twice = await Promise.all([1, 2].map(() => record(operator, call, status, 'Sounded upset')));
      expect(twice.map(outcome)).toEqual([200, 200]);
      expect(outcome(await record(colleague, call, status))).toBe('bad_transition');
      expect(await socket.next('notification')).toMatchObject({ callId: call.id, requestId: null });
      const seen = [await customer.call('GET /notifications'), await customer.call('GET /calls')];
      expect(seen).toMatchObject([{ items: [{ kind: `call_${status}` }] }, { items: [{ status }] }]);
      expect(JSON.stringify(seen)).not.toContain('upset');
      const handled = await colleague.call('GET /operator/calls', { query: { status: 'handled' } });
      expect(handled.items).toMatchObject([{ operatorNote: 'Sounded upset', operator: { id: operator.id } }]);
      expect(outcome(await customer.attempt('POST /calls', { body }))).toBe(201);
    },
  );
});
