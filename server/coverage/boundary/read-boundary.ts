import { accept, reject, type Checked } from '@shared/rules/checked';
import type { Point } from '@shared/rules/geo';
import type { Polygons } from '@shared/rules/region';
import { Area } from '../area';
import { checkPosition } from './check-position';
import { toPolygons, totalAreaM2 } from './grid';
import { mergeShapes } from './merge';
import { parseShapes } from './parse-file';
import { Flaw } from './flaw';
import { simplify } from './simplify';
import { refusals } from './texts';
import { namedWards, type Ward } from './ward-names';

export interface Boundary {
  /** What the server judges by. */
  exact: Polygons;
  /** What phones draw. */
  outline: Polygons;
  simplified: boolean;
  centre: Point;
  areaKm2: number;
  shapeCount: number;
  wards: Ward[];
}

const SMALLEST_AREA_M2 = 1;
const MAX_SHAPES = 5000;

function read(text: string): Boundary {
  const shapes = parseShapes(text);
  if (shapes.flatMap(({ polygons }) => polygons).length > MAX_SHAPES) throw new Flaw(refusals.tooIntricate);
  checkPosition(shapes);
  const paths = mergeShapes(shapes);
  const areaM2 = totalAreaM2(paths);
  if (areaM2 < SMALLEST_AREA_M2) throw new Flaw(refusals.noArea);
  const exact = toPolygons(paths);
  const simplified = simplify(paths);
  return {
    exact,
    outline: simplified ?? exact,
    simplified: simplified !== undefined,
    centre: new Area(exact).innerPoint(),
    areaKm2: areaM2 / 1e6,
    shapeCount: shapes.length,
    wards: namedWards(shapes),
  };
}

/** Turns a GeoJSON or KML text into one region's boundary. A large file takes seconds, so run it off the serving thread. */
export function readBoundary(text: string): Checked<Boundary> {
  try {
    return accept(read(text));
  } catch (error) {
    if (error instanceof Flaw) return reject(error.problem);
    throw error;
  }
}
