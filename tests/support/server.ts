import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer, type Parts } from '../../server/build-server';
import { defaults, type Config } from '../../server/core/config';
import type { TextMessage } from '../../server/core/sms';
import { localReceipts } from '../../server/demo/local-receipts';
import { movableClock } from '../../server/demo/movable-clock';
import { insertProfile } from '../../server/profiles/profiles';
import { newDatabase } from './database';
import { OPERATOR_PHONE, peopleOf, PUNE } from './people';

/** Tuesday 10:00 in India. */
export const TUESDAY_10 = '2027-01-05T04:30:00.000Z';

export interface ServerOptions {
  now?: string;
  config?: Partial<Config>;
  parts?: Partial<Parts>;
}

/** The real server, on a free port with a database of its own. Pass another's `config` to share its database. */
export async function startServer({ now = TUESDAY_10, config: overrides, parts }: ServerOptions = {}) {
  const clock = movableClock(Date.parse(now));
  const texts: TextMessage[] = [];
  const config: Config = {
    ...defaults,
    mode: 'demo',
    port: 0,
    database: overrides?.database ?? (await newDatabase()),
    secret: 'a secret that only the tests use',
    roadsFolder: join(tmpdir(), `no-roads-${randomUUID()}`),
    supportPhone: '+919000000000',
    rateLimits: false,
    logLevel: 'error',
    ...overrides,
  };
  const server = await buildServer(config, {
    clock,
    sms: { send: async (text) => void texts.push(text) },
    receiptVerifier: localReceipts,
    fixedCode: '123456',
    ...parts,
  });
  const { db, driver, chores, coverage } = server.services;
  await insertProfile(db, {
    phone: OPERATOR_PHONE,
    name: 'Test Operator',
    role: 'operator',
    createdAt: new Date(now),
  });

  return {
    ...server,
    ...peopleOf(server.url, coverage.regionAt(PUNE)?.id),
    config,
    clock,
    /** Every SMS sent. */
    texts,
    sql: (text: string, ...values: unknown[]) => driver.query<any>({ text, values }),
    /** Moves business time, and waits for whatever falls due. */
    async setClock(to: string | number) {
      clock.moveTo(new Date(to).getTime());
      await chores.runAll();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
