import type { Call } from '@shared/api/calls';
import { earliestCallback } from '@shared/rules/call';
import { iso } from '@shared/rules/india-time';
import { audiences, type Hub } from '../realtime/hub';
import type { CallRow } from './tables';

/** A call as its customer may see it. Fields are named one by one, so that a new column stays private. */
export function toCall(row: CallRow, now: number): Call {
  const { id, userId, phone, topic, note, status, priority, requestId, withdrawn } = row;
  return {
    id,
    userId,
    phone,
    topic,
    note,
    status,
    priority,
    requestId,
    withdrawn,
    createdAt: row.createdAt.toISOString(),
    expectedFrom: status === 'pending' ? iso(earliestCallback(now)) : null,
    claimedAt: row.claimedAt?.toISOString() ?? null,
    handledAt: row.handledAt?.toISOString() ?? null,
  };
}

export function tellOfCall(hub: Hub, { userId }: Pick<CallRow, 'userId'>): void {
  for (const audience of [userId, audiences.operators])
    hub.tell(audience, { type: 'changed', topic: 'calls' });
}
