import { wallTime } from '@shared/rules/india-time';

/** The trips of one region in one part of the day, each as its actual time over its predicted time. */
export interface PaceSample {
  regionId: string;
  dayPart: number;
  ratios: number[];
}

/** What to multiply a road time by. 1 until the region has enough trips. */
export type Pace = (regionId: string, at: number) => number;

const HOURS_PER_PART = 2;
export const ENOUGH_TRIPS = 20;
/** With this many trips, a part of the day is trusted as much as its whole region. */
const EVEN_TRUST_TRIPS = 8;
const [FASTEST, SLOWEST] = [0.5, 3];

/** 0 is midnight to 02:00 in India. */
export const dayPartOf = (at: number): number => Math.floor(wallTime(at).hour / HOURS_PER_PART);

const quantile = (sorted: readonly number[], share: number): number =>
  sorted[Math.floor((sorted.length - 1) * share)] ?? 1;

/**
 * A late "Arrived" tap only ever lengthens a trip, so the quick trips show the true spread. Trips that are
 * slower than that spread allows are dropped, and the median of the rest is taken.
 */
function typicalRatio(ratios: readonly number[]): number {
  const sorted = ratios.toSorted((a, b) => a - b);
  const slowestHonest = quantile(sorted, 0.5) ** 2 / quantile(sorted, 0.05);
  const honest = sorted.filter((ratio) => ratio <= slowestHonest * 1.01);
  return Math.min(SLOWEST, Math.max(FASTEST, quantile(honest, 0.5)));
}

export function learnPace(samples: readonly PaceSample[]): Pace {
  const byRegion = new Map<string, PaceSample[]>();
  for (const sample of samples)
    byRegion.set(sample.regionId, [...(byRegion.get(sample.regionId) ?? []), sample]);

  const learnt = new Map<string, { overall: number; parts: Map<number, number> }>();
  for (const [regionId, ofRegion] of byRegion) {
    const all = ofRegion.flatMap(({ ratios }) => ratios);
    if (all.length < ENOUGH_TRIPS) continue;
    const overall = typicalRatio(all);
    const parts = new Map<number, number>();
    for (const { dayPart, ratios } of ofRegion) {
      const trust = ratios.length / (ratios.length + EVEN_TRUST_TRIPS);
      if (ratios.length >= EVEN_TRUST_TRIPS)
        parts.set(dayPart, overall + trust * (typicalRatio(ratios) - overall));
    }
    learnt.set(regionId, { overall, parts });
  }

  return (regionId, at) => {
    const region = learnt.get(regionId);
    return region?.parts.get(dayPartOf(at)) ?? region?.overall ?? 1;
  };
}
