export interface Point {
  lat: number;
  lng: number;
}

export const etaSources = ['road', 'fallback'] as const;
export type EtaSource = (typeof etaSources)[number];

const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS = Math.PI / 180;
const FALLBACK_KM_PER_HOUR = 25;

export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** 0,0 is what a map or GPS reports when it knows nothing. */
export const isRealPoint = ({ lat, lng }: Point): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

export function distanceM(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const fallbackSeconds = (metres: number): number => (metres / 1000 / FALLBACK_KM_PER_HOUR) * 3600;

/** Straight-line distance at 25 km/h, rounded up to whole minutes. */
export const fallbackEtaMin = (from: Point, to: Point): number =>
  Math.ceil(fallbackSeconds(distanceM(from, to)) / 60);
