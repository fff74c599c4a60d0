import { toPixel } from '@shared/map/projection';
import { TILE_PX, type Tile } from '@shared/map/tiles';
import type { Point } from '@shared/rules/geo';
import { createLabelRoom, shortened, widthOf, type Label } from './label';

export interface Place extends Point {
  name: string;
  /** 0 is a city, 1 a well-known locality, 2 a ward. */
  rank: number;
}

const STYLES = [
  { fromZoom: 0, toZoom: 12.5, fontPx: 16, bold: true },
  { fromZoom: 10.5, toZoom: Infinity, fontPx: 12, bold: true },
  { fromZoom: 13, toZoom: Infinity, fontPx: 12, bold: false },
];

/** Lays out the whole world at once, so that neighbouring tiles agree on a name that crosses their edge. */
export function layOutPlaces(places: readonly Place[], zoom: number): Label[] {
  const fits = createLabelRoom();
  return places
    .toSorted((a, b) => a.rank - b.rank)
    .flatMap((place) => {
      const style = STYLES[place.rank];
      if (!style || zoom < style.fromZoom || zoom > style.toZoom) return [];
      const fontPx = style.fontPx + (zoom >= 14 ? 1 : 0);
      return { text: shortened(place.name), at: toPixel(place, zoom), angle: 0, fontPx, bold: style.bold };
    })
    .filter(fits);
}

export const labelsOnTile = (labels: readonly Label[], tile: Tile): Label[] =>
  labels
    .map((label) => ({
      ...label,
      at: { x: label.at.x - tile.x * TILE_PX, y: label.at.y - tile.y * TILE_PX },
    }))
    .filter(
      (label) =>
        Math.abs(label.at.y - TILE_PX / 2) < TILE_PX / 2 + label.fontPx &&
        Math.abs(label.at.x - TILE_PX / 2) < TILE_PX / 2 + widthOf(label),
    );
