import { sql, type SQL } from 'drizzle-orm';
import type { Candidate, Excluded } from '@shared/api/dispatch';
import type { Position } from '@shared/api/requests';
import type { Core } from '../core/core';
import { rowsOf } from '../core/database/statement';
import { isOnDutySql } from '../mechanics/duty';
import { positionOf, type Sightings } from '../mechanics/sightings';
import { isEligible } from '../requests/commit';
import { queueOrder } from '../requests/projection';
import { isOpenSql, isUnderWaySql } from '../requests/tables';
import type { Worker } from './arrival';
import type { Ranked } from './rank';

const MOST_EXCLUDED = 20;

export interface Member extends Worker {
  name: string;
  regionId: string;
  /** What an operator may see. */
  position: Position | null;
}

export const eligibleFor = (requestId: string): SQL =>
  sql`mechanics.region_id = (select region_id from service_requests where id = ${requestId})
      and exists (select from service_requests r where r.id = ${requestId} and ${isEligible})`;

/** The verified mechanics who match `condition`, with their work in hand and where they are. */
export async function loadCrew(
  { driver, clock, sightings }: Core & { sightings: Sightings },
  condition: SQL,
): Promise<Member[]> {
  const rows = await rowsOf<Omit<Member, 'at' | 'position'>>(
    driver,
    sql`select profile_id as id, name, region_id as "regionId", vehicle_types as "vehicleTypes",
          ${isOnDutySql(clock.now())} as "onDuty", (
            select coalesce(json_agg(json_build_object('status', status, 'lat', lat, 'lng', lng, 'arrivedAt',
              case when status in ('arrived', 'in_progress') then (
                select extract(epoch from max(at)) * 1000 from status_events e where request_id = r.id and e.status = 'arrived'
              ) end) order by ${isUnderWaySql} desc, ${queueOrder}), '[]')
            from service_requests r where mechanic_id = profile_id and ${isOpenSql}
          ) as jobs
        from mechanics join profiles on id = profile_id where verified and ${condition}`,
  );
  return rows.map((row) => {
    const latest = sightings.latest(row.id);
    const isVisible = row.onDuty || row.jobs[0]?.status === 'en_route';
    return {
      ...row,
      at: sightings.recent(row.id),
      position: latest && isVisible ? positionOf(latest) : null,
    };
  });
}

export function describeRanked({
  worker,
  etaMin,
  etaSource,
  busyMin,
}: Ranked<Member>): Omit<Candidate, 'suggested'> {
  const { id: mechanicId, name, jobs, onDuty, position } = worker;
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
