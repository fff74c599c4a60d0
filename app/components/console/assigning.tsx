import type { ServiceRequest } from '@shared/api/requests';
import { say } from '@shared/phrase';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { api } from '@/lib/api';
import { toApiError, type ApiError } from '@/lib/api-error';
import { useLanguage } from '@/lib/language';
import { toast } from '@/lib/toast';
import { boardTexts as texts } from './board.texts';

/** Says who got the job. A lost reply may hide an assignment that was saved, so the request is then read. */
export async function announceAssignment(
  id: string,
  sending: Promise<ServiceRequest>,
  wantedMechanicId?: string,
): Promise<void> {
  const { ref, mechanic } = await sending.catch(async (thrown: unknown) => {
    if (!toApiError(thrown).isNetwork) throw thrown;
    const request = await api('GET /requests/:id', { params: { id } });
    if (!request.mechanicId || request.mechanicId !== (wantedMechanicId ?? request.mechanicId)) throw thrown;
    return request;
  });
  toast(say(useLanguage.getState(), texts.sent, { ref, name: mechanic?.name ?? '' }));
}

export function AssignmentFailure({ failure }: { failure: ApiError | undefined }): ReactNode {
  const language = useLanguage();
  return failure?.isNetwork ? (
    <Banner tone="amber" message={say(language, texts.unconfirmed)} />
  ) : (
    <FailureBanner failure={failure} />
  );
}
