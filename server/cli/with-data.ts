import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { Option } from 'commander';
import { systemClock } from '../core/clock';
import { defaults, type Config } from '../core/config';
import type { Core } from '../core/core';
import { demoConfig } from '../demo/demo-config';
import { readSettings } from '../operations/live-config';
import { settings } from '../operations/settings';

export interface DataFlag {
  data?: string;
}

export const dataOption = (): Option =>
  new Option('--data <dir>', 'act on the demo’s data in this folder, in place of the live service’s');

export const roadsFolderOf = ({ data }: DataFlag): string =>
  data === undefined
    ? readSettings(settings.pick({ ROADS_DIR: true }), process.env).ROADS_DIR
    : demoConfig({ data }).roadsFolder;

function liveData(): Config {
  if (!process.env.DATABASE_URL)
    throw new Error('Set DATABASE_URL for the live service, or pass --data DIR for a demo’s data.');
  const { DATABASE_URL: url } = readSettings(settings.pick({ DATABASE_URL: true }), process.env);
  return {
    ...defaults,
    mode: 'live',
    database: { kind: 'postgres', url },
    roadsFolder: roadsFolderOf({}),
    // A command signs nothing and shows the app nothing.
    secret: randomUUID(),
    supportPhone: '',
    logLevel: 'warn',
  };
}

/** Opens the database for one command. Running instances hear of its changes through the bus. */
export async function withData({ data }: DataFlag, command: (core: Core) => Promise<void>): Promise<void> {
  const config = data === undefined ? liveData() : demoConfig({ data });
  if (data !== undefined && !existsSync(data)) console.log(`Starting new demo data in ${data}.`);
  const [{ openCore }, { createLog }] = await Promise.all([import('../core/core'), import('../core/log')]);
  const core = await openCore(config, systemClock, createLog(config.logLevel));
  await command(core).finally(core.close);
}
