import { fallbackEtaMin, type EtaSource, type Point } from '@shared/rules/geo';
import type { Core } from '../core/core';

export interface Estimate {
  etaMin: number;
  source: EtaSource;
}

export interface Journey extends Estimate {
  /** Road time after learning's correction, and before it. Both 0 with the fallback. */
  seconds: number;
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
  /** What ETAs learn from. `begin` keeps a request's first prediction; `drop` forgets an unfinished one. */
  trips: {
    begin: (trip: { requestId: string; regionId: string; journey: Journey; at: number }) => Promise<void>;
    finish: (requestId: string, at: number) => Promise<void>;
    drop: (requestId: string) => Promise<void>;
  };
}

const fallback = (from: Point, to: Point): Estimate => ({
  etaMin: fallbackEtaMin(from, to),
  source: 'fallback',
});

export async function openTravel(_core: Core): Promise<Travel> {
  const ignore = (): Promise<void> => Promise.resolve();
  return {
    hasRoads: () => false,
    journey: async (from, to) => ({ ...fallback(from, to), seconds: 0, uncorrectedSeconds: 0, path: [] }),
    matrix: async (origins, destinations) =>
      origins.map((from) => destinations.map((to) => fallback(from, to))),
    trips: { begin: ignore, finish: ignore, drop: ignore },
  };
}
