import { expect, test } from 'vitest';
import { serverForFile } from '../support';

const server = await serverForFile();
const bike = { type: 'bike', make: 'Bajaj', model: 'Pulsar', year: 2019, regNo: 'mh 14 cd 0042' } as const;

test('a plate is tidied, and unique for its owner alone', async () => {
  const [owner, other] = await Promise.all([server.customer(), server.customer()]);
  expect(await owner.call('POST /vehicles', { body: bike })).toMatchObject({ regNo: 'MH14CD0042' });
  expect(await owner.attempt('POST /vehicles', { body: bike })).toMatchObject({
    status: 409,
    body: { error: { field: 'regNo' } },
  });
  expect((await other.attempt('POST /vehicles', { body: bike })).status).toBe(201);
});

test.each([
  ['year', 19],
  ['make', '  '],
  ['type', 'truck'],
  ['regNo', undefined],
])('a bad %s is a field error', async (field, value) => {
  const { status, body } = await (
    await server.customer()
  ).attempt('POST /vehicles', { body: { ...bike, [field]: value } });
  expect([status, body.error.code, body.error.field]).toEqual([400, 'invalid', field]);
});

test('a vehicle cannot be deleted during its request, and history keeps its own copy', async () => {
  const customer = await server.customer();
  const params = customer.vehicle;
  const request = await customer.ask();
  await customer.call('PATCH /vehicles/:id', { params, body: { model: 'Dio' } });
  expect((await customer.attempt('DELETE /vehicles/:id', { params })).body.error.code).toBe('open_request');
  await customer.call('POST /requests/:id/status', { params: request, body: { status: 'cancelled' } });
  await customer.call('DELETE /vehicles/:id', { params });
  expect((await customer.call('GET /vehicles')).items).toEqual([]);
  expect(await customer.call('GET /requests/:id', { params: request })).toMatchObject({
    vehicleId: null,
    vehicle: { model: 'Activa' },
  });
});
