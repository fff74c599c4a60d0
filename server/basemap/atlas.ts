import { createHash } from 'node:crypto';
import { toPixel } from '@shared/map/projection';
import { TILE_PX, type Tile } from '@shared/map/tiles';
import type { Box } from '@shared/rules/box';
import type { Point } from '@shared/rules/geo';
import { createLabelRoom, shortened, widthOf, type Label } from './label';

export interface Place extends Point {
  name: string;
  source: keyof typeof STYLES;
}

/** One set of named places, ready to draw. */
export interface Atlas {
  places: readonly Place[];
  /** The same on every instance that holds the same places. */
  version: string;
  placesIn(box: Box): Place[];
  labelsOn(tile: Tile): Label[];
}

/** Where names compete for room, the lower rank wins. */
const STYLES = {
  town: { rank: 0, fromZoom: 0, toZoom: 12.5, fontPx: 15, bold: true },
  known: { rank: 1, fromZoom: 10.5, toZoom: Infinity, fontPx: 12, bold: true },
  ward: { rank: 2, fromZoom: 13, toZoom: Infinity, fontPx: 12, bold: false },
};

/** Lays out the whole world at once, so that neighbouring tiles agree on a name that crosses their edge. */
const layOut = (ranked: readonly Place[], zoom: number): Label[] =>
  ranked
    .flatMap((place) => {
      const { fromZoom, toZoom, fontPx, bold } = STYLES[place.source];
      if (zoom < fromZoom || zoom > toZoom) return [];
      return { text: shortened(place.name), at: toPixel(place, zoom), angle: 0, fontPx, bold };
    })
    .filter(createLabelRoom());

export function openAtlas(places: readonly Place[]): Atlas {
  const ranked = places.toSorted((a, b) => STYLES[a.source].rank - STYLES[b.source].rank);
  const layouts = new Map<number, Label[]>();
  return {
    places,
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
