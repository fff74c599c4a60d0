import { isOpen } from '@shared/rules/status';
import { api } from '../api';
import { navigate } from '../navigation';
import { copiesIn } from '../resources/request-copies';
import { useEntries } from '../resources/store';
import { useSession } from '../session-store';
import type { PushMessage } from './push-gateway';

const isKnownOpen = (requestId: string): boolean =>
  Object.values(useEntries.getState())
    .flatMap(copiesIn)
    .some(({ id, status }) => id === requestId && isOpen(status));

/** Offline it simply stays unread. */
export const markRead = (id: string): void =>
  void api('POST /notifications/:id/read', { params: { id } }).catch(() => undefined);

/** Goes to what a notification is about, and marks it read. */
export function openNotification({ id, requestId, callId }: PushMessage): void {
  markRead(id);
  const role = useSession.getState().profile?.role;
  if (callId && role === 'customer') navigate('call-detail', { callId });
  else if (requestId && role === 'mechanic') navigate('job', { requestId });
  else if (requestId)
    navigate(isKnownOpen(requestId) && role === 'customer' ? 'tracking' : 'request-detail', { requestId });
  else if (role === 'customer') navigate('home');
}
