import type { Point } from '@shared/rules/geo';
import {
  arrivalsAt,
  outlookOf,
  roughCostAt,
  straightLines,
  type Arrival,
  type Router,
  type Worker,
} from './arrival';

export interface Ranked<W extends Worker> extends Arrival {
  worker: W;
}

/** How many of the likeliest are timed by road. */
const SHORTLIST = 20;

type Costed = Pick<Ranked<Worker>, 'worker' | 'cost'>;

const bestFirst = (a: Costed, b: Costed): number =>
  Number(b.worker.onDuty) - Number(a.worker.onDuty) ||
  a.cost - b.cost ||
  a.worker.jobs.length - b.worker.jobs.length ||
  (a.worker.id < b.worker.id ? -1 : 1);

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

/** The best `count`: those on duty first, each by when they could really be there, after the work in hand. */
export async function rankMechanics<W extends Worker>(
  workers: readonly W[],
  place: Point,
  now: number,
  router: Router,
  count = 1,
): Promise<Ranked<W>[]> {
  const costOf = roughCostAt(place);
  const rough = [];
  for (const worker of workers)
    rough.push({ worker, cost: costOf(await outlookOf(worker, now, straightLines)) });
  const likeliestFirst = rough.sort(bestFirst).map(({ worker }) => worker);
  return [
    ...(await rankBy(likeliestFirst.slice(0, SHORTLIST), place, now, router)),
    ...(await rankBy(likeliestFirst.slice(SHORTLIST, count), place, now, straightLines)),
  ].slice(0, count);
}
