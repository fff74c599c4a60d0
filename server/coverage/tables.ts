import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { MultiPolygon } from 'geojson';
import { column } from '../core/database/columns';

export const regions = pgTable('regions', {
  id: column.id(),
  seq: column.seq(),
  name: text().notNull(),
  polygon: jsonb().$type<MultiPolygon>().notNull(),
  active: boolean().notNull(),
});
