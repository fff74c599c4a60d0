import type { InboxItem } from '@shared/api/notifications';
import { HOUR_MS, MINUTE_MS } from '@shared/rules/india-time';
import { useState } from 'react';
import { markRead } from '@/lib/push/open-notification';
import { useNow } from './use-now';
import { usePagedResource } from './use-resource';

const KINDS = ['expired', 'cancelled_by_team', 'job_cancelled', 'job_removed'];
const LASTS_MS = 12 * HOUR_MS;

interface Setbacks {
  /** Newest first. */
  items: InboxItem[];
  /** The request that the inbox last spoke of. */
  lastRequestId: string | null | undefined;
  dismiss: (item: InboxItem) => void;
}

/** Unread news that a job is off, where it is the last word on its request. A passing alert is too easily missed. */
export function useSetbacks(): Setbacks {
  const inbox = usePagedResource('GET /notifications').items;
  const now = useNow(MINUTE_MS);
  // Held here too, so that it also works with no signal.
  const [dismissed, setDismissed] = useState<string[]>([]);
  return {
    items: inbox.filter(
      ({ id, kind, read, requestId, createdAt }) =>
        KINDS.includes(kind) &&
        !read &&
        !dismissed.includes(id) &&
        now - Date.parse(createdAt) < LASTS_MS &&
        inbox.find((item) => item.requestId === requestId)?.id === id,
    ),
    lastRequestId: inbox.find(({ requestId }) => requestId)?.requestId,
    dismiss({ id }) {
      setDismissed((held) => [...held, id]);
      markRead(id);
    },
  };
}
