import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { expect, test } from 'vitest';
import { busTopic } from '../../server/core/bus';
import { clientOf, newPhone, openSocket, serverForTest, startServer, type ServerOptions } from '../support';

async function twoInstances(options?: ServerOptions) {
  const a = await serverForTest(options);
  return [a, await serverForTest({ ...options, config: a.config })] as const;
}

test('timed work happens once, however many instances run it', async () => {
  const [a, b] = await twoInstances();
  const customer = await a.customer();
  const request = await customer.ask();
  await Promise.all([a, b].map((instance) => instance.setClock('2027-01-05T18:00:00+05:30')));
  const { events } = await customer.call('GET /requests/:id', { params: request });
  expect(events.map(({ status }) => status)).toEqual(['requested', 'expired']);
  expect((await customer.call('GET /notifications')).items).toHaveLength(1);
});

test('sends and wrong tries are counted across instances', async () => {
  const instances = await twoInstances({ config: { rateLimits: true } });
  const body = { phone: newPhone(), code: '000000' };
  for (const [route, usual] of [
    ['POST /auth/otp/request', 200],
    ['POST /auth/otp/verify', 400],
  ] as const) {
    const replies = await Promise.all(
      Array.from({ length: 8 }, (_, turn) => instances[turn % 2]!.nobody.attempt(route, { body })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([...Array(5).fill(usual), 429, 429, 429]);
  }
});

test('deleting an account closes its socket on another instance', async () => {
  const [a, b] = await twoInstances();
  const customer = await a.customer();
  const socket = await openSocket(b.url, customer.accessToken);
  await customer.call('DELETE /me');
  await socket.closed;
  expect((await clientOf(b.url, customer.accessToken).attempt('GET /me')).status).toBe(401);
});

test('a lost LISTEN connection comes back, makes apps fetch again, and carries events', async () => {
  const [a, b] = await twoInstances();
  const { customer, mechanic, request } = await a.job();
  const socket = await openSocket(b.url, customer.accessToken);
  await a.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name like 'roadside %'`);
  await socket.next('ready');
  await mechanic.call('POST /requests/:id/status', { params: request, body: { status: 'en_route' } });
  expect(await socket.next('request.status', ({ version }) => version > request.version)).toMatchObject({
    status: 'en_route',
  });
});

test('events that could not be sent make the other instances’ apps fetch again', async () => {
  const [a, b] = await twoInstances();
  const socket = await (await b.customer()).socket();
  a.services.bus.publish(busTopic<string>('too long for NOTIFY'), 'x'.repeat(9000));
  await socket.next('ready');
  expect(socket.all('ready')).toHaveLength(2);
});

test('shutdown lets a request in hand finish, and takes no more', async () => {
  const server = await startServer();
  const { accessToken } = await server.customer();
  const headers = { Authorization: `Bearer ${accessToken}`, Expect: '100-continue' };
  const slow = httpRequest(`${server.url}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');

  const closing = server.close();
  await expect(server.nobody.call('GET /health')).rejects.toThrow();
  const [response] = await once(slow.end('{"name": "Late Comer"}'), 'response');
  expect(response.resume().statusCode).toBe(200);
  await closing;
});
