import { METRES_PER_DEGREE, RADIANS, type Point } from './geo';

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The smallest box that holds the points, with a margin on every side. */
export function boxAround(points: readonly Point[], marginM = 0): Box {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  const tall = marginM / METRES_PER_DEGREE;
  const wide = tall / Math.cos(north * RADIANS);
  return { west: west - wide, south: south - tall, east: east + wide, north: north + tall };
}
