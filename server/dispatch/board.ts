import { sql, type SQL } from 'drizzle-orm';
import type { BoardRequest, BoardSummary } from '@shared/api/dispatch';
import type { Page, PageQuery } from '@shared/api/fields';
import { iso, startOfDay } from '@shared/rules/india-time';
import type { Core } from '../core/core';
import { offsetOf, pageByOffset } from '../core/database/paging';
import { rowsOf } from '../core/database/statement';
import { found } from '../core/errors';
import { inRegion } from '../coverage/tables';
import { isOnDutySql } from '../mechanics/duty';
import { queueOrder, requestJson } from '../requests/projection';
import { isOpenSql } from '../requests/tables';
import { alertsSql } from './alerts';

export const madeToday = (now: number): SQL => sql`r.created_at >= ${iso(startOfDay(now))}`;

const isWaiting = sql`status = 'requested'`;
const isHeld = sql`${isOpenSql} and mechanic_id is not null`;
const hasAlerts = (now: number): SQL => sql`cardinality(${alertsSql(now)}) > 0`;

const lists = {
  queue: () => isWaiting,
  // Requests that nobody on duty could take would otherwise fill the plan's window and starve the rest.
  plannable: (now) => sql`${isWaiting} and expires_at > ${iso(now)} and (region_id, vehicle ->> 'type') in (
    select region_id, unnest(vehicle_types) from mechanics where verified and ${isOnDutySql(now)})`,
  active: () => isHeld,
  alerts: (now) => sql`${isOpenSql} and ${hasAlerts(now)}`,
  expired: (now) => sql`status = 'expired' and ${madeToday(now)}`,
} satisfies Record<string, (now: number) => SQL>;

export async function listRequests(
  { driver, clock }: Core,
  list: keyof typeof lists,
  query: PageQuery & { regionId?: string },
): Promise<Page<BoardRequest>> {
  const now = clock.now();
  const order = list === 'active' ? sql`${hasAlerts(now)} desc, ${queueOrder}` : queueOrder;
  const rows = await rowsOf<{ request: BoardRequest; alerts: BoardRequest['alerts'] }>(
    driver,
    sql`select ${requestJson} as request, ${alertsSql(now)} as alerts from (
          select * from service_requests r where ${lists[list](now)} and ${inRegion(query.regionId)}
          order by ${order} offset ${offsetOf(query)} limit ${query.limit + 1}
        ) r order by ${order}`,
  );
  return pageByOffset(
    rows.map(({ request, alerts }) => ({ ...request, alerts })),
    query,
  );
}

const countOf = (condition: SQL, regionId: string | undefined): SQL =>
  sql`(select count(*)::int from service_requests r where ${condition} and ${inRegion(regionId)})`;

export async function countWaiting({ driver }: Core, regionId: string | undefined): Promise<number> {
  const [row] = await rowsOf<{ waiting: number }>(
    driver,
    sql`select ${countOf(isWaiting, regionId)} as waiting`,
  );
  return found(row).waiting;
}

export async function summarise(
  { driver, clock }: Core,
  regionId: string | undefined,
): Promise<BoardSummary> {
  const now = clock.now();
  const [summary] = await rowsOf<BoardSummary>(
    driver,
    sql`select ${countOf(isWaiting, regionId)} as waiting, ${countOf(isHeld, regionId)} as active,
          ${countOf(lists.alerts(now), regionId)} as alerts, ${countOf(lists.expired(now), regionId)} as expired,
          (select count(*)::int from mechanics where verified and ${isOnDutySql(now)} and ${inRegion(regionId)}) as "onDuty",
          (select coalesce(json_agg(json_build_object('id', id, 'name', name,
              'waiting', coalesce(waiting, 0), 'active', coalesce(held, 0)) order by name), '[]')
           from regions left join (
             select region_id, count(*) filter (where ${isWaiting}) as waiting, count(mechanic_id) as held
             from service_requests where ${isOpenSql} group by region_id
           ) counts on region_id = id where active or region_id is not null) as regions`,
  );
  return found(summary);
}
