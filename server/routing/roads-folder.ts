import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { DAY_MS } from '@shared/rules/india-time';
import type { StreetTable } from './street-table';

// Each import is built in a `draft-` folder and becomes a `v-` folder by one rename. The newest is in use.
const DRAFT = 'draft-';
const VERSION = 'v-';
const STREETS_FILE = 'streets.bin';

/** Instances that have yet to notice a new version still read the one before it. */
const VERSIONS_KEPT = 2;

async function foldersNamed(roadsDir: string, prefix: string): Promise<string[]> {
  const names = await readdir(roadsDir).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  return names.filter((name) => name.startsWith(prefix)).sort();
}

export const newestVersion = async (roadsDir: string): Promise<string | undefined> =>
  (await foldersNamed(roadsDir, VERSION)).at(-1);

export const readStreetTable = async (versionDir: string): Promise<StreetTable> =>
  deserialize(await readFile(join(versionDir, STREETS_FILE))) as StreetTable;

export const writeStreetTable = (versionDir: string, table: StreetTable): Promise<void> =>
  writeFile(join(versionDir, STREETS_FILE), serialize(table), { flush: true });

export const remove = (path: string): Promise<void> => rm(path, { recursive: true, force: true });

/** Also clears away the drafts of imports that were killed. */
export async function startDraft(roadsDir: string): Promise<string> {
  for (const name of await foldersNamed(roadsDir, DRAFT)) {
    const draft = join(roadsDir, name);
    if ((await stat(draft)).mtimeMs < Date.now() - DAY_MS) await remove(draft);
  }
  const draft = join(roadsDir, DRAFT + randomUUID());
  await mkdir(draft, { recursive: true });
  return draft;
}

export async function publishDraft(roadsDir: string, draft: string): Promise<string> {
  const older = await foldersNamed(roadsDir, VERSION);
  const number = Number(older.at(-1)?.split('-')[1] ?? 0) + 1;
  const version = `${VERSION}${String(number).padStart(5, '0')}-${draft.slice(-8)}`;
  await rename(draft, join(roadsDir, version));
  for (const name of older.slice(0, 1 - VERSIONS_KEPT)) await remove(join(roadsDir, name));
  return version;
}
