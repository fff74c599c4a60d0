import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';

export const plans = pgTable('plans', {
  id: text().primaryKey(),
  name: text().notNull(),
  period: text().$type<'month' | 'year'>().notNull(),
  benefits: text().array().notNull(),
  priority: boolean().notNull().default(true),
  storeProductId: text().notNull().unique(),
});

/** Active, grace or expired follows from `renewsAt` and the clock. */
export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  planId: text()
    .notNull()
    .references(() => plans.id),
  renewsAt: column.time().notNull(),
  firstPaidAt: column.time(),
});
