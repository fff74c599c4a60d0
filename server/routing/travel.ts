import type { Point } from '@shared/rules/geo';
import { MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { byRoad, byStraightLine, straightLineMatrix, type Estimate } from './estimate';
import { createLane } from './lane';
import type { Pace } from './pace';
import type { Roads } from './roads';
import { createTripLog, relearnPace, type TripLog } from './trip-log';
import { MATRIX_SIDE } from './valhalla-config';

export interface Journey extends Estimate {
  /** Road time before learning's correction. 0 with the fallback. */
  uncorrectedSeconds: number;
  /** Empty with the fallback. */
  path: Point[];
}

/** Travel times. No call rejects: whatever goes wrong gives the fallback. */
export interface Travel {
  hasRoads: () => boolean;
  journey: (from: Point, to: Point, regionId?: string) => Promise<Journey>;
  /** One row for each origin. */
  matrix: (
    origins: readonly Point[],
    destinations: readonly Point[],
    regionId?: string,
  ) => Promise<Estimate[][]>;
  /** What ETAs learn from. */
  trips: TripLog;
}

const ROUTE_WAIT_MS = SECOND_MS;
const MATRIX_WAIT_MS = 4 * SECOND_MS;
const NEW_ROADS_EVERY_MS = 5 * SECOND_MS;
const RELEARN_EVERY_MS = 10 * MINUTE_MS;

export async function openTravel({
  db,
  clock,
  chores,
  log,
  roads,
}: Core & { roads: Roads }): Promise<Travel> {
  // Valhalla works on Node's pool of four threads. Matrices get one, routes two, and one stays free.
  const [routeLane, matrixLane] = [createLane(2), createLane(1)];
  let pace: Pace = () => 1;

  chores.every('take up new roads', NEW_ROADS_EVERY_MS, roads.refresh);
  chores.every('learn from trips', RELEARN_EVERY_MS, async () => {
    if (roads.graph()) pace = await relearnPace(db, clock.now());
  });

  const correction = (regionId?: string): number => (regionId ? pace(regionId, clock.now()) : 1);

  // Only the code is logged, since the router's message may quote coordinates.
  const failed = ({ code }: { code?: unknown }): undefined => void log.warn({ code }, 'The router failed');

  return {
    hasRoads: () => roads.graph() !== undefined,
    trips: createTripLog(db),

    async journey(from, to, regionId) {
      const graph = roads.graph();
      const deadline = performance.now() + ROUTE_WAIT_MS;
      const route = graph && (await routeLane(deadline, () => graph.route(from, to)).catch(failed));
      if (!route) return { ...byStraightLine(from, to), uncorrectedSeconds: 0, path: [] };
      return {
        ...byRoad(route.seconds * correction(regionId)),
        uncorrectedSeconds: route.seconds,
        path: route.path,
      };
    },

    // Asked for in blocks, so that a small matrix takes its turn between those of a large one.
    async matrix(origins, destinations, regionId) {
      const estimates = straightLineMatrix(origins, destinations);
      const graph = roads.graph();
      if (!graph) return estimates;
      const deadline = performance.now() + MATRIX_WAIT_MS;
      const factor = correction(regionId);
      for (let top = 0; top < origins.length; top += MATRIX_SIDE) {
        for (let left = 0; left < destinations.length && performance.now() < deadline; left += MATRIX_SIDE) {
          const froms = origins.slice(top, top + MATRIX_SIDE);
          const tos = destinations.slice(left, left + MATRIX_SIDE);
          const block = await matrixLane(deadline, () => graph.matrix(froms, tos)).catch(failed);
          block?.forEach((row, down) =>
            row.forEach((seconds, across) => {
              if (seconds !== undefined)
                estimates[top + down]?.splice(left + across, 1, byRoad(seconds * factor));
            }),
          );
        }
      }
      return estimates;
    },
  };
}
