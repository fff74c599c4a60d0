import { expect, test } from 'vitest';
import { routes } from '@shared/api/routes';
import published from '../../docs/openapi.json';
import { clientOf, serverForFile } from '../support';

const metricsToken = 'a token that only the scraper knows';
const server = await serverForFile({ config: { metricsToken } });

test('an operator’s changes are audited, without free text or phones; reads and refusals are not', async () => {
  const { mechanic, request } = await server.job();
  const operator = await server.operator();
  await operator.call('POST /requests/:id/status', {
    params: request,
    body: { status: 'cancelled', reason: 'A private reason' },
  });
  await operator.attempt('POST /requests/:id/status', { params: request, body: { status: 'arrived' } });
  await operator.call('GET /operator/queue');

  const { items } = await operator.call('GET /operator/audit');
  expect(items.map(({ action, subjectId, detail }) => [action, subjectId, detail])).toEqual([
    ['POST /requests/:id/status', request.id, { status: 'cancelled' }],
    ['POST /operator/requests/:id/assign', request.id, { mechanicId: mechanic.id }],
    ['PATCH /operator/mechanics/:id', mechanic.id, { verified: true }],
    ['POST /operator/mechanics', mechanic.id, { regionId: request.regionId, vehicleTypes: ['bike', 'car'] }],
  ]);
  expect(items[0]).toMatchObject({ actorId: operator.id, actorName: 'Test Operator' });
});

test('metrics need their own token, and count routes, sockets and the queue', async () => {
  const customer = await server.customer();
  await Promise.all([customer.ask(), customer.socket()]);
  for (const client of [server.nobody, await server.operator()])
    expect((await client.attempt('GET /metrics')).status).toBe(401);

  const text = String((await clientOf(server.url, metricsToken).attempt('GET /metrics')).body);
  expect(text).toMatch(
    /^roadside_http_request_duration_seconds_count{route="POST \/requests",status="201"} \d/m,
  );
  expect(text).toMatch(/^roadside_queue_length 1$/m);
  expect(text).toMatch(/^roadside_sockets 1$/m);
});

test('the OpenAPI file has every route, and the copy in docs/ is current', async () => {
  const { body, headers } = await server.nobody.attempt('GET /openapi.json');
  const operations = Object.values<object>(body.paths).flatMap(Object.keys);
  expect(operations).toHaveLength(Object.keys(routes).length);
  expect(headers.get('X-Request-Id')).toMatch(/^[0-9a-f-]{36}$/);
  expect(published, 'Run `npm run openapi`').toEqual(body);
});
