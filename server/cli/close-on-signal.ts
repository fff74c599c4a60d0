import type { RunningServer } from '../build-server';

/** Drains on SIGINT or SIGTERM. A signal may come twice, from the terminal and again from npm. */
export function closeOnSignal(server: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (closing ??= server.close().then(() => process.exit())));
}
