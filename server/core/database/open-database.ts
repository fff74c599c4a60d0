import type { Config } from '../config';
import type { Log } from '../log';
import { inPackage } from '../package-root';
import { installation } from '../tables';
import type { Driver } from './driver';
import { openPostgres } from './postgres';

/** Opens and migrates the database. Demo data has a known sign-in code, so neither mode opens the other's. */
export async function openDatabase({ database, mode }: Config, log: Log): Promise<Driver> {
  const driver =
    database.kind === 'postgres'
      ? openPostgres(database.url, log)
      : await (await import('./embedded')).openEmbedded(database.folder, database.snapshot);
  try {
    await driver.migrate(inPackage('drizzle'));
    await driver.db.insert(installation).values({ mode }).onConflictDoNothing();
    const [stamp] = await driver.db.select().from(installation);
    if (stamp?.mode !== mode)
      throw new Error(`This is a ${stamp?.mode} database; it cannot be used as a ${mode} one.`);
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
