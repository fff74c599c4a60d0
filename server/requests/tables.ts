import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { VehicleDetails } from '@shared/api/vehicles';
import type { Category, Outcome } from '@shared/rules/request';
import { openStatuses, underWayStatuses, type Status } from '@shared/rules/status';
import { column, constants } from '../core/database/columns';
import { profiles } from '../profiles/tables';
import { vehicles } from '../vehicles/tables';

export const isOpenSql = sql`status in ${constants(openStatuses)}`;
export const isUnderWaySql = sql`status in ${constants(underWayStatuses)}`;

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: column.id(),
    seq: column.seq(),
    ref: text().notNull(),
    version: integer().notNull().default(1),
    status: text().$type<Status>().notNull(),
    customerId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    mechanicId: uuid().references(() => profiles.id, { onDelete: 'set null' }),
    /** No foreign key: regions are never deleted, and every submit in a city would lock the same row. */
    regionId: uuid().notNull(),
    /** A copy, so that editing or deleting the vehicle does not rewrite history. */
    vehicle: jsonb().$type<VehicleDetails>().notNull(),
    category: text().$type<Category>().notNull(),
    description: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text().notNull(),
    landmark: text(),
    priority: boolean().notNull(),
    etaMin: integer(),
    outcome: text().$type<Outcome>(),
    rating: integer(),
    idempotencyKey: text(),
    bodyFingerprint: text(),
    createdAt: column.time().notNull(),
    updatedAt: column.time().notNull(),
    expiresAt: column.time(),
    assignedAt: column.time(),
    acknowledgedAt: column.time(),
  },
  (table) => [
    uniqueIndex('one_open_request').on(table.customerId).where(isOpenSql),
    uniqueIndex('one_job_under_way').on(table.mechanicId).where(isUnderWaySql),
    uniqueIndex('one_request_per_key')
      .on(table.customerId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    // These two make deleting a vehicle or an account fail while it has an open request, even in a race.
    check(
      'open_request_keeps_customer',
      sql`not ${isOpenSql} or (customer_id is not null and vehicle_id is not null)`,
    ),
    check('open_job_keeps_mechanic', sql`not ${isOpenSql} or (mechanic_id is null) = (status = 'requested')`),
    index('requests_in_order').on(table.seq),
    // Lets an operator list the rarer endings without walking past every completed request.
    index('requests_unserved')
      .on(table.status, table.seq)
      .where(sql`status in ('cancelled', 'expired')`),
    index('requests_by_time').on(table.createdAt),
    index('requests_by_ref').on(table.ref),
    index('requests_by_plate').on(sql`(vehicle ->> 'regNo')`),
    index('requests_by_vehicle').on(table.vehicleId),
    index('requests_by_customer').on(table.customerId, table.seq),
    index('requests_by_mechanic')
      .on(table.mechanicId, table.seq)
      .where(sql`mechanic_id is not null`),
    index('open_jobs')
      .on(table.mechanicId)
      .where(sql`${isOpenSql} and mechanic_id is not null`),
    index('queue')
      .on(table.regionId, sql`(not priority)`, table.createdAt, table.seq)
      .where(sql`status = 'requested'`),
  ],
);

/**
 * No foreign keys: an event is written by the statement that changes its request, requests are never
 * deleted, and a deleted account's id names no one.
 */
export const statusEvents = pgTable(
  'status_events',
  {
    id: uuid().notNull().defaultRandom(),
    requestId: uuid().notNull(),
    /** The request's version after this change. */
    version: integer().notNull(),
    status: text().$type<Status>().notNull(),
    /** The ETA that the customer was given with this change. */
    etaMin: integer(),
    actorId: uuid(),
    /** The mechanic from whom this change took the job. */
    releasedMechanicId: uuid(),
    reason: text(),
    at: column.time().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.version] }),
    index('reasons_by_actor')
      .on(table.actorId)
      .where(sql`reason is not null`),
    index('reasons_by_released')
      .on(table.releasedMechanicId)
      .where(sql`reason is not null`),
  ],
);
