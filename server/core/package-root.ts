import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from server/core, or bundled in dist/server: two levels down in both cases.
const root = fileURLToPath(new URL('../..', import.meta.url));

export const inPackage = (...path: string[]): string => join(root, ...path);
