import type { Point } from '@shared/rules/geo';
import { arrivalsAt, outlookOf, straightLines, type Arrival, type Router, type Worker } from './arrival';

export interface Ranked<W extends Worker> extends Arrival {
  worker: W;
}

/** How many of the likeliest are timed by road. */
const SHORTLIST = 20;

const bestFirst = (a: Ranked<Worker>, b: Ranked<Worker>): number =>
  Number(b.worker.onDuty) - Number(a.worker.onDuty) ||
  a.cost - b.cost ||
  a.worker.jobs.length - b.worker.jobs.length ||
  a.worker.id.localeCompare(b.worker.id);

async function rankBy<W extends Worker>(
  workers: readonly W[],
  place: Point,
  now: number,
  router: Router,
): Promise<Ranked<W>[]> {
  const outlooks = [];
  // One at a time, which leaves the router free for those who are being tracked.
  for (const worker of workers) outlooks.push(await outlookOf(worker, now, router));
  const arrivals = await arrivalsAt(outlooks, [place], router);
  return workers
    .flatMap((worker, row) => (arrivals[row] ?? []).map((arrival) => ({ ...arrival, worker })))
    .sort(bestFirst);
}

/** Those on duty first, each by when they could really be there: after the work in hand, and by road. */
export async function rankMechanics<W extends Worker>(
  workers: readonly W[],
  place: Point,
  now: number,
  router: Router,
): Promise<Ranked<W>[]> {
  const rough = await rankBy(workers, place, now, straightLines);
  const likely = rough.slice(0, SHORTLIST).map(({ worker }) => worker);
  return [...(await rankBy(likely, place, now, router)), ...rough.slice(SHORTLIST)];
}
