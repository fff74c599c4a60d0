import { sql } from 'drizzle-orm';
import type { LiveMap } from '@shared/api/dispatch';
import type { Core } from '../core/core';
import { manyRowsOf } from '../core/database/statement';
import { inRegion } from '../coverage/tables';
import { isOnDutySql } from '../mechanics/duty';
import { positionOf, type Sightings } from '../mechanics/sightings';
import { queueOrder } from '../requests/projection';
import { isOpenSql } from '../requests/tables';

const MOST_ON_MAP = 5000;

export async function liveMap(
  { driver, clock, sightings }: Core & { sightings: Sightings },
  regionId: string | undefined,
): Promise<LiveMap> {
  const [requests, visible] = await Promise.all([
    manyRowsOf<LiveMap['requests'][number]>(
      driver,
      sql`select id, ref, status, category, lat, lng from service_requests r
          where ${isOpenSql} and ${inRegion(regionId)} order by ${queueOrder} limit ${MOST_ON_MAP + 1}`,
    ),
    manyRowsOf<{ mechanicId: string; name: string }>(
      driver,
      sql`select id as "mechanicId", name from mechanics join profiles on id = profile_id
          where ${inRegion(regionId)} and (${isOnDutySql(clock.now())}
            or profile_id in (select mechanic_id from service_requests where status = 'en_route'))
          limit ${MOST_ON_MAP + 1}`,
    ),
  ]);
  const mechanics = visible.slice(0, MOST_ON_MAP).flatMap(({ mechanicId, name }) => {
    const seen = sightings.latest(mechanicId);
    return seen ? { mechanicId, name, ...positionOf(seen) } : [];
  });
  const partial = Math.max(requests.length, visible.length) > MOST_ON_MAP;
  return { requests: requests.slice(0, MOST_ON_MAP), mechanics, partial };
}
