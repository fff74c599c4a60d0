// Apart from `npm test`, because it downloads every dependency several times. A git install takes the last commit.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { name, version } from '../package.json';
import { outputOf } from './lib/output-of';
import { inProject } from './lib/project';

const npm = (cwd: string, ...args: string[]): unknown => execFileSync('npm', args, { cwd, stdio: 'inherit' });

async function expectDemoToRun(folder: string): Promise<void> {
  const child = spawn(join(folder, 'node_modules/.bin/roadside'), ['demo', '--port', '0'], { cwd: folder });
  const output = outputOf(child);
  try {
    const [address] = await output.waitFor(/http:\S+/);
    const page = await (await fetch(address)).text();
    const script = /<script src="([^"]+)"/.exec(page)?.[1];
    assert(script, 'The web app’s page is served');
    for (const path of [script, '/health']) assert((await fetch(new URL(path, address))).ok, path);
  } finally {
    child.kill();
  }
  assert.equal(await output.exited, 0, output.text());
}

const sources = {
  tarball(folder: string): string {
    npm(inProject(), 'pack', '--silent', '--pack-destination', folder);
    return `./${name}-${version}.tgz`;
  },
  'git URL': (): string => `git+${pathToFileURL(inProject())}`,
};

for (const [kind, sourceIn] of Object.entries(sources)) {
  const folder = await mkdtemp(join(tmpdir(), 'roadside-install-'));
  try {
    await writeFile(join(folder, 'package.json'), '{}');
    npm(folder, 'install', sourceIn(folder));
    await expectDemoToRun(folder);
    console.log(`Installed from a ${kind}, the demo runs with its web app.`);
  } finally {
    await rm(folder, { recursive: true });
  }
}
