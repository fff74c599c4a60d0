import type { Box } from '@shared/rules/box';
import { distanceM, RADIANS, type Point } from '@shared/rules/geo';
import type { Polygons } from '@shared/rules/region';
import Flatbush from 'flatbush';

/** About 2 cm. A point on a slanting edge has no exact coordinates, and the edge is inside. */
export const EDGE_DEGREES = 2e-7;
const NEAREST_RUNS = 8;

type Edge = [fromLng: number, fromLat: number, toLng: number, toLat: number];

function nearestOn([fromLng, fromLat, toLng, toLat]: Edge, { lat, lng }: Point): Point {
  const squeeze = Math.cos(fromLat * RADIANS) ** 2;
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

/** An area's corners and their index, as plain buffers that can come from a worker. */
export interface PackedArea {
  corners: Float64Array;
  index: ArrayBufferLike;
}

/** Indexing runs of edges, not each edge, takes a quarter of the memory, and so misses the cache less. */
const RUN_EDGES = 16;
const RUN_LENGTH = 2 * (RUN_EDGES + 1);

/** A ring's last run is filled up with its first corner, which also closes an open ring. */
export function packArea(polygons: Polygons): PackedArea {
  const runs = polygons
    .flat()
    .flatMap((ring) =>
      Array.from({ length: Math.ceil(ring.length / RUN_EDGES) }, (_, run) =>
        Array.from({ length: RUN_EDGES + 1 }, (_, step) => ring[run * RUN_EDGES + step] ?? ring[0] ?? []),
      ),
    );
  const index = new Flatbush(runs.length);
  for (const run of runs) {
    const [lngs, lats] = [run.map(([lng = 0]) => lng), run.map(([, lat = 0]) => lat)];
    index.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
  }
  index.finish();
  return { corners: Float64Array.from(runs.flat(2)), index: index.data };
}

/** Polygons with their edges indexed, so that a check costs much the same for 20 corners as for 20,000. */
export class Area {
  readonly box: Box;
  private readonly corners: Float64Array;
  private readonly index: Flatbush;

  constructor(source: Polygons | PackedArea) {
    const { corners, index } = Array.isArray(source) ? packArea(source) : source;
    this.corners = corners;
    this.index = Flatbush.from(index);
    const { minX: west, minY: south, maxX: east, maxY: north } = this.index;
    this.box = { west, south, east, north };
  }

  /** The edge is inside, and a hole is outside. */
  contains(point: Point): boolean {
    const { lat, lng } = point;
    const [south, north] = [lat - EDGE_DEGREES, lat + EDGE_DEGREES];
    let inside = false;
    for (const edge of this.edges(
      this.index.search(lng - EDGE_DEGREES, south, Infinity, north),
      south,
      north,
    )) {
      const nearest = nearestOn(edge, point);
      if (Math.hypot(nearest.lng - lng, nearest.lat - lat) <= EDGE_DEGREES) return true;
      if ((crossingLng(edge, lat) ?? -Infinity) > lng) inside = !inside;
    }
    return inside;
  }

  /** 0 inside. */
  distanceM(point: Point): number {
    if (this.contains(point)) return 0;
    const edges = this.edges(this.index.neighbors(point.lng, point.lat, NEAREST_RUNS));
    return Math.min(...edges.map((edge) => distanceM(point, nearestOn(edge, point))));
  }

  /** The middle of the widest stretch on a few lines across. A centroid may fall in a hole or a bay. */
  innerPoint(): Point {
    const { west, south, east, north } = this.box;
    let widest = { lng: this.corners[0] ?? west, lat: this.corners[1] ?? south, width: 0 };
    for (const share of [0.5, 0.4, 0.6]) {
      const lat = south + share * (north - south);
      const crossings = this.edges(this.index.search(west, lat, east, lat))
        .flatMap((edge) => crossingLng(edge, lat) ?? [])
        .sort((a, b) => a - b);
      for (let entry = 0; entry < crossings.length; entry += 2) {
        const [from = 0, to = from] = crossings.slice(entry, entry + 2);
        if (to - from > widest.width) widest = { lng: (from + to) / 2, lat, width: to - from };
      }
    }
    return { lat: widest.lat, lng: widest.lng };
  }

  /** The edges of these runs that reach between two latitudes. */
  private edges(runs: readonly number[], south = -Infinity, north = Infinity): Edge[] {
    const { corners } = this;
    const edges: Edge[] = [];
    for (const run of runs) {
      for (let at = run * RUN_LENGTH; at < (run + 1) * RUN_LENGTH - 2; at += 2) {
        const fromLat = corners[at + 1] ?? 0;
        const toLat = corners[at + 3] ?? 0;
        if ((fromLat < south && toLat < south) || (fromLat > north && toLat > north)) continue;
        edges.push([corners[at] ?? 0, fromLat, corners[at + 2] ?? 0, toLat]);
      }
    }
    return edges;
  }
}
