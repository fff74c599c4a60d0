import { sql, type SQL } from 'drizzle-orm';
import { boolean, doublePrecision, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { Point } from '@shared/rules/geo';
import type { Polygons } from '@shared/rules/region';
import { column } from '../core/database/columns';
import type { Ward } from './boundary/ward-names';

export const regions = pgTable('regions', {
  id: column.id(),
  seq: column.seq(),
  name: text().notNull(),
  active: boolean().notNull(),
  /** Changes with every column below it, so that an instance reads an outline only when it is new. */
  drawingId: uuid().notNull(),
  /** The exact MultiPolygon's coordinates as JSON text, which the serving thread can pass on unparsed. */
  polygon: text().notNull(),
  outline: jsonb().$type<Polygons>().notNull(),
  simplified: boolean().notNull(),
  approximate: boolean().notNull(),
  centre: jsonb().$type<Point>().notNull(),
  areaKm2: doublePrecision().notNull(),
  wards: jsonb().$type<Ward[]>().notNull(),
});

export type RegionRow = typeof regions.$inferSelect;

/** The console's region filter, for any table with a `region_id`. */
export const inRegion = (regionId: string | undefined): SQL =>
  regionId ? sql`region_id = ${regionId}` : sql`true`;
