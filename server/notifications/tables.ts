import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';
import type { NotificationKind, NotificationParams } from './kinds';

/** Words are not stored: they are rendered on reading, in the reader's language. */
export const notifications = pgTable(
  'notifications',
  {
    id: column.id(),
    seq: column.seq(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    kind: text().$type<NotificationKind>().notNull(),
    params: jsonb().$type<NotificationParams>().notNull(),
    /** The person that it speaks of. Their name is looked up on reading, so it leaves with their account. */
    subjectId: uuid(),
    requestId: uuid(),
    callId: uuid(),
    read: boolean().notNull().default(false),
    /** An app has acknowledged it, or it has been read. */
    shown: boolean().notNull().default(false),
    /** When to send it by SMS, unless an app has shown it by then. */
    textDueAt: column.time(),
    createdAt: column.time().notNull(),
  },
  (table) => [
    index().on(table.userId, table.seq),
    index()
      .on(table.textDueAt)
      .where(sql`text_due_at is not null`),
  ],
);
