import type { Actor } from '@valhallajs/valhallajs';
import { distanceM, type Point } from '@shared/rules/geo';
import type { RoadGraph } from './road-graph';
import { unpackPath } from './street-table';
import { serviceConfig } from './valhalla-config';

interface RouteReply {
  trip: { legs: [{ shape: string; summary: { time: number } }] };
}
type LocateReply = { edges: { correlated_lat: number; correlated_lon: number }[] | null }[];
interface MatrixReply {
  sources_to_targets: { durations: (number | null)[][] };
}

/** Too far apart (154), unconnected (170), off the graph (171), or no path (442). */
const NO_ROUTE_CODES: unknown[] = [154, 170, 171, 442];
const OFF_ROAD_METRES_PER_SECOND = 3;

/**
 * The binding finds each thread's graph by the address of its Actor. One that was collected could hand
 * its address, and so its graph, to a newer one.
 */
const actorsKeptAlive: Actor[] = [];

/** Undefined where the optional package is absent, or has no build for this platform. */
export const loadValhalla = (): Promise<typeof Actor | undefined> =>
  import('@valhallajs/valhallajs').then(
    (valhalla) => valhalla.Actor,
    () => undefined,
  );

const location = ({ lat, lng }: Point): object => ({ lat, lon: lng });

/** The last stretch between a point and the nearest road, such as a car park or an unmapped lane. */
const offRoadSeconds = (point: Point, onRoad: Point = point): number =>
  distanceM(point, onRoad) / OFF_ROAD_METRES_PER_SECOND;

function noRoute(error: { code?: unknown }): undefined {
  if (!NO_ROUTE_CODES.includes(error.code)) throw error;
}

export async function openValhalla(versionDir: string): Promise<RoadGraph | undefined> {
  const Valhalla = await loadValhalla();
  if (!Valhalla) return undefined;
  const actor = new Valhalla(serviceConfig(versionDir));
  actorsKeptAlive.push(actor);

  /** One point off the graph would fail a whole matrix, so those are left out beforehand. */
  async function onGraph(points: readonly Point[]): Promise<Map<Point, { at: number; accessS: number }>> {
    const located = (await actor.locate({ locations: points.map(location), costing: 'auto' })) as LocateReply;
    const found = new Map<Point, { at: number; accessS: number }>();
    points.forEach((point, index) => {
      const edge = located[index]?.edges?.[0];
      if (!edge || found.has(point)) return;
      const accessS = offRoadSeconds(point, { lat: edge.correlated_lat, lng: edge.correlated_lon });
      found.set(point, { at: found.size, accessS });
    });
    return found;
  }

  return {
    async route(from, to) {
      const query = { locations: [from, to].map(location), costing: 'auto', directions_type: 'none' };
      const reply = (await actor.route(query).catch(noRoute)) as RouteReply | undefined;
      if (!reply) return undefined;
      const [{ shape, summary }] = reply.trip.legs;
      const road = unpackPath(shape);
      return {
        seconds: summary.time + offRoadSeconds(from, road[0]) + offRoadSeconds(to, road.at(-1)),
        path: [from, ...road, to].map(({ lat, lng }) => ({ lat, lng })),
      };
    },

    async matrix(froms, tos) {
      const sources = await onGraph(froms);
      const targets = await onGraph(tos);
      if (targets.size === 0) return [];
      const query = { targets: [...targets.keys()].map(location), costing: 'auto', verbose: false };
      const rows: (number | undefined)[][] = [];
      // With more sources than targets Valhalla searches backwards, and its times run up to 40% over a route's.
      for (const from of froms) {
        const source = sources.get(from);
        const reply = source && (await actor.matrix({ ...query, sources: [location(from)] }).catch(noRoute));
        const durations = (reply as MatrixReply | undefined)?.sources_to_targets.durations[0];
        rows.push(
          tos.map((to) => {
            const target = targets.get(to);
            const seconds = target && durations?.[target.at];
            return source && target && typeof seconds === 'number'
              ? seconds + source.accessS + target.accessS
              : undefined;
          }),
        );
      }
      return rows;
    },
  };
}
