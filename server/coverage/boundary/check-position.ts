import { fill } from '@shared/phrase';
import { boxAround } from '@shared/rules/box';
import { isNearIndia, pointOf, type Corner, type Ring } from '@shared/rules/region';
import { Area } from '../area';
import type { Shape } from './parse-file';
import { Flaw } from './flaw';
import { refusals } from './texts';

/** A model-written net, wide of every coast and border. It catches the wrong file, and is never drawn. */
// prettier-ignore
const aroundIndia: Ring = [
  [67, 6], [67, 23.8], [69.8, 24.8], [69, 27.5], [71.8, 28.6], [73.6, 30.4], [74.5, 31.2], [74.5, 32.3],
  [73.3, 33], [73.3, 34.6], [72, 36], [74.5, 38], [81, 36], [80, 32], [81.4, 30.2], [80.5, 28.9], [83.4, 27.6],
  [85, 27.2], [87.8, 26.6], [87.8, 28.4], [89.1, 28.4], [89.1, 27], [91.4, 27], [91.4, 28.2], [96, 30],
  [98, 28], [95.6, 26], [94.5, 23.4], [93.3, 21.7], [92.4, 21.7], [92, 23], [91.3, 22.7], [90.9, 23.8],
  [91.8, 24.9], [89.6, 25.1], [89.6, 25.9], [88.7, 26.2], [89.2, 25.1], [88.4, 24.6], [89, 24], [89.4, 21],
  [94.5, 14], [94.5, 6], [82.5, 6], [82.5, 10.2], [79.6, 10], [79.5, 6], [67, 6],
];
const india = new Area([[aroundIndia]]);

const isInIndia = (corner: Corner): boolean => india.contains(pointOf(corner));

/** Refuses shapes that are not in degrees, longitude first, in India. */
export function checkPosition(shapes: readonly Shape[]): void {
  for (const { polygons } of shapes) {
    const corners = polygons.flat(2);
    const { west, south, east, north } = boxAround(corners.map(pointOf));
    if (Math.max(-west, -south, east, north) > 360) throw new Flaw(refusals.projected);
    const middle: Corner = [(west + east) / 2, (south + north) / 2];
    const stray = corners.find((corner) => !isNearIndia(pointOf(corner)));
    if (!stray && isInIndia(middle)) continue;
    const [lng, lat] = stray ?? middle;
    if (isInIndia([lat, lng])) throw new Flaw(refusals.swapped);
    throw new Flaw(fill(refusals.outsideIndia, { lat: lat.toFixed(2), lng: lng.toFixed(2) }));
  }
}
