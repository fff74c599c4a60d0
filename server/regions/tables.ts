import { doublePrecision, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';

/** Places whose coverage a customer has asked to hear of. A row goes when its notification is made. */
export const waits = pgTable(
  'coverage_waits',
  {
    id: column.id(),
    seq: column.seq(),
    userId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    /** To a hundredth of a degree. The exact pin is never stored. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The nearest town, or else the square of a coarser grid: what the demand map counts by. */
    town: text(),
    square: text(),
    /** A drawing that already covered the coarse point but not the pin, and so is no news. */
    besideDrawingId: uuid(),
  },
  (table) => [
    uniqueIndex('one_wait_per_place').on(table.userId, table.lat, table.lng),
    index().on(table.lat, table.lng),
  ],
);
