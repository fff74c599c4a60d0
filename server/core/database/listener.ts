import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Log } from '../log';
import type { Listener } from './driver';

const ROLL_CALL_MS = 1000;
const ANSWER_WITHIN_MS = 10_000;

const ROLL_CALL = `select substr(application_name, length($1) + 2) as name from pg_stat_activity
  where datname = current_database() and starts_with(application_name, $1 || ' ')`;

/**
 * Keeps one connection listening, and returns the function that ends it. The roll call finds instances
 * that have gone, and also proves this connection alive, which a cut network would not otherwise show.
 */
export async function keepListening(
  settings: pg.ClientConfig,
  log: Log,
  { channel, name, onMessage, onRecovered, onRollCall }: Listener,
): Promise<() => Promise<void>> {
  const ending = new AbortController();

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({ ...settings, query_timeout: ANSWER_WITHIN_MS });
    // The next roll call fails on the same error.
    client.on('error', () => undefined).on('notification', ({ payload }) => payload && onMessage(payload));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      await client.query(`select set_config('application_name', $1, false)`, [`${channel} ${name}`]);
      return client;
    } catch (error) {
      void client.end();
      throw error;
    }
  }

  async function watch(client: pg.Client | undefined): Promise<void> {
    while (!ending.signal.aborted) {
      try {
        if (!client) {
          client = await connect();
          onRecovered();
        }
        const { rows } = await client.query<{ name: string }>(ROLL_CALL, [channel]);
        onRollCall(rows.map((row) => row.name));
      } catch (err) {
        if (client) log.warn({ err }, 'The connection that listens for events was lost');
        void client?.end();
        client = undefined;
      }
      await sleep(ROLL_CALL_MS, undefined, ending).catch(() => undefined);
    }
    await client?.end();
  }

  const watching = watch(await connect());
  return () => (ending.abort(), watching);
}
