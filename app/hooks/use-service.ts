import type { Service } from '@shared/api/service';
import { isClosingSoon, isServiceOpen, nextClosing, nextOpening } from '@shared/rules/hours';
import { MINUTE_MS } from '@shared/rules/india-time';
import { useNow } from './use-now';
import { useResource, type Resource } from './use-resource';

/** Times are in milliseconds, on the server's clock. */
export interface ServiceHours extends Pick<Service, 'open' | 'supportPhone' | 'demo'> {
  now: number;
  closingSoon: boolean;
  opensAt: number;
  closesAt: number;
}

/** The service hours. They turn at opening and closing with no further call, so also offline. */
export function useService(): Resource<ServiceHours> {
  const resource = useResource('GET /service');
  const now = useNow(MINUTE_MS);
  const data = resource.data && {
    ...resource.data,
    now,
    open: isServiceOpen(now),
    closingSoon: isClosingSoon(now),
    opensAt: nextOpening(now),
    closesAt: nextClosing(now),
  };
  return { ...resource, data };
}
