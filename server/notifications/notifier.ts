import { randomUUID } from 'node:crypto';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { iso, SECOND_MS } from '@shared/rules/india-time';
import { busTopic } from '../core/bus';
import type { Core } from '../core/core';
import type { Hub } from '../realtime/hub';
import { keyKinds, type NotificationKind, type NotificationParams } from './kinds';
import { render } from './render';

const TEXT_AFTER_MS = 30 * SECOND_MS;

export interface Notice {
  userId: string;
  kind: NotificationKind;
  params?: NotificationParams;
  subject?: { id: string; name: string } | null;
  requestId?: string;
  callId?: string;
}

export interface Draft extends Omit<Notice, 'subject' | 'params'> {
  id: string;
  params: NotificationParams;
  subjectId: string | null;
  subjectName: string | null;
  textDueAt: string | null;
  createdAt: string;
}

/** Draft, store with `insertDrafts` in the same commit as the change, then announce. */
export interface Notifier {
  draft: (notice: Notice) => Draft;
  announce: (drafts: readonly Draft[]) => void;
}

/** The INSERT for drafts given as JSON text. */
export const insertDrafts = (draftsJson: SQLWrapper | string, when: SQL = sql`true`): SQL => sql`
  insert into notifications (id, user_id, kind, params, subject_id, request_id, call_id, text_due_at, created_at)
  select * from json_to_recordset(${draftsJson}::text::json) as draft (
    id uuid, "userId" uuid, kind text, params jsonb, "subjectId" uuid, "requestId" uuid, "callId" uuid,
    "textDueAt" timestamptz, "createdAt" timestamptz
  ) where ${when}`;

const notified = busTopic<Draft>('notified');

export function createNotifier({ bus, clock, hub }: Core & { hub: Hub }): Notifier {
  bus.subscribe(notified, (draft) => {
    const { id, requestId = null, callId = null } = draft;
    for (const peer of hub.peersOf(draft.userId)) {
      peer.send({ type: 'notification', id, ...render(peer.profile.language, draft), requestId, callId });
    }
  });

  return {
    draft({ subject, params = {}, ...notice }) {
      const now = clock.now();
      return {
        id: randomUUID(),
        ...notice,
        params,
        subjectId: subject?.id ?? null,
        subjectName: subject?.name ?? null,
        textDueAt: keyKinds.includes(notice.kind) ? iso(now + TEXT_AFTER_MS) : null,
        createdAt: iso(now),
      };
    },
    announce: (drafts) => drafts.forEach((draft) => bus.publish(notified, draft)),
  };
}
