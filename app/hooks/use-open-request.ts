import type { ServiceRequest } from '@shared/api/requests';
import { useResource, type Resource } from './use-resource';

/** The customer's one open request: null when there is none, undefined until that is known. */
export function useOpenRequest(): Resource<ServiceRequest | null> {
  const list = useResource('GET /requests', { query: { status: 'open' } });
  return { ...list, data: list.data && (list.data.items[0] ?? null) };
}
