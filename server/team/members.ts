import { sql, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@shared/api/fields';
import type { TeamFilter, TeamMember } from '@shared/api/team';
import { checkPhone } from '@shared/rules/phone';
import { compact } from '@shared/rules/typed-text';
import type { Core } from '../core/core';
import { pageBySeq, seqBefore } from '../core/database/paging';
import { rowsOf } from '../core/database/statement';
import { found } from '../core/errors';
import { inRegion } from '../coverage/tables';
import { isOnDutySql } from '../mechanics/duty';
import { averageRating } from '../mechanics/rating';
import { isOpenSql } from '../requests/tables';

const select = (
  { driver, clock }: Core,
  condition: SQL,
  limit: number,
): Promise<{ seq: string; member: TeamMember }[]> =>
  rowsOf(
    driver,
    sql`select mechanics.seq, (select to_json(member) from (
          select profiles.id, profiles.name, phone, verified, region_id as "regionId", regions.name as "regionName",
            vehicle_types as "vehicleTypes", ${isOnDutySql(clock.now())} as "onDuty", ${averageRating} as rating,
            rating_count as "ratingCount",
            (select count(*) from service_requests where mechanic_id = profile_id and ${isOpenSql}) as jobs
        ) member) as member
        from mechanics join profiles on profiles.id = profile_id join regions on regions.id = region_id
        where role = 'mechanic' and ${condition} order by mechanics.seq desc limit ${limit}`,
  );

export const readMember = async (core: Core, id: string): Promise<TeamMember> =>
  found((await select(core, sql`profile_id = ${id}`, 1))[0]).member;

function matching(search: string): SQL {
  const whole = checkPhone(search);
  const digits = whole.ok ? whole.value : compact(search);
  return sql`(strpos(lower(profiles.name), lower(${search})) > 0 or strpos(phone, nullif(${digits}, '')) > 0)`;
}

export async function listMembers(core: Core, query: PageQuery & TeamFilter): Promise<Page<TeamMember>> {
  const conditions = [sql`mechanics.seq < ${seqBefore(query)}`, inRegion(query.regionId)];
  if (query.search) conditions.push(matching(query.search));
  if (query.only)
    conditions.push(query.only === 'on_duty' ? isOnDutySql(core.clock.now()) : sql`not verified`);
  const rows = await select(core, sql.join(conditions, sql` and `), query.limit + 1);
  return pageBySeq(rows, query, ({ member }) => member);
}
