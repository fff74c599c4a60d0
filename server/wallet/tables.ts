import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { WalletTransaction } from '@shared/api/wallet';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';

/** Outlives deletion, so that a number cannot rejoin and earn a second reward. It links to no account. */
export const rewardedPhones = pgTable('rewarded_phones', { phoneHash: text().primaryKey() });

export const walletTransactions = pgTable(
  'wallet_transactions',
  {
    id: column.id(),
    seq: column.seq(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    amountPaise: integer().notNull(),
    kind: text().$type<WalletTransaction['kind']>().notNull(),
    refId: uuid().notNull().unique(),
    createdAt: column.time().notNull(),
  },
  (transaction) => [index('wallet_by_user').on(transaction.userId, transaction.seq)],
);
