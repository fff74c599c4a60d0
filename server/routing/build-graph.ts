import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { RoadsImportError } from './read-extract';
import { buildConfig, citySpeeds } from './valhalla-config';

/** What Valhalla logs as it starts each of its longer stages, and what we say of it. */
const STAGES = [
  ['Parsing ways...', 'Reading roads for the graph'],
  ['Creating graph edges from ways', 'Joining roads at their junctions'],
  ['Enhancing local graph', 'Setting city speeds'],
  ['HierarchyBuilder', 'Adding shortcuts for long trips'],
] as const;

/** Runs Valhalla's own builder, which writes the graph into `versionDir`. */
export async function buildGraph(
  extract: string,
  versionDir: string,
  onProgress: (step: string) => void,
): Promise<void> {
  const speedsFile = resolve(versionDir, 'speeds.json');
  const configFile = resolve(versionDir, 'build.json');
  await writeFile(speedsFile, JSON.stringify(citySpeeds));
  await writeFile(configFile, JSON.stringify(buildConfig(resolve(versionDir), speedsFile)));

  // The package's own launcher exits with 0 when the builder is killed, say for lack of memory.
  const packageDir = dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs'));
  const program = join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');
  const builder = spawn(program, ['-c', configFile, resolve(extract)], { stdio: ['ignore', 'pipe', 'pipe'] });
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.find(([logged]) => line.includes(`] ${logged}`));
    if (stage) onProgress(stage[1]);
  });
  const [complaint] = await Promise.all([text(builder.stderr), once(builder, 'close')]);
  if (builder.exitCode !== 0) {
    const cause = complaint.trim().split('\n').at(-1) || (builder.signalCode ?? `exit ${builder.exitCode}`);
    throw new RoadsImportError(`Valhalla could not build a road graph from ${extract}: ${cause}`);
  }
}
