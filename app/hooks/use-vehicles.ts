import type { Vehicle } from '@shared/api/vehicles';
import { usePagedResource, type PagedResource } from './use-resource';

/** One input for every screen, so that they share one cached copy. */
export const useVehicles = (): PagedResource<Vehicle> =>
  usePagedResource('GET /vehicles', { query: { limit: 100 } });
