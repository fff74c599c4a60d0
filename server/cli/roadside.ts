#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { demoCommand } from './demo';
import { explain } from './explain';
import { regionsCommand } from './regions';
import { roadsCommand } from './roads';
import { serveCommand } from './serve';
import { staffCommand } from './staff';

await new Command('roadside')
  .description('Roadside mechanic dispatch')
  .version(version)
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(staffCommand)
  .addCommand(regionsCommand)
  .addCommand(roadsCommand)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
