import { Clipper, FillRule, type Paths64 } from 'clipper2-ts';
import type { Polygons } from '@shared/rules/region';
import { toPath } from './boundary/grid';
import type { LoadedRegion } from './load-regions';

/** Neighbours' simplified outlines cross a little along their common border. */
const LEAST_SHARE = 0.02;
const MAX_OVERLAPS = 5;

const pathsOf = (outline: Polygons): Paths64 => outline.flat().map(toPath);

/** The regions that an outline overlaps, with the share of the smaller and of the larger of the two; the likest first. */
export function overlapsOf(
  outline: Polygons,
  regions: readonly LoadedRegion[],
): { region: LoadedRegion; share: number; likeness: number }[] {
  const paths = pathsOf(outline);
  const size = Clipper.areaPaths(paths);
  return regions
    .map((region) => {
      const other = pathsOf(region.outline);
      const otherSize = Clipper.areaPaths(other);
      const common = Clipper.areaPaths(Clipper.intersect(paths, other, FillRule.NonZero));
      return {
        region,
        share: Math.min(1, common / Math.min(size, otherSize)),
        likeness: common / Math.max(size, otherSize),
      };
    })
    .filter(({ share }) => share >= LEAST_SHARE)
    .sort((a, b) => b.likeness - a.likeness)
    .slice(0, MAX_OVERLAPS);
}
