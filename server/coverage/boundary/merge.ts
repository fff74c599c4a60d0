import { Clipper, EndType, FillRule, JoinType, type Path64, type Paths64 } from 'clipper2-ts';
import { areaM2, STEPS_PER_METRE, toPath, totalAreaM2, unite } from './grid';
import type { Shape } from './parse-file';
import { Flaw } from './flaw';
import { refusals } from './texts';

const SLIVER_M2 = 10_000;
/** Wards are often drawn up to each kerb, which leaves the street between them in neither. */
const WIDEST_CRACK_M = 30;
/** Published wards have tiny loops where the pen slipped. A bow-tie twists a real share of the area. */
const TWISTED_SHARE = 0.01;
/** No real edge winds so far for its extent, and untangling one that does takes minutes. */
const SCRIBBLE_LENGTHS = 200;

const perimeter = (path: Path64): number =>
  path.reduce((sum, { x, y }, index) => {
    const previous = path.at(index - 1) ?? { x, y };
    return sum + Math.hypot(x - previous.x, y - previous.y);
  }, 0);

function isScribble(path: Path64): boolean {
  const { left, top, right, bottom } = Clipper.getBounds(path);
  return perimeter(path) > SCRIBBLE_LENGTHS * Math.hypot(right - left, bottom - top);
}

/** What a ring encloses, whichever way it winds, and how much of that is wound the other way or twice. */
function untangle(path: Path64): { paths: Paths64; twistedM2: number } {
  if (isScribble(path)) throw new Flaw(refusals.bowTie);
  const paths = unite([path]);
  return {
    paths,
    twistedM2: Math.abs(Clipper.areaPaths(paths) - Math.abs(Clipper.area(path))) / 2 / STEPS_PER_METRE ** 2,
  };
}

const grow = (paths: Paths64, metres: number): Paths64 =>
  Clipper.inflatePaths(paths, metres * STEPS_PER_METRE, JoinType.Miter, EndType.Polygon);

const isSliver = (path: Path64): boolean => areaM2(path) < 0 && areaM2(path) > -SLIVER_M2;

const fillSlivers = (paths: Paths64): Paths64 => unite(paths.filter((path) => !isSliver(path)));

const isWideHole = (path: Path64): boolean =>
  (-2 * Clipper.area(path)) / perimeter(path) > WIDEST_CRACK_M * STEPS_PER_METRE;

function closeCracks(paths: Paths64): Paths64 {
  const rough = Clipper.ramerDouglasPeuckerPaths(paths, STEPS_PER_METRE);
  // Shrinking a little further than it grew keeps the filling inside the true outer edge.
  const filling = grow(grow(rough, WIDEST_CRACK_M / 2), -WIDEST_CRACK_M / 2 - 2);
  return unite([...paths, ...Clipper.difference(filling, paths.filter(isWideHole), FillRule.NonZero)]);
}

/** The ground that the shapes cover together. Nothing inside any shape is lost. */
export function mergeShapes(shapes: readonly Shape[]): Paths64 {
  const polygons = shapes.flatMap((shape) => shape.polygons);
  let twistedM2 = 0;
  const pieces = polygons.flatMap((rings) => {
    const untangled = rings.map((ring) => untangle(toPath(ring)));
    for (const ring of untangled) twistedM2 += ring.twistedM2;
    const [outer = [], ...holes] = untangled.map(({ paths }) => paths);
    // Some files list a ward's other parts as its holes, or a hole first. Like a map, fill what one ring encloses.
    return holes.length ? Clipper.xor(outer, holes.flat(), FillRule.NonZero) : outer;
  });
  const merged = unite(pieces);
  const isLone = polygons.length === 1;
  const tolerableM2 = Math.min(totalAreaM2(merged) * TWISTED_SHARE, isLone ? SLIVER_M2 : Infinity);
  if (twistedM2 > tolerableM2) throw new Flaw(refusals.bowTie);
  return fillSlivers(shapes.length > 1 ? closeCracks(merged) : merged);
}
