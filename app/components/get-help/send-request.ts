import type { NewRequest, Pin, ServiceRequest } from '@shared/api/requests';
import { checkLandmark } from '@shared/rules/request';
import { api } from '@/lib/api';
import { toApiError, type ApiError } from '@/lib/api-error';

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

/** The pin or landmark may have been changed while an attempt that was in fact saved looked lost. */
export async function carryOverPlace(request: ServiceRequest, place: Pin): Promise<void> {
  const landmark = checkLandmark(place.landmark ?? '');
  const isSame =
    request.lat === place.lat &&
    request.lng === place.lng &&
    landmark.ok &&
    landmark.value === (request.landmark ?? '');
  if (!isSame) await api('POST /requests/:id/pin', { params: { id: request.id }, body: place });
}

export const isServerFault = (error: ApiError | undefined): boolean => (error?.status ?? 0) >= 500;
