import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { outputOf } from '../../scripts/lib/output-of';
import { inProject } from '../../scripts/lib/project';
import { peopleOf } from './people';

/** A folder that is deleted when the present test ends. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'roadside-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The built command, with only the given settings. It is killed when the present test ends. */
export function spawnRoadside(args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, [inProject('dist/server/roadside.js'), ...args], { env });
  const output = outputOf(child);
  const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), output.exited);
  onTestFinished(async () => void (await kill()));
  return { ...output, kill };
}

export async function runRoadside(args: string[], env?: NodeJS.ProcessEnv) {
  const command = spawnRoadside(args, env);
  return { code: await command.exited, output: command.text() };
}

/** `roadside demo` on a free port and a folder of its own, unless `flags` name others. */
export async function spawnDemo(...flags: string[]) {
  const demo = spawnRoadside(['demo', '--port', '0', '--data', tempFolder(), ...flags]);
  const [url] = await demo.waitFor(/http:\/\/[\d.]+:\d+/);
  return { ...demo, ...peopleOf(url), url };
}
