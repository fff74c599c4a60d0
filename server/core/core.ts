import { openBus, type Bus } from './bus';
import { createChores, type Chores } from './chores';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db, Driver } from './database/driver';
import { openDatabase } from './database/open-database';
import type { RouteWatcher } from './http/handlers';
import type { Log } from './log';

/** What every feature stands on. */
export interface Core {
  config: Config;
  clock: Clock;
  log: Log;
  db: Db;
  driver: Driver;
  bus: Bus;
  chores: Chores;
  routeWatchers: RouteWatcher[];
  /** Clean-ups run last first, after the last request and before the database closes. */
  onClose: (cleanUp: () => unknown) => void;
  close: () => Promise<void>;
}

export async function openCore(config: Config, clock: Clock, log: Log): Promise<Core> {
  const driver = await openDatabase(config, log);
  const bus = await openBus(driver, log);
  const chores = createChores(log);
  const cleanUps: (() => unknown)[] = [];
  return {
    config,
    clock,
    log,
    db: driver.db,
    driver,
    bus,
    chores,
    routeWatchers: [],
    onClose: (cleanUp) => void cleanUps.unshift(cleanUp),
    async close() {
      await chores.stop();
      for (const cleanUp of cleanUps) await cleanUp();
      await bus.close();
      await driver.close();
    },
  };
}
