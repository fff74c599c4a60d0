import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Point } from '@shared/rules/geo';
import type { Ring } from '@shared/rules/region';
import { readBoundary, type Boundary } from '../../server/coverage/boundary/read-boundary';

/** Far from every bundled region. */
export const SOLAPUR: Point = { lat: 17.66, lng: 75.9 };

export const rectangle = (west: number, south: number, east: number, north: number): Ring => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const squareAround = ({ lat, lng }: Point, half = 0.05): Ring =>
  rectangle(lng - half, lat - half, lng + half, lat + half);

export const polygon = (...rings: number[][][]) => ({ type: 'Polygon', coordinates: rings });

export const ward = (ring: Ring, properties: object = {}) => ({
  type: 'Feature',
  properties,
  geometry: polygon(ring),
});

export const collection = (...features: object[]) => ({ type: 'FeatureCollection', features });

/** Two named wards with a crack of about 10 m between them, which together make a square around Solapur. */
export const solapurWards = collection(
  ward(rectangle(75.85, 17.61, 75.89995, 17.71), { WARD_NO: 1, WARD_NAME: 'MURARJI PETH' }),
  ward(rectangle(75.90005, 17.61, 75.95, 17.71), { WARD_NO: 2, WARD_NAME: 'ASHOK CHOWK' }),
);

export const kmlOf = (wards: Record<string, Ring>, between = ','): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
${Object.entries(wards)
  .map(
    ([name, ring]) => `<Placemark><name>${name}</name><Polygon><outerBoundaryIs><LinearRing><coordinates>
  ${ring.map((corner) => [...corner, 0].join(between)).join('\n  ')}
</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`,
  )
  .join('\n')}
</Folder></Document></kml>`;

export const textOf = (file: unknown): string => (typeof file === 'string' ? file : JSON.stringify(file));

export function read(file: unknown): Boundary {
  const result = readBoundary(textOf(file));
  if (!result.ok) throw new Error(result.problem.en);
  return result.value;
}

export const realDataDir = process.env.REAL_DATA_DIR;

export const realBoundary = (file: string): string =>
  readFileSync(join(realDataDir ?? '', 'regions', file), 'utf8');
