import { METRES_PER_DEGREE, RADIANS, type Point } from './geo';

/** Further than this from a route, a mechanic is taken to have left it. */
export const OFF_PATH_M = 120;

export interface Progress {
  /** The nearest point of the path lies between this vertex and the next. */
  segment: number;
  offPathM: number;
  remainingM: number;
  totalM: number;
}

/** How far along a path a point is. Flat geometry is exact enough within a city. */
export function progressAlong(path: readonly Point[], at: Point): Progress {
  const metresPerLng = METRES_PER_DEGREE * Math.cos(at.lat * RADIANS);
  let nearest = { segment: 0, offPathM: Infinity, travelledM: 0 };
  let totalM = 0;
  let start = path[0];
  for (let segment = 0, end = path[1]; start && end; start = end, end = path[++segment + 1]) {
    const east = (end.lng - start.lng) * metresPerLng;
    const north = (end.lat - start.lat) * METRES_PER_DEGREE;
    const atEast = (at.lng - start.lng) * metresPerLng;
    const atNorth = (at.lat - start.lat) * METRES_PER_DEGREE;
    const lengthM = Math.sqrt(east ** 2 + north ** 2);
    const share = lengthM && Math.min(1, Math.max(0, (atEast * east + atNorth * north) / lengthM ** 2));
    const offPathM = Math.sqrt((atEast - share * east) ** 2 + (atNorth - share * north) ** 2);
    if (offPathM < nearest.offPathM) nearest = { segment, offPathM, travelledM: totalM + share * lengthM };
    totalM += lengthM;
  }
  return {
    segment: nearest.segment,
    offPathM: nearest.offPathM,
    remainingM: totalM - nearest.travelledM,
    totalM,
  };
}
