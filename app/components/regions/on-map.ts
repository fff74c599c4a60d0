import type { Region } from '@shared/api/coverage';
import type { Point } from '@shared/rules/geo';
import type { MapArea } from '@/components/map/map-types';

export const areaOf = ({ id, active, polygon }: Region): MapArea => ({
  id,
  polygons: polygon.coordinates,
  kind: active ? 'covered' : 'inactive',
});

const MAHARASHTRA: readonly Point[] = [
  { lat: 15.7, lng: 72.6 },
  { lat: 22, lng: 80.9 },
];

/** The points that a map must fit to show these areas, or the whole state when there are none. */
export function frameOf(areas: readonly Pick<MapArea, 'polygons'>[]): readonly Point[] {
  const corners = areas.flatMap(({ polygons }) => polygons.flat(2));
  return corners.length ? corners.map(([lng = 0, lat = 0]) => ({ lat, lng })) : MAHARASHTRA;
}

const CITY_DEGREES = 0.1;

export const cityAround = ({ lat, lng }: Point): readonly Point[] =>
  [-CITY_DEGREES, CITY_DEGREES].map((step) => ({ lat: lat + step, lng: lng + step }));
