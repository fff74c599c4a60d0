import { and, eq } from 'drizzle-orm';
import type { RequestDetail } from '@shared/api/requests';
import type { Db } from '../core/database/driver';
import type { StoredRequest } from './reader';
import { statusEvents } from './tables';

export async function wasReleasedFrom(db: Db, requestId: string, mechanicId: string): Promise<boolean> {
  const released = and(
    eq(statusEvents.requestId, requestId),
    eq(statusEvents.releasedMechanicId, mechanicId),
  );
  return (await db.$count(statusEvents, released)) > 0;
}

const withheld = {
  description: '',
  address: '',
  lat: 0,
  lng: 0,
  landmark: null,
  customerId: null,
  customer: null,
  vehicleId: null,
  mechanicId: null,
  mechanic: null,
  etaMin: null,
  etaSource: null,
  position: null,
  queuePlace: null,
  outcome: null,
  rating: null,
  expiresAt: null,
  assignedAt: null,
  acknowledgedAt: null,
};

/** What a former mechanic is told: that the job is handed back, and nothing of the customer or of what came after. */
export const asHandedBack = (request: StoredRequest): RequestDetail => ({
  ...withheld,
  id: request.id,
  ref: request.ref,
  version: request.version,
  status: 'requested',
  regionId: request.regionId,
  category: request.category,
  priority: request.priority,
  vehicle: { ...request.vehicle, regNo: '' },
  createdAt: request.createdAt,
  updatedAt: request.updatedAt,
  events: [],
});
