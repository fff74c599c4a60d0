import { integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { VehicleType } from '@shared/rules/vehicle';
import { column } from '../core/database/columns';
import { profiles } from '../profiles/tables';

export const vehicles = pgTable(
  'vehicles',
  {
    id: column.id(),
    seq: column.seq(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    type: text().$type<VehicleType>().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    regNo: text().notNull(),
    createdAt: column.time().notNull(),
  },
  (table) => [unique('one_plate_per_owner').on(table.ownerId, table.regNo)],
);
