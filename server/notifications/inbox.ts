import { and, desc, eq, inArray, lt, not, sql, type SQL } from 'drizzle-orm';
import type { InboxItem, notificationRoutes } from '@shared/api/notifications';
import type { Language } from '@shared/phrase';
import { iso } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { found } from '../core/errors';
import type { Handlers } from '../core/http/handlers';
import { profiles } from '../profiles/tables';
import type { Hub } from '../realtime/hub';
import { isNews } from './news';
import { render } from './render';
import { notifications } from './tables';

const MOST_COUNTED = 100;
const MOST_CAUGHT_UP = 10;

interface Row {
  seq: number;
  stored: typeof notifications.$inferSelect;
  subjectName: string | null;
}

function toItem(language: Language, { stored, subjectName }: Row): InboxItem {
  const { id, kind, params, requestId, callId, read, createdAt } = stored;
  const words = render(language, { kind, params, subjectName });
  return { id, kind, ...words, requestId, callId, read, createdAt: createdAt.toISOString() };
}

const SHOWN = { shown: true, textDueAt: null };

export function serveInbox({ db, clock, hub }: Core & { hub: Hub }): Handlers<typeof notificationRoutes> {
  const newest = (userId: string, where: SQL | undefined, limit: number): Promise<Row[]> =>
    db
      .select({ seq: notifications.seq, stored: notifications, subjectName: profiles.name })
      .from(notifications)
      .leftJoin(profiles, eq(profiles.id, notifications.subjectId))
      .where(and(eq(notifications.userId, userId), where))
      .orderBy(desc(notifications.seq))
      .limit(limit);

  const unreadOf = (userId: string): SQL | undefined =>
    and(eq(notifications.userId, userId), not(notifications.read));

  async function countUnread(userId: string): Promise<{ unread: number }> {
    const unread = db
      .select({ id: notifications.id })
      .from(notifications)
      .where(unreadOf(userId))
      .limit(MOST_COUNTED);
    return { unread: await db.$count(unread.as('unread')) };
  }

  async function markRead(userId: string, where?: SQL): Promise<void> {
    await db
      .update(notifications)
      .set({ ...SHOWN, read: true })
      .where(and(unreadOf(userId), where));
    hub.tell(userId, { type: 'changed', topic: 'inbox' });
  }

  const acknowledge = db
    .update(notifications)
    .set(SHOWN)
    .where(
      and(
        eq(notifications.id, sql.placeholder('id')),
        eq(notifications.userId, sql.placeholder('userId')),
        not(notifications.shown),
      ),
    )
    .prepare('acknowledge_notification');
  hub.on('ack', ({ profile }, { id }) => acknowledge.execute({ id, userId: profile.id }));

  return {
    async 'GET /notifications'({ caller, query, language }) {
      const rows = await newest(caller.id, lt(notifications.seq, seqBefore(query)), query.limit + 1);
      return pageBySeq(rows, query, (row) => toItem(language, row));
    },

    async 'GET /notifications/missed'({ caller, language }) {
      // Only the latest few are looked at, so that a connect never walks a long inbox.
      const latest = db
        .select({ seq: notifications.seq })
        .from(notifications)
        .where(eq(notifications.userId, caller.id))
        .orderBy(desc(notifications.seq))
        .limit(MOST_CAUGHT_UP);
      const isMissed = and(
        inArray(notifications.seq, latest),
        not(notifications.shown),
        isNews(iso(clock.now())),
      );
      const missed = await newest(caller.id, isMissed, MOST_CAUGHT_UP);
      return { items: missed.reverse().map((row) => toItem(language, row)) };
    },

    'GET /notification-count': ({ caller }) => countUnread(caller.id),

    async 'POST /notifications/read-all'({ caller }) {
      await markRead(caller.id);
      return countUnread(caller.id);
    },

    async 'POST /notifications/:id/read'({ caller, params, language }) {
      const isTheOne = eq(notifications.id, params.id);
      await markRead(caller.id, isTheOne);
      return toItem(language, found((await newest(caller.id, isTheOne, 1))[0]));
    },
  };
}
