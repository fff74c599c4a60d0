import { setTimeout as pause } from 'node:timers/promises';
import type { RequestDetail } from '@shared/api/requests';
import type { Status } from '@shared/rules/status';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { agree, applyStatus, copiesIn } from '../../app/lib/resources/request-copies';
import type { Entries } from '../../app/lib/resources/store';
import { freePort } from '../../scripts/lib/free-port';
import {
  newPostgresDatabase,
  requestBody,
  serverForTest,
  startServer,
  TUESDAY_10,
  type Person,
} from '../support';
import { spawnDemo, tempFolder } from '../support/roadside-process';

const CUSTOMERS = 20;
const REQUESTS_EACH = 10;
const STEPS = ['assigned', 'en_route', 'arrived', 'in_progress', 'completed'] as const;
const CHANGES = CUSTOMERS * REQUESTS_EACH * STEPS.length;
const KILLS_AFTER = [230, 510, 990];
const cutsSocket = fc
  .sample(fc.integer({ min: 0, max: 4 }), { seed: 4, numRuns: CHANGES })
  .map((roll) => roll === 0);

/** Repeats a call that the network failed, as an app does. A refusal is a real failure. */
async function untilAnswered<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
      await pause(100);
    }
  }
}

/** A customer's open app. It learns only from its socket and a re-fetch on connect, merged by the app's own code. */
function openDevice(url: string, customer: Person) {
  const alerts: string[] = [];
  let held: Entries = {};
  let socket: WebSocket;
  let open = true;

  async function refetch() {
    const data = await untilAnswered(() => customer.call('GET /requests'));
    held = agree({ list: { route: 'GET /requests', cached: false, data } }, held);
  }

  function connect() {
    socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
    socket.on('open', () => socket.send(JSON.stringify({ type: 'auth', token: customer.accessToken })));
    socket.on('error', () => undefined).on('close', () => setTimeout(() => open && connect(), 100));
    socket.on('message', (data) => {
      const message = JSON.parse(String(data));
      if (message.type === 'request.status') held = applyStatus(held, message);
      if (message.type === 'notification') alerts.push(message.id);
      if (message.type === 'ready' || message.type === 'request.status') void refetch();
    });
  }

  connect();
  onTestFinished(() => ((open = false), socket.terminate()));
  return {
    alerts,
    cut: () => socket.terminate(),
    statuses: () =>
      Object.values(held)
        .flatMap(copiesIn)
        .map(({ status }) => status),
  };
}

test('1,000 status changes with sockets cut and the server killed: true statuses, and one inbox row each', async () => {
  const flags = ['--empty', '--no-rate-limit', '--clock', TUESDAY_10, '--data', tempFolder()];
  flags.push('--port', String(await freePort()), '--database-url', await newPostgresDatabase());
  let server = await spawnDemo(...flags);
  const operator = await server.operator();
  const pairs = await Promise.all(
    Array.from({ length: CUSTOMERS }, async () => {
      const [customer, mechanic] = [await server.customer(), await server.mechanic()];
      return { customer, mechanic, device: openDevice(server.url, customer) };
    }),
  );

  let changes = 0;
  async function advance(
    { mechanic, device }: (typeof pairs)[number],
    params: RequestDetail,
    status: Status,
  ) {
    await untilAnswered(() =>
      status === 'assigned'
        ? operator.call('POST /operator/requests/:id/assign', { params, body: { mechanicId: mechanic.id } })
        : mechanic.call('POST /requests/:id/status', { params, body: { status } }),
    );
    if (cutsSocket[changes++]) device.cut();
    if (!KILLS_AFTER.includes(changes)) return;
    await server.kill('SIGKILL');
    server = await spawnDemo(...flags);
  }

  await Promise.all(
    pairs.map(async (pair) => {
      for (let count = 0; count < REQUESTS_EACH; count++) {
        const input = { body: requestBody(pair.customer.vehicle.id), idempotencyKey: `request-${count}` };
        const request = await untilAnswered(() => pair.customer.call('POST /requests', input));
        for (const status of STEPS) await advance(pair, request, status);
      }
    }),
  );

  expect(changes).toBe(1000);
  for (const { customer, device } of pairs) {
    await expect.poll(device.statuses).toEqual(Array(REQUESTS_EACH).fill('completed'));
    const { items } = await untilAnswered(() =>
      customer.call('GET /notifications', { query: { limit: 100 } }),
    );
    expect(items.map(({ kind }) => kind).reverse()).toEqual(Array(REQUESTS_EACH).fill(STEPS).flat());
    expect(new Set(device.alerts).size).toBe(device.alerts.length);
  }
}, 300_000);

test('a queued text survives a restart, and two instances send it once', async () => {
  const config = { database: { kind: 'postgres', url: await newPostgresDatabase() } } as const;
  const first = await startServer({ config });
  const { customer } = await first.job();
  await first.close();
  const instances = [await serverForTest({ config }), await serverForTest({ config })];
  await Promise.all(instances.map((instance) => instance.setClock('2027-01-05T04:35:00Z')));
  const texts = [first, ...instances].flatMap(({ texts }) => texts).filter(({ to }) => to === customer.phone);
  expect(texts).toMatchObject([{ template: 'assigned.en' }]);
});
