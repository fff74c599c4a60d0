import { createHash } from 'node:crypto';
import { toPixel } from '@shared/map/projection';
import { TILE_PX, type Tile } from '@shared/map/tiles';
import type { Box } from '@shared/rules/box';
import { distanceM, type Point } from '@shared/rules/geo';
import { createLabelRoom, shortened, widthOf, type Label } from './label';

export interface Place extends Point {
  name: string;
  /** 0 is a town, 1 a well-known locality, 2 a ward. Where names compete for room, the lower wins. */
  rank: number;
}

/** One set of named places, ready to draw. */
export interface PlaceNames {
  /** The same on every instance that holds the same places. */
  version: string;
  placesIn(box: Box): Place[];
  labelsOn(tile: Tile): Label[];
}

const TOWN_REACH_M = 10_000;
const STYLE_OF_RANK = [
  { fromZoom: 0, toZoom: 12.5, fontPx: 15, bold: true },
  { fromZoom: 10.5, toZoom: Infinity, fontPx: 12, bold: true },
  { fromZoom: 13, toZoom: Infinity, fontPx: 12, bold: false },
];

/** Lays out the whole world at once, so that neighbouring tiles agree on a name that crosses their edge. */
const layOut = (ranked: readonly Place[], zoom: number): Label[] =>
  ranked
    .flatMap((place) => {
      const style = STYLE_OF_RANK[place.rank];
      if (!style || zoom < style.fromZoom || zoom > style.toZoom) return [];
      const { fontPx, bold } = style;
      return { text: shortened(place.name), at: toPixel(place, zoom), angle: 0, fontPx, bold };
    })
    .filter(createLabelRoom());

/** Among towns, one with more localities around it comes first, so that Mumbai is not hidden by a neighbour. */
function byImportance(places: readonly Place[]): Place[] {
  const sizeOf = (town: Place): number =>
    places.filter((place) => place.rank === 1 && distanceM(town, place) < TOWN_REACH_M).length;
  return places
    .map((place) => ({ place, size: place.rank === 0 ? sizeOf(place) : 0 }))
    .sort((a, b) => a.place.rank - b.place.rank || b.size - a.size)
    .map(({ place }) => place);
}

export function openPlaceNames(places: readonly Place[]): PlaceNames {
  const ranked = byImportance(places);
  const layouts = new Map<number, Label[]>();
  return {
    version: createHash('sha256').update(JSON.stringify(ranked)).digest('hex').slice(0, 8),

    placesIn: ({ west, south, east, north }) =>
      ranked.filter(({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east),

    labelsOn({ zoom, x, y }) {
      const labels = layouts.get(zoom) ?? layOut(ranked, zoom);
      layouts.set(zoom, labels);
      const [left, top, half] = [x * TILE_PX, y * TILE_PX, TILE_PX / 2];
      return labels
        .filter(
          (label) =>
            Math.abs(label.at.y - top - half) < half + label.fontPx &&
            Math.abs(label.at.x - left - half) < half + widthOf(label),
        )
        .map((label) => ({ ...label, at: { x: label.at.x - left, y: label.at.y - top } }));
    },
  };
}
