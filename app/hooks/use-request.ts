import type { RequestDetail } from '@shared/api/requests';
import { useResource, type Resource } from './use-resource';

/** One request, live. It holds the highest version seen in any reply or event, so it never goes back. */
export const useRequest = (id: string | undefined): Resource<RequestDetail> =>
  useResource('GET /requests/:id', id ? { params: { id } } : null);
