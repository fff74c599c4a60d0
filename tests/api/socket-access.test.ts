import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { appMessage, type AppMessage, type ServerMessage } from '@shared/api/socket';
import { iso } from '@shared/rules/india-time';
import { socketCloses } from '@shared/rules/socket-closes';
import { PUNE, serverForFile } from '../support';
import { worldOf } from './support/world';

const server = await serverForFile();
const members = ['owner', 'stranger', 'mechanic', 'former', 'operator'] as const;
const fixAt = (lat: number) =>
  ({ type: 'position', ...PUNE, lat, accuracyM: 5, at: iso(server.clock.now()) }) as const;

const hearers: Record<ServerMessage['type'], readonly string[]> = {
  ready: members,
  pong: members,
  'request.status': ['owner', 'mechanic'],
  'mechanic.position': ['owner'],
  notification: ['owner'],
  changed: ['owner'],
  'queue.changed': ['operator'],
  'mechanics.moved': ['operator'],
};

test('each event of a job reaches only those whom it concerns', async () => {
  const world = await worldOf(server);
  const entries = await Promise.all(members.map(async (who) => [who, await world[who].socket()] as const));
  const sockets = Object.fromEntries(entries);

  await world.advance('en_route');
  sockets.mechanic!.send(fixAt(18.52));
  await sockets.owner!.next('mechanic.position');
  await world.owner.call('POST /notifications/read-all');
  await server.services.chores.runAll();
  await Promise.all([sockets.operator!.next('mechanics.moved'), sockets.operator!.next('queue.changed')]);
  await Promise.all(entries.map(([, socket]) => socket.roundTrip()));

  for (const [type, expected] of Object.entries(hearers)) {
    const heard = members.filter((who) => sockets[who]!.all(type as ServerMessage['type']).length > 0);
    expect(heard, type).toEqual(expected);
  }
});

test('only the job’s mechanic moves its marker, and only a notification’s owner acknowledges it', async () => {
  const world = await worldOf(server);
  await world.advance('en_route');
  const missed = () => world.owner.call('GET /notifications/missed');
  const { items } = await missed();

  for (const who of ['stranger', 'former', 'operator'] as const) {
    const socket = await world[who].socket();
    socket.send(fixAt(18.5));
    for (const { id } of items) socket.send({ type: 'ack', id });
    await socket.roundTrip();
  }
  await server.services.chores.runAll();

  expect((await world.owner.call('GET /requests/:id', { params: world.request })).position).toBeNull();
  expect(items).not.toEqual([]);
  expect((await missed()).items).toEqual(items);
});

const unsigned: Record<string, AppMessage> = {
  auth: { type: 'auth', token: 'not a token' },
  ping: { type: 'ping' },
  ack: { type: 'ack', id: crypto.randomUUID() },
  position: fixAt(18.5),
};

test.for(appMessage.options.map(({ shape }) => shape.type.value))(
  'nobody’s %s closes the socket',
  async (type) => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws`);
    const heard: unknown[] = [];
    await once(
      socket.on('message', (data) => heard.push(data)),
      'open',
    );
    socket.send(JSON.stringify(unsigned[type] ?? expect.fail('State a rule for this message')));
    expect((await once(socket, 'close'))[0]).toBe(socketCloses.unauthorised);
    expect(heard).toEqual([]);
  },
);
