import { METRES_PER_DEGREE, RADIANS } from '@shared/rules/geo';
import { closeRing, type Corner, type Polygons, type Ring } from '@shared/rules/region';
import {
  Clipper,
  ClipType,
  FillRule,
  PolyTree64,
  type Path64,
  type Paths64,
  type PolyPath64,
} from 'clipper2-ts';

/** Clipping on whole numbers cannot fail on near-identical ward edges. One step is about a centimetre. */
const STEPS_PER_DEGREE = 1e7;
export const STEPS_PER_METRE = STEPS_PER_DEGREE / METRES_PER_DEGREE;

export const toPath = (ring: Ring): Path64 =>
  ring.map(([lng, lat]) => ({
    x: Math.round(lng * STEPS_PER_DEGREE),
    y: Math.round(lat * STEPS_PER_DEGREE),
  }));

const toRing = (path: Path64): Ring =>
  closeRing(path.map(({ x, y }): Corner => [x / STEPS_PER_DEGREE, y / STEPS_PER_DEGREE]));

export const unite = (paths: Paths64): Paths64 => Clipper.union(paths, FillRule.NonZero);

/** Positive for an outer ring, negative for a hole. */
export function areaM2(path: Path64): number {
  const latitude = (path[0]?.y ?? 0) / STEPS_PER_DEGREE;
  return (Clipper.area(path) / STEPS_PER_METRE ** 2) * Math.cos(latitude * RADIANS);
}

export const totalAreaM2 = (paths: Paths64): number => paths.reduce((sum, path) => sum + areaM2(path), 0);

const childrenOf = (node: PolyPath64): PolyPath64[] =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

/** Sorts loose rings into parts with their holes, largest part first. */
export function toPolygons(paths: Paths64): Polygons {
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(ClipType.Union, paths, null, tree, FillRule.Positive);
  const partsIn = (parent: PolyPath64): PolyPath64[] =>
    childrenOf(parent).flatMap((part) => [part, ...childrenOf(part).flatMap(partsIn)]);
  return partsIn(tree)
    .map((part) => ({ part, size: part.area() }))
    .sort((a, b) => b.size - a.size)
    .map(({ part }) => [part, ...childrenOf(part)].map(({ poly }) => toRing(poly ?? [])));
}
