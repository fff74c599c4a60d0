import type { ServiceRequest } from '@shared/api/requests';
import { say } from '@shared/phrase';
import { confirmChange } from '@/components/jobs/lost-reply';
import { api } from '@/lib/api';
import { useLanguage } from '@/lib/language';
import { toast } from '@/lib/toast';
import { boardTexts as texts } from './board.texts';

const announce = ({ ref, mechanic }: ServiceRequest): void =>
  toast(say(useLanguage.getState(), texts.sent, { ref, name: mechanic?.name ?? '' }));

export async function assignBest(id: string): Promise<void> {
  const sending = api('POST /operator/requests/:id/assign-best', { params: { id } });
  announce(await confirmChange(id, sending, ({ mechanicId }) => mechanicId !== null));
}

/** Names the holder that the operator sees, so that a colleague's assignment is never overridden unseen. */
export async function assignTo(
  { id, mechanicId: replaces }: ServiceRequest,
  mechanicId: string,
  reason?: string,
): Promise<void> {
  const body = { mechanicId, replaces, reason };
  const sending = api('POST /operator/requests/:id/assign', { params: { id }, body });
  announce(await confirmChange(id, sending, (request) => request.mechanicId === mechanicId));
}
