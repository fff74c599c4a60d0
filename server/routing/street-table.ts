import polyline from '@mapbox/polyline';
import type { Point } from '@shared/rules/geo';
import { compact } from '@shared/rules/typed-text';

/** From the widest to the narrowest. */
export const streetClasses = ['highway', 'main', 'through', 'lane'] as const;
export type StreetClass = (typeof streetClasses)[number];

export interface Street {
  streetClass: StreetClass;
  /** Empty for the many that have none. */
  name: string;
  path: Point[];
}

export interface NamedStreet {
  name: string;
  point: Point;
}

/** One class of streets, in columns. `tree` is a Flatbush index of their boxes. */
export interface StreetLayer {
  streetClass: StreetClass;
  tree: ArrayBufferLike;
  names: string[];
  paths: string[];
}

/** What the import stores of the streets, and every instance loads. */
export interface StreetTable {
  layers: StreetLayer[];
  /** One for each name in each neighbourhood, with the `searchKey` of each of its names. */
  places: (NamedStreet & { keys: string[] })[];
}

// Six places are Valhalla's own precision, and keep streets smooth at the closest zoom.
const PRECISION = 6;

export const packPath = (path: readonly Point[]): string =>
  polyline.encode(
    path.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );

export const unpackPath = (packed: string): Point[] =>
  polyline.decode(packed, PRECISION).map(([lat, lng]) => ({ lat, lng }));

/** A name without what people type differently: case, digits' script, spaces, punctuation, "Rd" and "Marg". */
export const searchKey = (name: string): string =>
  compact(name.replace(/\b(rd|marg)\b/gi, 'road')).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
