import { distanceM, fallbackSeconds, type EtaSource, type Point } from '@shared/rules/geo';

export interface Estimate {
  /** What is shown. Trips are compared by `seconds`, since rounding would make near and nearer look alike. */
  etaMin: number;
  seconds: number;
  source: EtaSource;
}

const estimate = (seconds: number, source: EtaSource): Estimate => ({
  etaMin: Math.ceil(seconds / 60),
  seconds,
  source,
});

export const byRoad = (seconds: number): Estimate => estimate(seconds, 'road');

export const byStraightLine = (from: Point, to: Point): Estimate =>
  estimate(fallbackSeconds(distanceM(from, to)), 'fallback');

/** One row for each origin. */
export const straightLineMatrix = (origins: readonly Point[], destinations: readonly Point[]): Estimate[][] =>
  origins.map((from) => destinations.map((to) => byStraightLine(from, to)));
