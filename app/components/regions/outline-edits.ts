import type { Point } from '@shared/rules/geo';
import { progressAlong } from '@shared/rules/path';
import { closeRing, cornerOf, pointOf, type Polygons, type Ring } from '@shared/rules/region';

/** While it is edited, an outline's rings are open: the first corner is not repeated at the end. */
export const openRings = (polygons: Polygons): Polygons =>
  polygons.map((rings) => rings.map((ring) => ring.slice(0, -1)));

export const closedRings = (polygons: Polygons): Polygons => polygons.map((rings) => rings.map(closeRing));

export const cornersOf = (outline: Polygons): Point[] => outline.flat(2).map(pointOf);

/** Corners are numbered straight through all the rings, as `cornersOf` lists them. */
function mapRings(outline: Polygons, change: (ring: Ring, firstCorner: number) => Ring): Polygons {
  let next = 0;
  return outline.map((rings) => rings.map((ring) => change(ring, (next += ring.length) - ring.length)));
}

export const moveCorner = (outline: Polygons, corner: number, to: Point): Polygons =>
  mapRings(outline, (ring, first) =>
    ring.map((old, index) => (first + index === corner ? cornerOf(to) : old)),
  );

/** A hole or an island that is left with two corners goes too. */
export function removeCorner(outline: Polygons, corner: number): Polygons {
  const left = mapRings(outline, (ring, first) => ring.filter((_, index) => first + index !== corner));
  if (left.flat().length === 1) return left;
  return left
    .filter(([outer = []]) => outer.length >= 3)
    .map((rings) => rings.filter((ring) => ring.length >= 3));
}

export const appendCorner = (outline: Polygons, point: Point): Polygons => [
  [[...outline.flat(2), cornerOf(point)]],
];

/** Bends the nearest edge out to the point. */
export function insertCorner(outline: Polygons, point: Point): Polygons {
  const [nearest] = outline
    .flat()
    .map((ring) => ({ ring, ...progressAlong(closeRing(ring).map(pointOf), point) }))
    .sort((a, b) => a.offPathM - b.offPathM);
  if (!nearest) return appendCorner(outline, point);
  const at = nearest.segment + 1;
  return mapRings(outline, (ring) =>
    ring === nearest.ring ? [...ring.slice(0, at), cornerOf(point), ...ring.slice(at)] : ring,
  );
}
