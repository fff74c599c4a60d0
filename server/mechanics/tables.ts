import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { EtaSource } from '@shared/rules/geo';
import type { VehicleType } from '@shared/rules/vehicle';
import { column } from '../core/database/columns';
import { regions } from '../coverage/tables';
import { profiles } from '../profiles/tables';

/** Where a mechanic was heading at a fix, and how long that would take. */
export interface Heading {
  requestId: string;
  customerId: string;
  etaMin: number;
  etaSource: EtaSource;
}

/** A removed mechanic keeps this row, unverified, and so their rating. */
export const mechanics = pgTable(
  'mechanics',
  {
    profileId: uuid()
      .primaryKey()
      .references(() => profiles.id, { onDelete: 'cascade' }),
    seq: column.seq(),
    verified: boolean().notNull().default(false),
    regionId: uuid()
      .notNull()
      .references(() => regions.id),
    vehicleTypes: text().array().$type<VehicleType[]>().notNull(),
    /** On duty while this is in the future, so duty ends at closing time with no chore. */
    dutyEndsAt: column.time(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    lastLat: doublePrecision(),
    lastLng: doublePrecision(),
    lastAccuracyM: doublePrecision(),
    lastSeen: column.time(),
    lastHeading: jsonb().$type<Heading>(),
  },
  (table) => [index().on(table.regionId)],
);
