import Tinypool from 'tinypool';
import { inPackage } from './package-root';

const IDLE_MS = 30_000;

export interface Offloaded<Input, Output> {
  /** Rejects with an AbortError, and ends the process, when the work outlasts its time. */
  run: (input: Input) => Promise<Output>;
  close: () => Promise<void>;
}

/**
 * Runs the default export of `server/<feature>/<name>.worker.ts` in a child process, so that heavy or
 * hostile input can neither stall nor crash the server. Errors lose their class on the way back:
 * return a refusal as a value.
 */
export function offload<Input, Output>(
  worker: `${string}/${string}.worker`,
  { timeoutMs, processes = 1 }: { timeoutMs: number; processes?: number },
): Offloaded<Input, Output> {
  const fromSource = import.meta.url.endsWith('.ts');
  const pool = new Tinypool({
    filename: fromSource
      ? inPackage('server', `${worker}.ts`)
      : inPackage('dist/server', `${worker.slice(worker.lastIndexOf('/') + 1)}.js`),
    execArgv: fromSource ? ['--import', 'tsx'] : [],
    runtime: 'child_process',
    serialization: 'advanced',
    minThreads: 0,
    maxThreads: processes,
    idleTimeout: IDLE_MS,
  });
  return {
    run: (input) => pool.run(input, { signal: AbortSignal.timeout(timeoutMs) }) as Promise<Output>,
    close: () => pool.destroy(),
  };
}
