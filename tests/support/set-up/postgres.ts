import { startPostgres } from '../../../scripts/lib/throwaway-postgres';

/** One PostgreSQL serves every project of a run; each test server makes a database of its own in it. */
export default async function setUp() {
  if (process.env.TEST_POSTGRES_URL) return;
  const postgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
