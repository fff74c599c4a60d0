import type { ServiceRequest } from '@shared/api/requests';
import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { toApiError, type ApiError } from '@/lib/api-error';

const texts = phrases({
  unconfirmed: {
    en: 'Not confirmed yet. If this is still here once you are online, send it again.',
    mr: 'अजून खात्री झालेली नाही. ऑनलाइन आल्यावरही हे इथेच असेल तर पुन्हा पाठवा.',
    hi: 'अभी पुष्टि नहीं हुई। ऑनलाइन होने पर भी यह यहीं हो तो फिर से भेजें।',
  },
});

/** A lost reply may hide a change that was saved, so the request is then read and judged by `isSaved`. */
export const confirmChange = (
  id: string,
  sending: Promise<ServiceRequest>,
  isSaved: (request: ServiceRequest) => boolean,
): Promise<ServiceRequest> =>
  sending.catch(async (thrown: unknown) => {
    if (!toApiError(thrown).isNetwork) throw thrown;
    const request = await api('GET /requests/:id', { params: { id } });
    if (!isSaved(request)) throw thrown;
    return request;
  });

interface ChangeFailureProps {
  failure: ApiError | undefined;
  fields?: readonly string[];
}

/** Calls a change failed only when the server refused it. */
export function ChangeFailure({ failure, fields }: ChangeFailureProps): ReactNode {
  const say = useSay();
  if (failure?.isNetwork) return <Banner tone="amber" message={say(texts.unconfirmed)} />;
  return <FailureBanner failure={failure} fields={fields} />;
}
