import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { column } from '../core/database/columns';

/** One per signed-in device. It belongs to a phone, since it starts before the profile does. */
export const sessions = pgTable(
  'sessions',
  {
    id: column.id(),
    phone: text().notNull(),
    /** The generation and nonce of the refresh token last used. */
    generation: integer().notNull().default(0),
    nonce: text(),
    refreshedAt: column.time().notNull(),
  },
  (table) => [index().on(table.phone), index().on(table.refreshedAt)],
);

/** Only a keyed hash of phone and code together is kept. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: column.time().notNull(),
});
