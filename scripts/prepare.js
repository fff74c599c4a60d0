// npm runs this to pack the project, to install it from git, and after `npm install` in a checkout.
// The last needs no build: `npm start` and `npm test` build what they use.
import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';

const inCheckout = !relative('.', process.env.INIT_CWD).startsWith('..');

if (!inCheckout || ['pack', 'publish'].includes(process.env.npm_command)) {
  await import('./install.js');
  execFileSync(process.execPath, ['--import=tsx', 'scripts/build.ts'], { stdio: ['ignore', 2, 2] });
}
