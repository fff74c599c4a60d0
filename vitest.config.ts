import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

interface Project {
  folder: string;
  database?: 'pglite' | 'postgres';
  /** Files in tests/support/set-up, run once when the project has a test to run. */
  needs?: ('postgres' | 'server' | 'web')[];
}

const project = (name: string, { folder, database = 'pglite', needs = [] }: Project) =>
  ({
    extends: true,
    test: {
      name,
      include: [`tests/${folder}/**/*.test.ts`],
      // Loading the server takes longer than most files' tests, so the files of one worker share it.
      isolate: folder === 'system',
      setupFiles: folder === 'browser' ? ['tests/browser/support/after-each-file.ts'] : [],
      env: { TEST_DATABASE: database },
      globalSetup: needs.map((need) => `tests/support/set-up/${need}.ts`),
    },
  }) satisfies TestProjectInlineConfiguration;

export default defineConfig({
  resolve: { alias: { '@shared': fileURLToPath(new URL('shared', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    maxWorkers: Math.min(availableParallelism(), 8),
    projects: [
      project('rules', { folder: 'rules' }),
      project('api-pglite', { folder: 'api' }),
      project('api-postgres', { folder: 'api', database: 'postgres', needs: ['postgres'] }),
      project('system', { folder: 'system', database: 'postgres', needs: ['postgres', 'server'] }),
      project('browser', { folder: 'browser', database: 'postgres', needs: ['postgres', 'server', 'web'] }),
    ],
  },
});
