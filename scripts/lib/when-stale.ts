import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { inProject } from './project';

interface Build {
  output: string;
  sources: string[];
  /** Whatever else the output depends on. */
  settings?: unknown;
}

/** Compares contents, not times, so that switching branches and back costs no build. */
export async function whenStale(
  { output, sources, settings }: Build,
  build: () => Promise<void>,
): Promise<void> {
  const hash = createHash('sha1').update(JSON.stringify([sources, settings]));
  for (const source of sources) hash.update(await readFile(inProject(source)));
  const stamp = inProject('.cache/builds', basename(output), hash.digest('hex'));
  if (existsSync(stamp) && existsSync(inProject(output))) return;

  await rm(dirname(stamp), { recursive: true, force: true });
  await rm(inProject(output), { recursive: true, force: true });
  await build();
  await mkdir(dirname(stamp), { recursive: true });
  await writeFile(stamp, '');
}
