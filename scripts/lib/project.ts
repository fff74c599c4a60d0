import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

export const inProject = (...parts: string[]): string => join(root, ...parts);

/** The files under a folder of the project, by their path from its root, leaving out hidden and named folders. */
export function filesUnder(folder: string, leftOut: readonly string[] = []): string[] {
  return readdirSync(inProject(folder), { withFileTypes: true })
    .filter(({ name }) => !leftOut.includes(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      if (!entry.isDirectory()) return [path];
      return entry.name.startsWith('.') ? [] : filesUnder(path, leftOut);
    });
}
