import { jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { column } from '../core/database/columns';

/** The actor is no foreign key: deleting an account must not rewrite the log. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    id: column.id(),
    seq: column.seq(),
    at: column.time().notNull(),
    actorId: uuid(),
    action: text().notNull(),
    subjectId: text(),
    detail: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  (table) => [uniqueIndex('audit_in_order').on(table.seq)],
);
