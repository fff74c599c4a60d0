import { build } from 'esbuild';
import { filesUnder, inProject } from './project';
import { whenStale } from './when-stale';

const output = 'dist/server';

/** The output is flat, so that any module finds a worker beside itself. */
export function buildServer(): Promise<void> {
  const serverFiles = filesUnder('server');
  const workers = serverFiles.filter((file) => file.endsWith('.worker.ts'));

  return whenStale(
    { output, sources: [...serverFiles, ...filesUnder('shared'), 'package.json'] },
    async () => {
      await build({
        absWorkingDir: inProject(),
        entryPoints: ['server/cli/roadside.ts', ...workers],
        entryNames: '[name]',
        outdir: output,
        bundle: true,
        splitting: true,
        packages: 'external',
        platform: 'node',
        format: 'esm',
        target: 'node20.19',
        logLevel: 'warning',
      });
    },
  );
}
