import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { expo } from './lib/expo';
import { inProject } from './lib/project';

const port = '4600';
// A phone reaches this machine only by its address on the local network.
const host =
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';

const demo = ['server/cli/roadside.ts', 'demo', '--host', host, '--port', port, ...process.argv.slice(2)];
const server = spawn(process.execPath, ['--import=tsx', '--watch', '--watch-preserve-output', ...demo], {
  cwd: inProject(),
  stdio: ['ignore', 'inherit', 'inherit'],
});

try {
  await expo(['start'], { EXPO_PUBLIC_API_URL: `http://${host}:${port}` });
} finally {
  server.kill();
}
