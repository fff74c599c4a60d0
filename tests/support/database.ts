import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { DatabaseConfig } from '../../server/core/config';

let blankCluster: Promise<Blob> | undefined;

/** Creating a cluster is the slow part of starting PGlite, so each worker does it once. */
async function snapshotBlankCluster() {
  const client = await PGlite.create();
  return client.dumpDataDir('none').finally(() => client.close());
}

/** The URL of a new, empty database in the tests' PostgreSQL. */
export async function newPostgresDatabase(adminUrl = process.env.TEST_POSTGRES_URL!) {
  const url = new URL(adminUrl);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client({ connectionString: adminUrl });
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  url.pathname = name;
  return url.href;
}

export const newDatabase = async (): Promise<DatabaseConfig> =>
  process.env.TEST_POSTGRES_URL && process.env.TEST_DATABASE !== 'pglite'
    ? { kind: 'postgres', url: await newPostgresDatabase() }
    : { kind: 'embedded', snapshot: await (blankCluster ??= snapshotBlankCluster()) };
