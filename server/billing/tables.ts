import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Period } from '@shared/rules/plan';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';

export const plans = pgTable('plans', {
  id: text().primaryKey(),
  seq: column.seq(),
  name: text().notNull(),
  period: text().$type<Period>().notNull(),
  benefits: text().array().notNull(),
  storeProductId: text().notNull().unique('plans_one_per_product'),
});

/** The status is never stored: it follows from `renewsAt` and the clock. */
export const subscriptions = pgTable('subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  planId: text()
    .notNull()
    .references(() => plans.id),
  renewsAt: column.time().notNull(),
  firstPaidAt: column.time().notNull(),
});

/** Outlives its account, so that a payment never counts twice. */
export const receipts = pgTable(
  'receipts',
  {
    transactionHash: text().primaryKey(),
    userId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
  },
  (receipt) => [index('receipts_by_user').on(receipt.userId)],
);
