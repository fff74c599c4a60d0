import type { Polygons } from '@shared/rules/region';
import { Clipper, type Paths64 } from 'clipper2-ts';
import { areaM2, STEPS_PER_METRE, toPolygons } from './grid';

/** About 4 KB on the wire, and few enough handles to edit. */
const MAX_CORNERS = 200;
const MAX_RINGS = 20;
const ROUNDING_STEPS = 100;

const cornersIn = (paths: Paths64): number => paths.reduce((sum, path) => sum + path.length, 0);

const roundToMetres = (steps: number): number => Math.round(steps / ROUNDING_STEPS) * ROUNDING_STEPS;

/** A lighter outline for phones, or undefined when the exact one is light enough. */
export function simplify(exact: Paths64): Polygons | undefined {
  if (cornersIn(exact) <= MAX_CORNERS) return undefined;
  const largest = exact
    .map((path) => ({ path, size: Math.abs(areaM2(path)) }))
    .sort((a, b) => b.size - a.size)
    .slice(0, MAX_RINGS)
    .map(({ path }) => path.map(({ x, y }) => ({ x: roundToMetres(x), y: roundToMetres(y) })));
  let paths = largest;
  for (let metres = 2; cornersIn(paths) > MAX_CORNERS; metres *= 1.25) {
    paths = Clipper.ramerDouglasPeuckerPaths(largest, metres * STEPS_PER_METRE);
  }
  return toPolygons(paths);
}
