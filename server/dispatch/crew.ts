import { sql, type SQL } from 'drizzle-orm';
import type { Candidate, Excluded } from '@shared/api/dispatch';
import type { ServiceRequest } from '@shared/api/requests';
import type { Core } from '../core/core';
import { manyRowsOf, rowsOf } from '../core/database/statement';
import { isOnDutySql } from '../mechanics/duty';
import { positionOf, type Sighting, type Sightings } from '../mechanics/sightings';
import { canServe, isEligible } from '../requests/eligibility';
import { queueOrder } from '../requests/projection';
import { isOpenSql, isUnderWaySql } from '../requests/tables';
import type { HeldJob, Worker } from './arrival';
import type { Ranked } from './rank';

const MOST_EXCLUDED = 20;

export interface Member extends Worker {
  name: string;
  regionId: string;
  seen: Sighting | undefined;
}

export const eligibleFor = ({ regionId, vehicle }: ServiceRequest): SQL =>
  canServe(sql`${regionId}`, sql`${vehicle.type}`);

/** The verified mechanics who match `condition`, with their work in hand and where they are. */
export async function loadCrew(
  { driver, clock, sightings }: Core & { sightings: Sightings },
  condition: SQL,
): Promise<Member[]> {
  const where = sql`verified and ${condition}`;
  const [rows, jobs] = await Promise.all([
    manyRowsOf<Omit<Member, 'at' | 'seen' | 'jobs'>>(
      driver,
      sql`select profile_id as id, name, region_id as "regionId", vehicle_types as "vehicleTypes",
            ${isOnDutySql(clock.now())} as "onDuty"
          from mechanics join profiles on id = profile_id where ${where}`,
    ),
    manyRowsOf<{ mechanicId: string; jobs: HeldJob[] }>(
      driver,
      sql`select mechanic_id as "mechanicId", json_agg(json_build_object('status', status, 'lat', lat, 'lng', lng,
            'arrivedAt', case when status in ('arrived', 'in_progress') then (
              select extract(epoch from max(at)) * 1000 from status_events e where request_id = r.id and e.status = 'arrived'
            ) end) order by ${isUnderWaySql} desc, ${queueOrder}) as jobs
          from service_requests r
          where ${isOpenSql} and mechanic_id in (select profile_id from mechanics where ${where}) group by mechanic_id`,
    ),
  ]);
  const held = new Map(jobs.map((row) => [row.mechanicId, row.jobs]));
  return rows.map(({ id, name, regionId, vehicleTypes, onDuty }) => ({
    id,
    name,
    regionId,
    vehicleTypes,
    onDuty,
    jobs: held.get(id) ?? [],
    at: sightings.recent(id),
    seen: sightings.latest(id),
  }));
}

/** Those who declined each request, or from whom it was taken. */
export async function formerHolders(
  { driver }: Core,
  requests: readonly { id: string }[],
): Promise<Map<string, string[]>> {
  const rows = await rowsOf<{ id: string; holders: string[] }>(
    driver,
    sql`select request_id as id, json_agg(released_mechanic_id) as holders from status_events
        where request_id = any(${sql.param(requests.map(({ id }) => id))}::uuid[]) and released_mechanic_id is not null
        group by request_id`,
  );
  return new Map(rows.map(({ id, holders }) => [id, holders]));
}

export function describeRanked({
  worker,
  etaMin,
  etaSource,
  busyMin,
}: Ranked<Member>): Omit<Candidate, 'suggested' | 'hadIt'> {
  const { id: mechanicId, name, jobs, onDuty, seen } = worker;
  const isVisible = onDuty || jobs[0]?.status === 'en_route';
  const position = seen && isVisible ? positionOf(seen) : null;
  return { mechanicId, name, etaMin, etaSource, busyMin, jobs: jobs.length, onDuty, position };
}

export const excludedFrom = ({ driver }: Core, requestId: string): Promise<Excluded[]> =>
  rowsOf(
    driver,
    sql`select profile_id as "mechanicId", name, array_remove(array[
          case when not verified then 'unverified' end,
          case when r.vehicle ->> 'type' <> all(vehicle_types) then 'vehicle_type' end,
          case when mechanics.region_id <> r.region_id then 'other_region' end], null) as obstacles
        from service_requests r, mechanics join profiles on profiles.id = profile_id
        where r.id = ${requestId} and role = 'mechanic' and not ${isEligible}
        order by mechanics.region_id <> r.region_id, verified desc, name limit ${MOST_EXCLUDED}`,
  );
