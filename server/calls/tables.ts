import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { CallStatus } from '@shared/rules/call';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';
import { serviceRequests } from '../requests/tables';

export const calls = pgTable(
  'call_requests',
  {
    id: column.id(),
    seq: column.seq(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    phone: text().notNull(),
    topic: text().notNull(),
    note: text(),
    status: text().$type<CallStatus>().notNull(),
    priority: boolean().notNull(),
    requestId: uuid().references(() => serviceRequests.id),
    withdrawn: boolean().notNull().default(false),
    /** Who holds the claim, then who recorded the result. Once that account is deleted, it names no one. */
    operatorId: uuid(),
    operatorNote: text(),
    idempotencyKey: text(),
    bodyFingerprint: text(),
    createdAt: column.time().notNull(),
    claimedAt: column.time(),
    handledAt: column.time(),
  },
  (table) => [
    uniqueIndex('one_pending_call')
      .on(table.userId)
      .where(sql`status = 'pending'`),
    uniqueIndex('one_call_per_key')
      .on(table.userId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index('calls_by_user').on(table.userId, table.seq),
    index('handled_calls')
      .on(table.handledAt, table.seq)
      .where(sql`handled_at is not null`),
  ],
);

export type CallRow = typeof calls.$inferSelect;
