import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { connect } from 'node:net';
import { expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { socketCloses } from '@shared/rules/socket-closes';
import { serverForFile, serverForTest } from '../support';

const server = await serverForFile({ config: { rateLimits: true } });
const MESSAGE_TOO_BIG = 1009;

async function rawSocket({ url } = server) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  await once(socket, 'open');
  return { socket, closed: once(socket, 'close').then(([code]) => code) };
}

test('a body over 32 KB is refused, naming the limit', async () => {
  const reply = await server.nobody.attempt('POST /auth/otp/request', {
    body: { phone: '9'.repeat(33_000) },
  });
  expect(reply).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('32 KB') } },
  });
});

test.for(['/vehicles', '/assistant/attachments'])(
  'a huge body for %s is refused before it is sent',
  async (path) => {
    const { accessToken } = await server.customer();
    const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Length': 50_000_000 };
    const request = httpRequest(server.url + path, { method: 'POST', headers }).on('error', () => undefined);
    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();
    expect(response.statusCode).toBe(413);
  },
);

test('broken JSON and a broken path get their own errors', async () => {
  const post = await fetch(`${server.url}/auth/refresh`, { method: 'POST', body: '{"refreshToken":' });
  expect([post.status, (await fetch(`${server.url}/requests/%E0%A4`)).status]).toEqual([400, 404]);
});

test('a frame over 4 KB closes the socket', async () => {
  const { socket, closed } = await rawSocket();
  socket.send('x'.repeat(4097));
  expect(await closed).toBe(MESSAGE_TOO_BIG);
});

test('a socket that does not sign in is closed', async () => {
  expect(await (await rawSocket()).closed).toBe(socketCloses.unauthorised);
});

test('a flood of messages closes the socket', async () => {
  const socket = await (await server.customer()).socket();
  for (let count = 0; count < 700; count++) socket.send({ type: 'ping' });
  expect(await socket.closed).toBe(socketCloses.overLimit);
});

test('an account has ten sockets at most', async () => {
  const customer = await server.customer();
  await Promise.all(Array.from({ length: 10 }, customer.socket));
  const { socket, closed } = await rawSocket();
  socket.send(JSON.stringify({ type: 'auth', token: customer.accessToken }));
  expect(await closed).toBe(socketCloses.overLimit);
});

test('a socket that stops reading is dropped, and others carry on', async () => {
  const [slow, other] = await Promise.all([server.customer(), server.customer()]);
  const [stalled, healthy] = await Promise.all([slow.socket(), other.socket()]);
  const { hub } = server.services;
  stalled.raw.pause();
  const bulky = { type: 'pong', now: 'x'.repeat(1_000_000) } as const;
  await expect
    .poll(() => (hub.peersOf(slow.id).forEach((peer) => peer.send(bulky)), hub.peersOf(slow.id).size))
    .toBe(0);
  expect(await healthy.roundTrip()).toMatchObject({ type: 'pong' });
  stalled.close();
});

test('a socket past the ceiling gets 503, until another leaves', async () => {
  const small = await serverForTest({ config: { ceilings: { connections: 100, sockets: 2 } } });
  const customer = await small.customer();
  const [leaving] = [await customer.socket(), await customer.socket()];
  await expect(rawSocket(small)).rejects.toThrow('503');
  leaving.close();
  await vi.waitFor(() => rawSocket(small), 5000);
});

test('a connection past the ceiling is dropped, until another leaves', async () => {
  const small = await serverForTest({ config: { ceilings: { connections: 1, sockets: 1 } } });
  const holder = connect(Number(new URL(small.url).port), '127.0.0.1');
  await once(holder, 'connect');
  const health = () => once(httpRequest(`${small.url}/health`, { agent: false }).end(), 'response');
  await expect(health()).rejects.toThrow(/hang up|ECONNRESET|EPIPE/);
  holder.destroy();
  const [response] = await vi.waitFor(health, 5000);
  expect(response.resume().statusCode).toBe(200);
});
