import type { Log } from './log';

/** Timed work. Every instance runs every chore, so a chore claims its rows, or writes on condition, to act once. */
export interface Chores {
  /** Runs `work` at start-up and then every `intervalMs`, never overlapping itself. */
  every: (name: string, intervalMs: number, work: () => Promise<unknown>) => void;
  /** Runs work that no reply waits for. A failure is logged, and shutdown waits for it. */
  inBackground: (name: string, work: Promise<unknown>) => void;
  /** Runs every chore now, in the order declared, and waits for background work. */
  runAll: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createChores(log: Log): Chores {
  const chores: { run: () => Promise<unknown>; timer: NodeJS.Timeout }[] = [];
  const running = new Set<Promise<unknown>>();

  const watch = (name: string, work: Promise<unknown>): Promise<unknown> => {
    const watched = work
      .catch((err: unknown) => log.error({ err, chore: name }, 'Chore failed'))
      .finally(() => running.delete(watched));
    running.add(watched);
    return watched;
  };

  return {
    every(name, intervalMs, work) {
      let latest: Promise<unknown> = Promise.resolve();
      const run = (): Promise<unknown> => (latest = watch(name, latest.then(work)));
      const timer = setInterval(() => running.has(latest) || void run(), intervalMs).unref();
      chores.push({ run, timer });
    },
    inBackground: (name, work) => void watch(name, work),
    async runAll() {
      for (const { run } of chores) await run();
      await Promise.all(running);
    },
    async stop() {
      for (const { timer } of chores) clearInterval(timer);
      await Promise.all(running);
    },
  };
}
