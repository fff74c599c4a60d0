import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from '@jest/globals';
import type { RouteInput, RouteKey, RouteReply } from '@shared/api/routes';
import type { Profile } from '@shared/api/profiles';
import type { Tokens } from '@shared/api/auth';
import axios from 'axios';
import { outputOf } from '../../../scripts/lib/output-of';

const TUESDAY_AT_TEN = '2027-01-12T04:30:00Z';
export const OPERATOR_PHONE = '+919000000001';

/** Runs the built server, with an empty demo of its own, for the tests of one file. */
export function withServer(clock = TUESDAY_AT_TEN): void {
  let stop = async () => {};
  beforeAll(async () => {
    const data = mkdtempSync(join(tmpdir(), 'roadside-app-'));
    const command = require.resolve('../../../dist/server/roadside.js');
    const flags = ['--empty', '--no-rate-limit', '--port', '0', '--data', data, '--clock', clock];
    const child = spawn(process.execPath, [command, 'demo', ...flags]);
    const output = outputOf(child);
    stop = async () => {
      child.kill();
      await output.exited;
      rmSync(data, { recursive: true });
    };
    [process.env.EXPO_PUBLIC_API_URL] = await output.waitFor(/http:\/\/127\.0\.0\.1:\d+/);
  });
  afterAll(() => stop());
}

type Call = <Key extends RouteKey>(route: Key, input?: RouteInput<Key>) => Promise<RouteReply<Key>>;

const caller = (accessToken?: string) =>
  (async (route: string, { params = {}, query, body }: Record<string, any> = {}) => {
    const [method, path = ''] = route.split(' ');
    const reply = await axios.request({
      baseURL: process.env.EXPO_PUBLIC_API_URL,
      method,
      url: path.replace(/:(\w+)/g, (_, name) => params[name]),
      params: query,
      data: body,
      headers: { Authorization: accessToken && `Bearer ${accessToken}` },
      validateStatus: null,
    });
    if (reply.status >= 400) throw new Error(`${route}: ${JSON.stringify(reply.data)}`);
    return reply.data;
  }) as Call;

export interface Person extends Tokens {
  profile: Profile;
  /** Calls the server as this person, beside the app. */
  call: Call;
}

/** Signs in over HTTP, and sets up a customer's profile if the number is new. */
export async function signIn(phone: string, name = 'Sample Customer'): Promise<Person> {
  await caller()('POST /auth/otp/request', { body: { phone } });
  const { profile, ...tokens } = await caller()('POST /auth/otp/verify', { body: { phone, code: '123456' } });
  const call = caller(tokens.accessToken);
  return { ...tokens, call, profile: profile ?? (await call('POST /me', { body: { name } })) };
}
