import type { ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';

export interface Output {
  /** All that it has printed, on both streams. */
  text(): string;
  /** Rejects, with all that was printed, when the process ends first. */
  waitFor(pattern: RegExp): Promise<RegExpExecArray>;
  /** Its exit code; null when a signal ended it. */
  exited: Promise<number | null>;
}

export function outputOf(child: ChildProcessWithoutNullStreams): Output {
  const streams = [child.stdout, child.stderr];
  let text = '';
  for (const stream of streams) stream.setEncoding('utf8').on('data', (chunk: string) => (text += chunk));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  const waitFor = (pattern: RegExp): Promise<RegExpExecArray> =>
    new Promise((resolve, reject) => {
      const look = (): void => {
        const match = pattern.exec(text);
        if (!match) return;
        for (const stream of streams) stream.off('data', look);
        resolve(match);
      };
      for (const stream of streams) stream.on('data', look);
      look();
      exited.then(() => reject(new Error(`${child.spawnargs.join(' ')} ended:\n${text}`)), reject);
    });

  return { text: () => text, waitFor, exited };
}
