import type { ServiceRequest } from '@shared/api/requests';
import { busTopic } from '../core/bus';

export interface RequestChange extends Pick<
  ServiceRequest,
  'id' | 'version' | 'status' | 'etaMin' | 'customerId' | 'mechanicId'
> {
  at: string;
  releasedMechanicId: string | null;
}

/** Published after every commit that changes a request. */
export const requestChanged = busTopic<RequestChange>('request-changed');

export const changeOf = (
  { id, version, status, etaMin, customerId, mechanicId, updatedAt }: ServiceRequest,
  releasedMechanicId: string | null = null,
): RequestChange => ({
  id,
  version,
  status,
  etaMin,
  customerId,
  mechanicId,
  at: updatedAt,
  releasedMechanicId,
});
