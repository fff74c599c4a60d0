import type { ServiceRequest } from '@shared/api/requests';
import type { NotificationKind } from '../notifications/kinds';
import type { Notice } from '../notifications/notifier';
import type { Edit } from './edits';

/** Who is told of a change: the customer of each step, a mechanic of what others do to their job. */
export function noticesOf(
  before: ServiceRequest,
  after: ServiceRequest,
  { step, fields }: Edit,
  actorId: string | null,
): Notice[] {
  const { id: requestId, ref, etaMin, outcome, status, customerId, mechanicId } = after;
  const notices: Notice[] = [];
  const tellMechanic = (userId: string | null, kind: NotificationKind): void => {
    if (userId && userId !== actorId) notices.push({ userId, kind, requestId, params: { ref } });
  };
  if (step && customerId) {
    const isCalledOff = status === 'cancelled' && actorId !== customerId;
    const kind = isCalledOff ? 'cancelled_by_team' : status === 'requested' ? 'handed_back' : status;
    const subject = after.mechanic ?? before.mechanic;
    notices.push({ userId: customerId, kind, requestId, subject, params: { ref, etaMin, outcome } });
  }
  if (before.mechanicId !== mechanicId) {
    tellMechanic(before.mechanicId, 'job_removed');
    tellMechanic(mechanicId, 'job_assigned');
  }
  if (step?.status === 'cancelled') tellMechanic(mechanicId, 'job_cancelled');
  if (fields.lat !== undefined) tellMechanic(mechanicId, 'job_pin_moved');
  return notices;
}
