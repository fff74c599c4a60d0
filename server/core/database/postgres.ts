import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import type { Driver, Listener, Query } from './driver';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_MS = 500;
const MIGRATION_LOCK = 46_000_001;

export function openPostgres(url: string, log: Log): Driver {
  const settings = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE });
  const noteLoss = (err: Error): void => log.warn({ err }, 'Database connection lost');
  // Unheard, the error of an idle or checked-out connection would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', noteLoss));
  let listening: pg.Client | undefined;
  let closed = false;

  async function connectListener(channel: string, listener: Listener): Promise<void> {
    const client = (listening = new pg.Client(settings));
    client.on('error', noteLoss).on('notification', ({ payload }) => payload && listener.onMessage(payload));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once('end', () => void recoverListener(channel, listener));
  }

  async function recoverListener(channel: string, listener: Listener): Promise<void> {
    while (!closed) {
      try {
        await connectListener(channel, listener);
        return listener.onRecovered();
      } catch {
        await sleep(RECONNECT_MS);
      }
    }
  }

  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    query: async <Row>(query: Query) => (await pool.query(query)).rows as Row[],
    listen: connectListener,
    async migrate(migrationsFolder) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle({ client }), { migrationsFolder });
      } finally {
        // Ending the connection frees the lock, whatever went wrong.
        client.release(true);
      }
    },
    async close() {
      closed = true;
      await Promise.all([listening?.end(), pool.end()]);
    },
  };
}
