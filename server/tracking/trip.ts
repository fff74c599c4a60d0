import type { Fix } from '@shared/rules/fix';
import type { Point } from '@shared/rules/geo';
import { MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import { OFF_PATH_M, progressAlong } from '@shared/rules/path';
import type { Heading } from '../mechanics/tables';
import { byRoad, byStraightLine } from '../routing/estimate';
import type { Journey } from '../routing/travel';

const ROUTE_LIFE_MS = 5 * MINUTE_MS;
const NO_ROUTE_RETRY_MS = 30 * SECOND_MS;

/** A job that is en route, with the route last found for it. */
export interface Trip extends Point {
  requestId: string;
  customerId: string;
  regionId: string;
  route?: Journey & { foundAt: number };
}

export function headingOf(trip: Trip, fix: Fix, roadSeconds?: number): Heading {
  const { etaMin, source } = roadSeconds === undefined ? byStraightLine(fix, trip) : byRoad(roadSeconds);
  return { requestId: trip.requestId, customerId: trip.customerId, etaMin, etaSource: source };
}

/** The ETA from progress along the stored route, or undefined when the router must be asked again. */
export function headingByProgress(trip: Trip, fix: Fix, now: number): Heading | undefined {
  const { route } = trip;
  if (!route) return undefined;
  const ageMs = now - route.foundAt;
  if (route.source === 'fallback') return ageMs < NO_ROUTE_RETRY_MS ? headingOf(trip, fix) : undefined;
  const { offPathM, remainingM, totalM } = progressAlong(route.path, fix);
  if (offPathM > OFF_PATH_M || ageMs > ROUTE_LIFE_MS) return undefined;
  return headingOf(trip, fix, totalM && (route.seconds * remainingM) / totalM);
}
