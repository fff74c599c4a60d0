import { setImmediate } from 'node:timers/promises';
import { FULL_HANDS } from '@shared/rules/dispatch';
import type { Point } from '@shared/rules/geo';
import type { VehicleType } from '@shared/rules/vehicle';
import {
  arrivalsAt,
  outlookOf,
  roughCostAt,
  straightLines,
  WORK_MIN,
  type Arrival,
  type Outlook,
  type Router,
  type Worker,
} from './arrival';
import { cheapestPairs, firstServable } from './pairing';
import type { Ranked } from './rank';

export interface Waiting extends Point {
  vehicle: { type: VehicleType };
  /** Mechanics who are not to be given it again. */
  formerHolders?: readonly string[];
}

/** A mechanic as the plan so far leaves them. */
interface Hand<W> extends Outlook {
  worker: W;
  jobs: number;
  byRoad: boolean;
}

/** For each request, this many of the nearest are timed by road, beside a pairing that is known to work. */
const NEAREST = 4;

const suits = ({ worker }: Hand<Worker>, { vehicle, formerHolders }: Waiting): boolean =>
  worker.vehicleTypes.includes(vehicle.type) && !formerHolders?.includes(worker.id);

/** As `[request][mechanic]`. */
const costsOf = (
  requests: readonly Waiting[],
  hands: readonly Hand<Worker>[],
  arrivals: Arrival[][],
): number[][] =>
  requests.map((request, place) =>
    hands.map((hand, row) => (suits(hand, request) ? (arrivals[row]?.[place]?.cost ?? Infinity) : Infinity)),
  );

/** The columns of the `count` least costs, least first. */
function leastOf(costs: Float64Array, count: number): number[] {
  const least: { cost: number; column: number }[] = [];
  let limit = Infinity;
  for (let column = 0; column < costs.length; column++) {
    const cost = costs[column] ?? Infinity;
    if (cost >= limit) continue;
    least.splice(least.findLastIndex((kept) => kept.cost <= cost) + 1, 0, { cost, column });
    if (least.length > count) least.pop();
    limit = least[count - 1]?.cost ?? Infinity;
  }
  return least.map(({ column }) => column);
}

function roughCosts(request: Waiting, hands: readonly Hand<Worker>[]): Float64Array {
  const costOf = roughCostAt(request);
  const costs = new Float64Array(hands.length);
  let column = 0;
  for (const hand of hands) costs[column++] = suits(hand, request) ? costOf(hand) : Infinity;
  return costs;
}

async function shortlist<W extends Worker>(
  requests: readonly Waiting[],
  hands: Hand<W>[],
): Promise<Hand<W>[]> {
  const costs: Float64Array[] = [];
  const nearest: number[] = [];
  for (const request of requests) {
    const row = roughCosts(request, hands);
    costs.push(row);
    nearest.push(...leastOf(row, NEAREST));
    // With thousands on duty, the whole loop would hold up live tracking.
    await setImmediate();
  }
  const paired = cheapestPairs(costs).map(([, column]) => column);
  const chosen = new Set([...nearest, ...paired]);
  return hands.filter((_, column) => chosen.has(column));
}

/**
 * Plans one region's queue, in rounds of at most one job a mechanic. A round serves, in queue order, as many
 * requests as the soonest free can take, and pairs them with whoever makes their total arrival time least.
 */
export async function planQueue<R extends Waiting, W extends Worker>(
  queue: readonly R[],
  workers: readonly W[],
  now: number,
  router: Router,
): Promise<Map<R, Ranked<W>>> {
  const plan = new Map<R, Ranked<W>>();
  const everyone: Hand<W>[] = [];
  for (const worker of workers.filter(({ onDuty }) => onDuty)) {
    const { from, busyMin, guessed } = await outlookOf(worker, now, straightLines);
    everyone.push({ from, busyMin, guessed, worker, jobs: worker.jobs.length, byRoad: false });
  }

  for (;;) {
    const waiting = queue.filter((request) => !plan.has(request));
    const able = everyone.filter(
      (hand) => hand.jobs < FULL_HANDS && waiting.some((request) => suits(hand, request)),
    );
    if (able.length === 0) return plan;

    const soonestMin = able.reduce((least, { busyMin }) => Math.min(least, busyMin), Infinity);
    const soonFree = able.filter(({ busyMin }) => busyMin < soonestMin + WORK_MIN);
    const served = firstServable(waiting, soonFree, suits);
    const hands = await shortlist(served, able);
    for (const hand of hands.filter(({ byRoad }) => !byRoad))
      Object.assign(hand, await outlookOf(hand.worker, now, router), { byRoad: true });

    const arrivals = await arrivalsAt(hands, served, router);
    for (const [place, row] of cheapestPairs(costsOf(served, hands, arrivals))) {
      const [request, hand, arrival] = [served[place], hands[row], arrivals[row]?.[place]];
      if (!request || !hand || !arrival) continue;
      plan.set(request, { ...arrival, worker: hand.worker });
      hand.from = request;
      hand.busyMin = Math.ceil(arrival.cost) + WORK_MIN;
      hand.guessed = arrival.etaMin === null;
      hand.jobs += 1;
    }
  }
}
