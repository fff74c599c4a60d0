import { integer, pgTable, smallint, uuid } from 'drizzle-orm/pg-core';
import { column } from '../core/database/columns';

/** What ETAs learn from. It holds no place or person, and is pruned to each region's newest trips. */
export const trips = pgTable('trips', {
  requestId: uuid().primaryKey(),
  regionId: uuid().notNull(),
  dayPart: smallint().notNull(),
  startedAt: column.time().notNull(),
  /** Before any correction, so that corrections do not feed on themselves. */
  predictedSeconds: integer().notNull(),
  /** Null until the mechanic arrives. */
  actualSeconds: integer(),
});
