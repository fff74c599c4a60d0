import { expect, test } from 'vitest';
import { PUNE, serverForFile } from '../support';

const server = await serverForFile({ config: { rateLimits: true } });

test('one job runs through all three roles, and the customer watches it', async () => {
  const [customer, mechanic, operator] = await Promise.all([
    server.customer(),
    server.mechanic(),
    server.operator(),
  ]);
  const [watching, riding, desk] = await Promise.all([
    customer.socket(),
    mechanic.socket(),
    operator.socket(),
  ]);
  const params = await customer.ask();
  await desk.next('queue.changed');
  expect((await operator.call('GET /operator/queue')).items.map(({ id }) => id)).toEqual([params.id]);

  await server.assign(params, mechanic);
  expect((await mechanic.call('GET /jobs')).items).toMatchObject([
    { ref: params.ref, customer: { phone: customer.phone } },
  ]);
  await mechanic.call('POST /requests/:id/status', { params, body: { status: 'en_route' } });
  riding.send({
    type: 'position',
    lat: PUNE.lat + 0.04,
    lng: PUNE.lng,
    accuracyM: 8,
    at: new Date(server.clock.now()),
  });
  expect(await watching.next('mechanic.position')).toMatchObject({ requestId: params.id, etaMin: 11 });

  for (const status of ['arrived', 'completed'] as const)
    await mechanic.call('POST /requests/:id/status', { params, body: { status } });
  await customer.call('POST /requests/:id/rating', { params, body: { rating: 4 } });
  const { events, ...request } = await customer.call('GET /requests/:id', { params });
  expect(events.map(({ status }) => status)).toEqual([
    'requested',
    'assigned',
    'en_route',
    'arrived',
    'completed',
  ]);
  expect(request).toMatchObject({
    outcome: 'fixed',
    position: null,
    mechanic: { verified: true, rating: 4, phone: null },
  });
  expect((await customer.call('GET /requests')).items).toMatchObject([{ id: params.id, rating: 4 }]);
  await watching.roundTrip();
  expect(watching.all('notification')).toHaveLength(4);
});
