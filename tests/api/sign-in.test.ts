import { SignJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { socketCloses } from '@shared/rules/socket-closes';
import { createTokenMint } from '../../server/auth/tokens';
import { clientOf, newPhone, openSocket, serverForFile, serverForTest } from '../support';

const realCodes = { parts: { fixedCode: undefined }, config: { rateLimits: true, proxyHops: 1 } };
const server = await serverForFile(realCodes);

const ask = (phone: string, headers?: object) =>
  server.nobody.attempt('POST /auth/otp/request', { body: { phone }, headers });
const verify = (phone: string, code: string) =>
  server.nobody.attempt('POST /auth/otp/verify', { body: { phone, code } });
const refresh = (refreshToken: string) =>
  server.nobody.attempt('POST /auth/refresh', { body: { refreshToken } });
const another = (code: string) => (code === '000000' ? '000001' : '000000');

async function codeFor(phone: string) {
  await ask(phone);
  return /\d{6}/.exec(server.texts.findLast(({ to }) => to === phone)!.text)![0];
}

async function signIn() {
  const phone = newPhone();
  const { body } = await verify(phone, await codeFor(phone));
  const client = clientOf(server.url, body.accessToken);
  await client.call('POST /me', { body: { name: 'Test Customer' } });
  return { ...client, ...body };
}

describe('codes', () => {
  test('differ, are stored hashed, and come in the phone’s language with a template', async () => {
    const phones = Array.from({ length: 5 }, newPhone);
    const codes = await Promise.all(phones.map(codeFor));
    expect(new Set(codes).size).toBeGreaterThan(3);
    const stored = JSON.stringify(await server.sql('select phone_hash, code_hash from sign_in_codes'));
    for (const secret of [...codes, ...phones]) expect(stored).not.toContain(secret);

    await ask(newPhone(), { 'Accept-Language': 'mr' });
    expect(server.texts.at(-1)).toMatchObject({
      template: 'sign_in_code.mr',
      text: expect.stringContaining('कोड'),
    });
  });

  test('work once, even at the same instant, and only for their own number', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    expect((await verify(newPhone(), code)).status).toBe(400);
    const replies = await Promise.all([verify(phone, code), verify(phone, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('last ten minutes', async () => {
    const [early, late] = [newPhone(), newPhone()];
    const codes = await Promise.all([early, late].map(codeFor));
    const age = (by: string) =>
      server.sql(`update sign_in_codes set expires_at = expires_at - $1::interval`, by);
    await age('9 minutes');
    expect((await verify(early, codes[0]!)).status).toBe(200);
    await age('1 minute');
    expect((await verify(late, codes[1]!)).status).toBe(400);
  });

  test('five wrong tries stop even the right code, and say how long to wait', async () => {
    const phone = newPhone();
    const code = await codeFor(phone);
    for (let tries = 0; tries < 5; tries++) expect((await verify(phone, another(code))).status).toBe(400);
    const { status, headers } = await verify(phone, code);
    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(500);
  });

  test('five sends are counted however the number is typed', async () => {
    const statuses = [];
    for (const typed of [
      '7123456789',
      '07123456789',
      '+91 71234 56789',
      '917123456789',
      '७१२३४५६७८९',
      '71234-56789',
    ])
      statuses.push((await ask(typed)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('an address has a wide limit of its own, which a forged header does not dodge', async () => {
    const from = (addresses: string) => ask(newPhone(), { 'X-Forwarded-For': addresses });
    expect((await from('203.0.113.7')).status).toBe(200);
    await server.sql(`update rate_limits set points = 999 where key like 'address:%' and points = 1`);
    expect((await from('203.0.113.7')).status).toBe(200);
    expect((await from('198.51.100.1, 203.0.113.7')).status).toBe(429);
    expect((await from('203.0.113.8')).status).toBe(200);
  });

  test('sends that the gateway refuses count for nothing, and leave the last code good', async () => {
    const gateway = { failure: undefined as Error | undefined, code: '' };
    async function send({ text }: { text: string }) {
      if (gateway.failure?.name !== 'Error') gateway.code = text.slice(0, 6);
      if (gateway.failure) throw gateway.failure;
    }
    const { nobody } = await serverForTest({
      parts: { fixedCode: undefined, sms: { send } },
      config: { rateLimits: true, dailyTexts: { codes: 2, alerts: 0 }, logLevel: 'silent' },
    });
    const phone = newPhone();
    const request = async () => (await nobody.attempt('POST /auth/otp/request', { body: { phone } })).status;
    const signInWithLast = () =>
      nobody.call('POST /auth/otp/verify', { body: { phone, code: gateway.code } });
    await request();
    gateway.failure = new Error('refused');
    for (let count = 0; count < 6; count++) expect(await request()).toBe(503);
    await signInWithLast();

    gateway.failure = new DOMException('slow', 'TimeoutError');
    expect([await request(), await request()]).toEqual([503, 429]);
    await signInWithLast();
  });

  test('a daily cap bounds the bill', async () => {
    const capped = await serverForTest({
      ...realCodes,
      config: { rateLimits: true, dailyTexts: { codes: 2, alerts: 0 } },
    });
    const send = () => capped.nobody.attempt('POST /auth/otp/request', { body: { phone: newPhone() } });
    expect([await send(), await send(), await send()].map(({ status }) => status)).toEqual([200, 200, 429]);
    expect(capped.texts).toHaveLength(2);
  });
});

describe('tokens', () => {
  test('a refresh token is good until its successor is used; reuse after that ends the sign-in', async () => {
    const person = await signIn();
    await refresh(person.refreshToken);
    const afterLostReply = await refresh(person.refreshToken);
    const latest = await refresh(afterLostReply.body.refreshToken);
    expect(latest.status).toBe(200);

    expect((await refresh(person.refreshToken)).status).toBe(401);
    expect((await refresh(latest.body.refreshToken)).status).toBe(401);
    expect((await clientOf(server.url, latest.body.accessToken).attempt('GET /me')).status).toBe(401);
  });

  test('sign-out ends both tokens and the socket at once', async () => {
    const person = await signIn();
    const socket = await openSocket(server.url, person.accessToken);
    await person.call('POST /auth/sign-out', { body: { refreshToken: person.refreshToken } });
    expect((await person.attempt('GET /me')).status).toBe(401);
    expect((await refresh(person.refreshToken)).status).toBe(401);
    expect(await socket.closed).toBe(socketCloses.unauthorised);
  });

  test('unsigned, wrongly signed and swapped tokens are refused', async () => {
    const { accessToken, refreshToken } = await signIn();
    const payload = accessToken.split('.')[1];
    const wrongKey = await new SignJWT(JSON.parse(atob(payload)))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32));
    for (const token of [`${btoa('{"alg":"none"}')}.${payload}.`, wrongKey, refreshToken])
      expect((await clientOf(server.url, token).attempt('GET /me')).status).toBe(401);
    for (const token of [accessToken, refreshToken.replace('.1.', '.2.')])
      expect((await refresh(token)).status).toBe(401);
  });

  test('an access token expires, and takes its socket with it', async () => {
    const customer = await signIn();
    const mint = await createTokenMint({ ...server.config, accessTokenSeconds: 3 });
    const { accessToken } = await mint.issue(customer.refreshToken.split('.')[0]!, 1);
    expect(await (await openSocket(server.url, accessToken)).closed).toBe(socketCloses.unauthorised);
    await expect
      .poll(async () => (await clientOf(server.url, accessToken).attempt('GET /me')).status)
      .toBe(401);
  });
});
