import { spawn } from 'node:child_process';
import { dirname } from 'node:path';
import { outputOf } from '../../../scripts/lib/output-of';

/** Starts the process that holds the tests' servers. It ends when its input does, with Jest. */
export default async function startHost(): Promise<void> {
  const cwd = dirname(require.resolve('../../../package.json'));
  const host = spawn(process.execPath, ['--import', 'tsx', 'tests/support/server-host.ts'], { cwd });
  [, process.env.SERVER_HOST_PORT] = await outputOf(host).waitFor(/Listening on (\d+)\n/);
  for (const handle of [host, host.stdin, host.stdout, host.stderr]) (handle as { unref(): void }).unref();
}
