import type { Box } from '@shared/rules/box';
import { distanceM, type Point } from '@shared/rules/geo';
import type { Polygons } from '@shared/rules/region';
import Flatbush from 'flatbush';

/** About 2 cm. A point on a slanting edge has no exact coordinates, and the edge is inside. */
export const EDGE_DEGREES = 2e-7;
const NEAREST_EDGES = 16;

type Edge = [fromLng: number, fromLat: number, toLng: number, toLat: number];

function nearestOn([fromLng, fromLat, toLng, toLat]: Edge, { lat, lng }: Point): Point {
  const squeeze = Math.cos((fromLat * Math.PI) / 180) ** 2;
  const east = toLng - fromLng;
  const north = toLat - fromLat;
  const along =
    ((lng - fromLng) * east * squeeze + (lat - fromLat) * north) / (east ** 2 * squeeze + north ** 2);
  const share = Math.min(1, Math.max(0, along || 0));
  return { lng: fromLng + share * east, lat: fromLat + share * north };
}

/** Where an edge crosses a latitude. Its upper end is left out, so that a corner counts once. */
const crossingLng = ([fromLng, fromLat, toLng, toLat]: Edge, lat: number): number | undefined =>
  fromLat > lat === toLat > lat
    ? undefined
    : fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);

/** An area's edges and their index, as plain buffers that can come from a worker. */
export interface PackedArea {
  ends: Float64Array;
  index: ArrayBufferLike;
}

export function packArea(polygons: Polygons): PackedArea {
  const rings = polygons.flat();
  const count = rings.reduce((sum, ring) => sum + ring.length, 0);
  const ends = new Float64Array(4 * count);
  const index = new Flatbush(count);
  for (const ring of rings) {
    ring.forEach(([lng, lat], position) => {
      const [fromLng, fromLat] = ring.at(position - 1) ?? [lng, lat];
      const id = index.add(
        Math.min(fromLng, lng),
        Math.min(fromLat, lat),
        Math.max(fromLng, lng),
        Math.max(fromLat, lat),
      );
      ends.set([fromLng, fromLat, lng, lat], 4 * id);
    });
  }
  index.finish();
  return { ends, index: index.data };
}

/** Polygons with their edges indexed, so that a check costs much the same for 20 corners as for 20,000. */
export class Area {
  readonly box: Box;
  private readonly ends: Float64Array;
  private readonly index: Flatbush;

  constructor(source: Polygons | PackedArea) {
    const { ends, index } = Array.isArray(source) ? packArea(source) : source;
    this.ends = ends;
    this.index = Flatbush.from(index);
    const { minX: west, minY: south, maxX: east, maxY: north } = this.index;
    this.box = { west, south, east, north };
  }

  /** The edge is inside, and a hole is outside. */
  contains(point: Point): boolean {
    const { lat, lng } = point;
    let inside = false;
    for (const id of this.index.search(
      lng - EDGE_DEGREES,
      lat - EDGE_DEGREES,
      Infinity,
      lat + EDGE_DEGREES,
    )) {
      const edge = this.edge(id);
      const nearest = nearestOn(edge, point);
      if (Math.hypot(nearest.lng - lng, nearest.lat - lat) <= EDGE_DEGREES) return true;
      if ((crossingLng(edge, lat) ?? -Infinity) > lng) inside = !inside;
    }
    return inside;
  }

  /** 0 inside. */
  distanceM(point: Point): number {
    if (this.contains(point)) return 0;
    const edges = this.index.neighbors(point.lng, point.lat, NEAREST_EDGES);
    return Math.min(...edges.map((id) => distanceM(point, nearestOn(this.edge(id), point))));
  }

  /** The middle of the widest stretch on a few lines across. A centroid may fall in a hole or a bay. */
  innerPoint(): Point {
    const { west, south, east, north } = this.box;
    const [firstLng, firstLat] = this.edge(0);
    let widest = { lng: firstLng, lat: firstLat, width: 0 };
    for (const share of [0.5, 0.4, 0.6]) {
      const lat = south + share * (north - south);
      const crossings = this.index
        .search(west, lat, east, lat)
        .flatMap((id) => crossingLng(this.edge(id), lat) ?? [])
        .sort((a, b) => a - b);
      for (let entry = 0; entry < crossings.length; entry += 2) {
        const [from = 0, to = from] = crossings.slice(entry, entry + 2);
        if (to - from > widest.width) widest = { lng: (from + to) / 2, lat, width: to - from };
      }
    }
    return { lat: widest.lat, lng: widest.lng };
  }

  private edge(id: number): Edge {
    const { ends } = this;
    return [ends[4 * id] ?? 0, ends[4 * id + 1] ?? 0, ends[4 * id + 2] ?? 0, ends[4 * id + 3] ?? 0];
  }
}
