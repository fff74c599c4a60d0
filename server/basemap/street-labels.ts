import { isWithin, type Pixel } from '@shared/map/projection';
import { TILE_PX } from '@shared/map/tiles';
import { createLabelRoom, shortened, widthOf, type Label } from './label';

const FONT_PX = 12;
const TILE = { width: TILE_PX, height: TILE_PX };
/** How far a street may wander from the straight line that its name is set on. */
const WANDER_PX = 4;
/** A name may overhang its stretch, since a street mostly runs on as another way of the same name. */
const LEAST_SHARE = 0.5;
const SAMPLE_PX = 12;

const apart = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Points at short steps along the part of a line that is on the tile. */
function samplesOf(pixels: readonly Pixel[]): Pixel[] {
  return pixels.flatMap((from, index) => {
    const to = pixels[index + 1] ?? from;
    const count = Math.max(1, Math.ceil(apart(from, to) / SAMPLE_PX));
    return Array.from({ length: count }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / count,
      y: from.y + ((to.y - from.y) * step) / count,
    })).filter((pixel) => isWithin(pixel, TILE));
  });
}

/** Splits a line at its sharpest bends, until each stretch is nearly straight. */
function straightStretches(line: readonly Pixel[]): { from: Pixel; to: Pixel }[] {
  const [from, to] = [line[0], line.at(-1)];
  if (!from || !to || apart(from, to) < SAMPLE_PX) return [];
  const offsets = line.map(
    ({ x, y }) => Math.abs((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x)) / apart(from, to),
  );
  const furthest = offsets.reduce((a, b) => Math.max(a, b));
  if (furthest <= WANDER_PX) return [{ from, to }];
  const bend = offsets.indexOf(furthest);
  return [...straightStretches(line.slice(0, bend + 1)), ...straightStretches(line.slice(bend))];
}

/** Each name once, on its longest straight stretch that has room, and wholly inside the tile. */
export function layOutStreets(
  streets: readonly { name: string; pixels: Pixel[]; weight: number }[],
  placeLabels: readonly Label[],
): Label[] {
  const candidates = streets.flatMap(({ name, pixels, weight }) => {
    const look = { text: shortened(name), fontPx: FONT_PX, bold: false };
    const width = widthOf(look);
    return straightStretches(samplesOf(pixels)).flatMap(({ from, to }) => {
      const at = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
      const angle = Math.atan((to.y - from.y) / (to.x - from.x));
      const [dx, dy] = [(Math.cos(angle) * width) / 2, (Math.sin(angle) * width) / 2];
      const inside = [1, -1].every((end) =>
        isWithin({ x: at.x + end * dx, y: at.y + end * dy }, TILE, -FONT_PX),
      );
      const lengthPx = apart(from, to);
      return inside && lengthPx >= width * LEAST_SHARE
        ? { ...look, at, angle, score: lengthPx * weight }
        : [];
    });
  });

  const fits = createLabelRoom(placeLabels);
  const named = new Set<string>();
  return candidates
    .sort((a, b) => b.score - a.score)
    .filter((label) => !named.has(label.text) && fits(label) && named.add(label.text));
}
