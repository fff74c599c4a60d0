import type { Pixel } from './projection';
import { TILE_PX } from './tiles';

/** Wider than half of any stroke, so that lines run on across a tile's edge. */
export const BLEED_PX = 16;
const FINEST_PX = 3;

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Steps of half a pixel look smooth and compress well. */
const halves = (value: number): number => Math.round(value * 2) / 2;

/** One bit for each edge of the tile that a pixel lies beyond. */
const edgesPassed = ({ x, y }: Pixel): number =>
  (x < -BLEED_PX ? 1 : 0) |
  (x > TILE_PX + BLEED_PX ? 2 : 0) |
  (y < -BLEED_PX ? 4 : 0) |
  (y > TILE_PX + BLEED_PX ? 8 : 0);

/** SVG path data for a line or ring, less the points that make no difference on the tile. */
export function pathData(pixels: readonly Pixel[]): string {
  if (pixels.reduce((edges, pixel) => edges & edgesPassed(pixel), 15)) return '';
  let data = '';
  let last: Pixel | undefined;
  pixels.forEach(({ x, y }, index) => {
    const pixel = { x: halves(x), y: halves(y) };
    const next = pixels[index + 1];
    if (last && next) {
      const tooNear = Math.abs(pixel.x - last.x) + Math.abs(pixel.y - last.y) < FINEST_PX;
      if (tooNear || edgesPassed(last) & edgesPassed(pixel) & edgesPassed(next)) return;
    }
    data += last ? `l${pixel.x - last.x} ${pixel.y - last.y}` : `M${pixel.x} ${pixel.y}`;
    last = pixel;
  });
  return data;
}

export const stroke = (data: string, color: string, width: number): string =>
  data && `<path d="${data}" stroke="${color}" stroke-width="${tenths(width)}"/>`;

/** Keep `body` to what AndroidSVG draws: no filters, no `paint-order`, no colours with alpha. */
export const tileSvg = (body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_PX} ${TILE_PX}" width="${TILE_PX}" height="${TILE_PX}" fill="none" stroke-linecap="round" stroke-linejoin="round">${body}</svg>`;
