import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Log } from '../log';
import type { Driver, Query } from './driver';
import { keepListening } from './listener';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK = 46_000_001;

export function openPostgres(url: string, log: Log): Driver {
  const settings = { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  // Every query here is short: compiling one would take longer than running it.
  const pool = new pg.Pool({ ...settings, max: POOL_SIZE, options: '-c jit=off' });
  const noteLoss = (err: Error): void => log.warn({ err }, 'Database connection lost');
  // Unheard, the error of an idle or checked-out connection would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', noteLoss));
  let stopListening: (() => Promise<void>) | undefined;

  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    query: async <Row>(query: Query) => (await pool.query(query)).rows as Row[],
    listen: async (listener) => void (stopListening = await keepListening(settings, log, listener)),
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
      await Promise.all([stopListening?.(), pool.end()]);
    },
  };
}
