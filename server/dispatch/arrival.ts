import { fallbackSeconds, METRES_PER_DEGREE, RADIANS, type EtaSource, type Point } from '@shared/rules/geo';
import { MINUTE_MS } from '@shared/rules/india-time';
import type { Status } from '@shared/rules/status';
import type { VehicleType } from '@shared/rules/vehicle';
import { byStraightLine, straightLineMatrix, type Estimate } from '../routing/estimate';
import type { Travel } from '../routing/travel';

/** Assumed, not learnt: the time on site for one job, and the least that is left of one that overruns. */
export const WORK_MIN = 20;
const OVERRUN_MIN = 5;
/** What a trip from an unknown place counts as when mechanics are compared. It is never shown. */
const UNKNOWN_TRIP_MIN = 45;

export interface HeldJob extends Point {
  status: Status;
  /** When the mechanic arrived, if they have. */
  arrivedAt: number | null;
}

export interface Worker {
  id: string;
  vehicleTypes: readonly VehicleType[];
  onDuty: boolean;
  at: Point | undefined;
  /** In working order. */
  jobs: readonly HeldJob[];
}

/** Where and when a mechanic will be free. */
export interface Outlook {
  from: Point | undefined;
  busyMin: number;
  /** Some trip starts from an unknown place, so the minutes only serve to compare. */
  guessed: boolean;
}

export interface Arrival {
  busyMin: number;
  etaMin: number | null;
  etaSource: EtaSource | null;
  /** `etaMin` before rounding, or a pessimistic guess where there is none. */
  cost: number;
}

/** Travel times within one region. */
export interface Router {
  leg: (from: Point, to: Point) => Promise<Estimate>;
  matrix: (origins: readonly Point[], destinations: readonly Point[]) => Promise<Estimate[][]>;
}

export const routerIn = (travel: Travel, regionId: string): Router => ({
  leg: (from, to) => travel.journey(from, to, regionId),
  matrix: (origins, destinations) => travel.matrix(origins, destinations, regionId),
});

/** Cheap enough to ask about everyone, so that the roads are asked only about the likely few. */
export const straightLines: Router = {
  leg: async (from, to) => byStraightLine(from, to),
  matrix: async (origins, destinations) => straightLineMatrix(origins, destinations),
};

/** Points of one shape are read several times faster than a mix of fixes, jobs and requests. */
const pointOf = ({ lat, lng }: Point): Point => ({ lat, lng });

export async function outlookOf({ at, jobs }: Worker, now: number, router: Router): Promise<Outlook> {
  const outlook: Outlook = { from: at && pointOf(at), busyMin: 0, guessed: false };
  for (const job of jobs) {
    if (job.arrivedAt !== null) {
      const spentMin = Math.floor(Math.max(0, now - job.arrivedAt) / MINUTE_MS);
      outlook.busyMin += Math.max(OVERRUN_MIN, WORK_MIN - spentMin);
    } else {
      outlook.guessed ||= !outlook.from;
      outlook.busyMin +=
        WORK_MIN + (outlook.from ? (await router.leg(outlook.from, job)).etaMin : UNKNOWN_TRIP_MIN);
    }
    outlook.from = pointOf(job);
  }
  return outlook;
}

/** The `cost` of arriving at a place by straight line, with the city taken as flat, for comparing thousands. */
export function roughCostAt({ lat, lng }: Point): (outlook: Outlook) => number {
  const squeeze = Math.cos(lat * RADIANS);
  const minutesPerDegree = fallbackSeconds(METRES_PER_DEGREE) / 60;
  return ({ from, busyMin }) =>
    busyMin +
    (from
      ? minutesPerDegree * Math.sqrt((from.lat - lat) ** 2 + ((from.lng - lng) * squeeze) ** 2)
      : UNKNOWN_TRIP_MIN);
}

/** When each mechanic could be at each place, as `[mechanic][place]`. */
export async function arrivalsAt(
  outlooks: readonly Outlook[],
  places: readonly Point[],
  router: Router,
): Promise<Arrival[][]> {
  const origins = outlooks.flatMap(({ from }) => from ?? []);
  const rows = await router.matrix(origins, places);
  let next = 0;
  return outlooks.map(({ from, busyMin, guessed }) => {
    const row = from ? rows[next++] : undefined;
    return places.map((_, place) => {
      const trip = row?.[place];
      const cost = busyMin + (trip ? trip.seconds / 60 : UNKNOWN_TRIP_MIN);
      return trip && !guessed
        ? { busyMin, cost, etaMin: busyMin + trip.etaMin, etaSource: trip.source }
        : { busyMin, cost, etaMin: null, etaSource: null };
    });
  });
}
