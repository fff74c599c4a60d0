import type { Region } from '@shared/api/coverage';
import type { Point } from '@shared/rules/geo';
import type { MapArea } from '@/components/map/map-types';

export const areaOf = ({ id, active, polygon }: Region): MapArea => ({
  id,
  polygons: polygon.coordinates,
  kind: active ? 'covered' : 'inactive',
});

/** The points that a map must fit to show these areas. Given none, it shows the whole state. */
export function frameOf(areas: readonly Pick<MapArea, 'polygons'>[]): readonly Point[] {
  const corners = areas.flatMap(({ polygons }) => polygons.flat(2));
  return corners.map(([lng = 0, lat = 0]) => ({ lat, lng }));
}

const CITY_DEGREES = 0.1;

export const cityAround = ({ lat, lng }: Point): readonly Point[] =>
  [-CITY_DEGREES, CITY_DEGREES].map((step) => ({ lat: lat + step, lng: lng + step }));
