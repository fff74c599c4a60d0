import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { Agent, setGlobalDispatcher } from 'undici';
import { onTestFinished } from 'vitest';
import { nextOpening } from '@shared/rules/hours';
import type { TextMessage } from '../../../server/core/sms';
import { clientOf, newPostgresDatabase, openSocket } from '../../support';
import { spawnRoadside, tempFolder } from '../../support/roadside-process';

export const GATEWAY_TOKEN = 'the-gateway-token';

/** A gateway that keeps what it is sent, and answers with `status`. */
async function startGateway() {
  const gateway = { url: '', status: 200, texts: [] as TextMessage[] };
  const server = createServer(async (request, response) => {
    const isTrusted = request.headers.authorization === `Bearer ${GATEWAY_TOKEN}`;
    if (isTrusted) gateway.texts.push((await json(request)) as TextMessage);
    response.writeHead(isTrusted ? gateway.status : 401).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  gateway.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/send`;
  return gateway;
}

function makeCertificate() {
  const folder = tempFolder();
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-keyout', key, '-out', cert], { stdio: 'ignore' });
  return { cert, key };
}

/** What an owner supplies to `roadside serve`: a database, a secret, an SMS gateway and a certificate. */
export async function liveService() {
  const gateway = await startGateway();
  const { cert, key } = makeCertificate();
  const ca = readFileSync(cert);
  setGlobalDispatcher(new Agent({ connect: { ca } }));
  const leadMs = nextOpening(Date.now()) - Date.now();
  const env = {
    DATABASE_URL: await newPostgresDatabase(),
    ROADSIDE_SECRET: randomBytes(32).toString('base64'),
    METRICS_TOKEN: randomBytes(32).toString('base64'),
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_TOKEN: GATEWAY_TOKEN,
    SUPPORT_PHONE: '1800 000 000',
    TLS_CERT_FILE: cert,
    TLS_KEY_FILE: key,
    HOST: '127.0.0.1',
    PORT: '0',
    ROADS_DIR: tempFolder(),
    NODE_OPTIONS: `--import=${new URL('shift-time.js', import.meta.url)}`,
    TEST_CLOCK_LEAD_MS: String(leadMs),
  };
  const codeOf = (phone: string) => /\d{6}/.exec(gateway.texts.findLast(({ to }) => to === phone)!.text)![0];

  async function startInstance() {
    const instance = spawnRoadside(['serve'], env);
    const [url] = await instance.waitFor(/https:\/\/[\d.]+:\d+/);
    const nobody = clientOf(url);

    async function signIn(phone: string) {
      await nobody.call('POST /auth/otp/request', { body: { phone } });
      const session = await nobody.call('POST /auth/otp/verify', { body: { phone, code: codeOf(phone) } });
      const client = clientOf(url, session.accessToken);
      if (!session.profile) await client.call('POST /me', { body: { name: 'Test Customer' } });
      return { ...client, ...session, socket: () => openSocket(url, session.accessToken, { ca }) };
    }
    return { ...instance, url, nobody, signIn };
  }

  return { env, ca, gateway, codeOf, startInstance, now: () => new Date(Date.now() + leadMs).toISOString() };
}
