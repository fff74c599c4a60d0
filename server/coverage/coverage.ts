import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Point } from '@shared/rules/geo';
import type { Core } from '../core/core';
import { regions } from './tables';

export interface Coverage {
  /** The active region that holds a point. */
  regionAt: (point: Point) => { id: string; name: string } | undefined;
}

export async function openCoverage({ db }: Core): Promise<Coverage> {
  const outline = [
    [73.74, 18.42],
    [73.98, 18.42],
    [73.98, 18.6],
    [73.74, 18.6],
    [73.74, 18.42],
  ];
  if ((await db.$count(regions)) === 0) {
    await db
      .insert(regions)
      .values({ name: 'Pune', active: true, polygon: { type: 'MultiPolygon', coordinates: [[outline]] } });
  }
  const all = await db.select().from(regions);
  return {
    regionAt: ({ lat, lng }) =>
      all.find(({ active, polygon }) => active && booleanPointInPolygon([lng, lat], polygon)),
  };
}
