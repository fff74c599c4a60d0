import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newPhone, serverForFile } from '../support';

const server = await serverForFile();
const operator = await server.operator();
const regionId = await server.puneId();

type Identified = { id: string };
const add = (details: object = {}) =>
  operator.attempt('POST /operator/mechanics', {
    body: { phone: newPhone(), name: 'Test Mechanic', regionId, vehicleTypes: ['bike'], ...details },
  });
const change = (params: Identified, body: object) =>
  operator.attempt('PATCH /operator/mechanics/:id', { params, body });
const remove = (params: Identified) => operator.attempt('DELETE /operator/mechanics/:id', { params });
const listed = async (query: object) =>
  (await operator.attempt('GET /operator/mechanics', { query })).body.items.map(({ id }: Identified) => id);
const refusal = (code: string) => ({ status: 409, body: { error: { code } } });

test('a mechanic is added unverified, and found by name or number as typed', async () => {
  const { status, body } = await add({ phone: '०७१२३४ ५६७८९', name: 'नमुना 100%', verified: true });
  expect([status, body]).toMatchObject([201, { phone: '+917123456789', verified: false, jobs: 0 }]);
  await server.mechanic();
  for (const search of ['नमुना', '%', '071234 56789', '२३४ ५६७'])
    expect(await listed({ search })).toEqual([body.id]);
  expect(await listed({ only: 'unverified' })).toEqual([body.id]);
  expect(await listed({ only: 'on_duty' })).toEqual([]);
});

test('staff, and a customer with an open request, cannot be added', async () => {
  const { customer, mechanic } = await server.job();
  expect(await add({ phone: operator.phone })).toMatchObject(refusal('already_staff'));
  expect(await add({ phone: mechanic.phone })).toMatchObject(refusal('already_staff'));
  expect(await add({ phone: customer.phone })).toMatchObject(refusal('open_request'));
});

test.each([
  ['regionId', randomUUID()],
  ['vehicleTypes', []],
  ['name', ' '],
])('a bad %s is refused, and the customer stays one', async (field, value) => {
  const customer = await server.customer();
  const reply = await add({ phone: customer.phone, [field]: value });
  expect(reply).toMatchObject({ status: 400, body: { error: { field } } });
  expect(await customer.call('GET /me')).toMatchObject({ role: 'customer' });
});

test('a mechanic who is moved can no longer be sent in the old region', async () => {
  const ring = [
    [75, 17],
    [75.1, 17],
    [75.1, 17.1],
    [75, 17],
  ];
  const { body: elsewhere } = await operator.attempt('POST /operator/regions', {
    body: { name: 'Elsewhere', polygon: { type: 'Polygon', coordinates: [ring] } },
  });
  const mechanic = await server.mechanic();
  expect((await change(mechanic, { regionId: randomUUID() })).body.error.field).toBe('regionId');
  await change(mechanic, { regionId: elsewhere.id });
  expect((await change(mechanic, {})).body).toMatchObject({ regionName: 'Elsewhere', verified: true });
  expect(await listed({ regionId: elsewhere.id })).toEqual([mechanic.id]);

  const request = await (await server.customer()).ask();
  await expect(server.assign(request, mechanic)).rejects.toThrow('not_eligible');
  const { excluded } = await operator.call('GET /operator/requests/:id/candidates', { params: request });
  expect(excluded.at(-1)).toMatchObject({ mechanicId: mechanic.id, obstacles: ['other_region'] });
});

test.each([
  ['en_route', 'requested'],
  ['arrived', 'arrived'],
] as const)('withdrawing verification leaves a job that was %s as %s', async (before, status) => {
  const { customer, mechanic, request } = await server.job(before);
  await change(mechanic, { verified: false });
  expect(await customer.call('GET /requests/:id', { params: request })).toMatchObject({ status });
});

test('a corrected name reaches the mechanic’s own profile and their customer', async () => {
  const { customer, mechanic, request } = await server.job();
  expect((await change(mechanic, { name: ' ' })).body.error.field).toBe('name');
  expect((await change(mechanic, { name: ' Corrected Name ' })).body).toMatchObject({ verified: true });
  expect((await mechanic.call('GET /me')).name).toBe('Corrected Name');
  expect((await customer.call('GET /requests/:id', { params: request })).mechanic?.name).toBe(
    'Corrected Name',
  );
  expect((await change(customer, { name: 'Not Staff' })).status).toBe(404);
});

test('a mechanic is removed only with empty hands, and comes back unverified', async () => {
  const { customer, mechanic, request } = await server.job();
  expect(await remove(mechanic)).toMatchObject(refusal('open_request'));
  expect((await change(mechanic, {})).body).toMatchObject({ verified: true, jobs: 1 });

  await customer.call('POST /requests/:id/status', { params: request, body: { status: 'cancelled' } });
  expect((await remove(mechanic)).status).toBe(204);
  expect((await mechanic.attempt('GET /duty')).status).toBe(403);
  expect((await change(mechanic, { verified: true })).status).toBe(404);
  expect(await listed({})).not.toContain(mechanic.id);
  expect((await add({ phone: mechanic.phone })).body).toMatchObject({ id: mechanic.id, verified: false });
});

test('only a mechanic can be removed here', async () => {
  for (const other of [operator, await server.customer(), { id: randomUUID() }])
    expect((await remove(other)).status).toBe(404);
});

test('a sign-out that arrives late leaves a newer sign-in on duty', async () => {
  const mechanic = await server.mechanic();
  const [second, third] = [await server.signIn(mechanic.phone), await server.signIn(mechanic.phone)];
  await third.call('POST /duty', { body: { onDuty: true } });
  await server.nobody.call('POST /auth/sign-out', {
    body: { refreshToken: mechanic.refreshToken, secondsAgo: 600 },
  });
  expect(await third.call('GET /duty')).toMatchObject({ onDuty: true });
  await server.nobody.call('POST /auth/sign-out', { body: { refreshToken: second.refreshToken } });
  expect(await third.call('GET /duty')).toMatchObject({ onDuty: false });
});
