import pLimit from 'p-limit';

/** More than this cannot be served in time, so is refused at once. */
const LONGEST_QUEUE = 1000;

/** Gives undefined once `deadline`, on `performance.now()`, has passed. Work that is late by then never starts. */
export type Lane = <Result>(deadline: number, work: () => Promise<Result>) => Promise<Result | undefined>;

/** A queue that runs `width` jobs at once. */
export function createLane(width: number): Lane {
  const limit = pLimit(width);
  return async (deadline, work) => {
    if (limit.pendingCount >= LONGEST_QUEUE) return undefined;
    let timer: NodeJS.Timeout | undefined;
    return Promise.race([
      limit(() => (performance.now() < deadline ? work() : undefined)),
      new Promise<undefined>(
        (resolve) => (timer = setTimeout(resolve, deadline - performance.now(), undefined)),
      ),
    ]).finally(() => clearTimeout(timer));
  };
}
