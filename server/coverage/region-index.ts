import type { Box } from '@shared/rules/box';
import type { Point } from '@shared/rules/geo';
import Flatbush from 'flatbush';
import { EDGE_DEGREES, type Area } from './area';

export interface Indexed {
  id: string;
  area: Area;
  areaKm2: number;
}

/** A box may be near while its region is not, so several are measured. */
const NEAREST_BOXES = 8;

/** Finds regions by place, at much the same cost for 2 as for 200. */
export class RegionIndex<Region extends Indexed> {
  private readonly smallestFirst: readonly Region[];
  private readonly boxes: Flatbush | undefined;

  constructor(regions: readonly Region[]) {
    // The id settles a tie, so that every instance gives the same answer.
    this.smallestFirst = regions.toSorted((a, b) => a.areaKm2 - b.areaKm2 || a.id.localeCompare(b.id));
    if (regions.length === 0) return;
    this.boxes = new Flatbush(regions.length, 4);
    for (const { area } of this.smallestFirst) {
      const { west, south, east, north } = area.box;
      this.boxes.add(west - EDGE_DEGREES, south - EDGE_DEGREES, east + EDGE_DEGREES, north + EDGE_DEGREES);
    }
    this.boxes.finish();
  }

  /** Where regions overlap, the smallest wins. */
  at(point: Point): Region | undefined {
    const { lat, lng } = point;
    for (const rank of this.boxes?.search(lng, lat, lng, lat).sort((a, b) => a - b) ?? []) {
      const region = this.smallestFirst[rank];
      if (region?.area.contains(point)) return region;
    }
    return undefined;
  }

  touching({ west, south, east, north }: Box): Region[] {
    return this.ranked(this.boxes?.search(west, south, east, north));
  }

  /** By their boxes, which is quick and rough. */
  nearestFirst({ lat, lng }: Point, limit = Infinity): Region[] {
    return this.ranked(this.boxes?.neighbors(lng, lat, limit));
  }

  nearest(point: Point): { region: Region; distanceM: number } | undefined {
    return this.nearestFirst(point, NEAREST_BOXES)
      .map((region) => ({ region, distanceM: region.area.distanceM(point) }))
      .sort((a, b) => a.distanceM - b.distanceM)[0];
  }

  private ranked(ranks: readonly number[] = []): Region[] {
    return ranks.flatMap((rank) => this.smallestFirst[rank] ?? []);
  }
}
