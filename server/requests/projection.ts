import { sql, type SQL } from 'drizzle-orm';
import type { Profile } from '@shared/api/profiles';
import type { ServiceRequest } from '@shared/api/requests';
import { isOpen } from '@shared/rules/status';
import { isoText } from '../core/database/columns';
import { averageRating } from '../mechanics/rating';

const time = (name: string): SQL => isoText(sql.raw(name));

export const mechanicJson = (id: SQL): SQL => sql`(select to_json(mechanic) from (
  select id, name, phone, verified, ${averageRating} as rating, rating_count as "ratingCount"
  from profiles join mechanics on profile_id = id where id = ${id}
) mechanic)`;

/** The wire fields of the `service_requests` row named `r`, with both phone numbers. */
export const requestFields = sql`
  r.id, r.ref, r.version, r.status, r.customer_id as "customerId", r.vehicle_id as "vehicleId",
  r.mechanic_id as "mechanicId", r.region_id as "regionId", r.category, r.description, r.lat, r.lng, r.address,
  r.landmark, r.priority, r.eta_min as "etaMin", r.outcome, r.rating, r.vehicle,
  ${time('r.created_at')} as "createdAt", ${time('r.updated_at')} as "updatedAt",
  ${time('r.expires_at')} as "expiresAt", ${time('r.assigned_at')} as "assignedAt",
  ${time('r.acknowledged_at')} as "acknowledgedAt",
  ${mechanicJson(sql`r.mechanic_id`)} as mechanic,
  (select to_json(customer) from (select name, phone from profiles where id = r.customer_id) customer) as customer`;

/** The row `r` as a `ServiceRequest`. One JSON column costs the driver far less than thirty typed ones. */
export const requestJson = sql`(select to_json(request) from (select ${requestFields}) request)`;

/** The spec's order, for rows named `r`. */
export const queueOrder = sql`r.priority desc, r.created_at, r.seq`;

/** How many waiting requests of its region stand before the row `r`, plus one. */
export const queuePlace = sql`case when r.status = 'requested' then 1 + (
  select count(*) from service_requests ahead
  where ahead.status = 'requested' and ahead.region_id = r.region_id
    and (not ahead.priority, ahead.created_at, ahead.seq) < (not r.priority, r.created_at, r.seq)
) end`;

/** Customer and mechanic can reach each other only while the job is open. */
export const withContactsFor = <Request extends ServiceRequest>(
  { role }: Profile,
  request: Request,
): Request =>
  role === 'operator' || isOpen(request.status)
    ? request
    : { ...request, customer: null, mechanic: request.mechanic && { ...request.mechanic, phone: null } };
