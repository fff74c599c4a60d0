import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Drizzle, on either database; a transaction has the same type. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Query {
  /** A named query is planned once per connection. */
  name?: string;
  text: string;
  values: unknown[];
}

export interface Listener {
  channel: string;
  /** Tells this instance from the others. */
  name: string;
  onMessage: (payload: string) => void;
  /** The connection was lost and is back. */
  onRecovered: () => void;
  /** Told every second of the names of all that listen. */
  onRollCall: (names: string[]) => void;
}

/** What differs between PostgreSQL and the embedded database. */
export interface Driver {
  db: Db;
  query: <Row>(query: Query) => Promise<Row[]>;
  /** Absent on the embedded database, which has one process. */
  listen?: (listener: Listener) => Promise<void>;
  migrate: (migrationsFolder: string) => Promise<void>;
  close: () => Promise<void>;
}
