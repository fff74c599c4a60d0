import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { Mode } from './config';

/** One row, written when the database is created. */
export const installation = pgTable('installation', {
  id: integer().primaryKey().default(1),
  mode: text().$type<Mode>().notNull(),
});

/** The shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
