import type { NewRequest, ServiceRequest } from '@shared/api/requests';
import { api } from '@/lib/api';
import { toApiError } from '@/lib/api-error';

/**
 * Resolves to the request that the customer now has. An earlier attempt may have been saved with its reply lost,
 * so a conflict with it is a success. Null means that the key was spent on a request that has since ended.
 */
export async function sendRequest(body: NewRequest, idempotencyKey: string): Promise<ServiceRequest | null> {
  try {
    return await api('POST /requests', { body, idempotencyKey });
  } catch (thrown) {
    const { code } = toApiError(thrown);
    if (code !== 'open_request' && code !== 'idempotency_mismatch') throw thrown;
    const { items } = await api('GET /requests', { query: { status: 'open' } });
    return items[0] ?? null;
  }
}
