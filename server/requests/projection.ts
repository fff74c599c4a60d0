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

/** The wire fields of the `service_requests` row named `r`. The customer is looked up only where it will be shown. */
export const requestFields = (showsCustomer = sql`true`): SQL => sql`
  r.id, r.ref, r.version, r.status, r.customer_id as "customerId", r.vehicle_id as "vehicleId",
  r.mechanic_id as "mechanicId", r.region_id as "regionId", r.category, r.description, r.lat, r.lng, r.address,
  r.landmark, r.priority, r.eta_min as "etaMin", r.outcome, r.rating, r.vehicle,
  ${time('r.created_at')} as "createdAt", ${time('r.updated_at')} as "updatedAt",
  ${time('r.expires_at')} as "expiresAt", ${time('r.assigned_at')} as "assignedAt",
  ${time('r.acknowledged_at')} as "acknowledgedAt",
  ${mechanicJson(sql`r.mechanic_id`)} as mechanic,
  case when ${showsCustomer}
    then (select to_json(customer) from (select name, phone from profiles where id = r.customer_id) customer)
  end as customer`;

/** The row `r` as a `ServiceRequest`. One JSON column costs the driver far less than thirty typed ones. */
export const requestJsonWhere = (showsCustomer?: SQL): SQL =>
  sql`(select to_json(request) from (select ${requestFields(showsCustomer)}) request)`;

export const requestJson = requestJsonWhere();

/** The spec's order, for rows named `r`. */
export const queueOrder = sql`not r.priority, r.created_at, r.seq`;

/** The place of the row `r` among its region's waiting requests. Null beyond 50, which bounds the count. */
export const queuePlace = sql`case when r.status = 'requested' then (
  select nullif(count(*), 50) + 1 from (
    select from service_requests ahead
    where ahead.status = 'requested' and ahead.region_id = r.region_id
      and (not ahead.priority, ahead.created_at, ahead.seq) < (not r.priority, r.created_at, r.seq)
    order by not ahead.priority, ahead.created_at, ahead.seq limit 50
  ) ahead
) end`;

/** Customer and mechanic can reach each other only while the job is open. */
export const withContactsFor = <Request extends ServiceRequest>(
  { role }: Profile,
  request: Request,
): Request =>
  role === 'operator' || isOpen(request.status)
    ? request
    : { ...request, customer: null, mechanic: request.mechanic && { ...request.mechanic, phone: null } };
