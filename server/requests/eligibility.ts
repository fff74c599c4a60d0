import { sql, type SQL } from 'drizzle-orm';
import type { Driver } from '../core/database/driver';
import { rowsOf } from '../core/database/statement';
import { mechanicJson } from './projection';
import type { StoredRequest } from './reader';

/** The rule, for a `mechanics` row. */
export const canServe = (regionId: SQL, vehicleType: SQL): SQL =>
  sql`(verified and mechanics.region_id = ${regionId} and ${vehicleType} = any(vehicle_types))`;

/** The rule for the request `r`. */
export const isEligible = canServe(sql`r.region_id`, sql`r.vehicle ->> 'type'`);

export interface Pairing {
  requestId: string;
  mechanicId: string;
}

/** The mechanic of each pairing that the rule allows, by request. */
export async function eligibleAmong(
  driver: Driver,
  pairings: readonly Pairing[],
): Promise<Map<string, StoredRequest['mechanic']>> {
  const column = (name: keyof Pairing): SQL =>
    sql`${sql.param(pairings.map((pairing) => pairing[name]))}::uuid[]`;
  const rows = await rowsOf<Pick<StoredRequest, 'id' | 'mechanic'>>(
    driver,
    sql`select r.id, ${mechanicJson(sql`chosen.mechanic_id`)} as mechanic
        from unnest(${column('requestId')}, ${column('mechanicId')}) chosen (request_id, mechanic_id)
        join service_requests r on r.id = request_id join mechanics on profile_id = chosen.mechanic_id
        where ${isEligible}`,
  );
  return new Map(rows.map(({ id, mechanic }) => [id, mechanic]));
}
