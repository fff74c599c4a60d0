import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { BoundaryPreview, ManagedRegion, Region } from '@shared/api/coverage';
import type { Core } from '../core/core';
import { Area } from '../coverage/area';
import type { Coverage } from '../coverage/coverage';
import type { Drawing } from '../coverage/drawing';
import type { LoadedRegion } from '../coverage/load-regions';
import { overlapsOf } from '../coverage/overlaps';
import { mechanics } from '../mechanics/tables';
import { profiles } from '../profiles/tables';
import { isOpenSql, serviceRequests } from '../requests/tables';
import { countWaitingIn } from './waitlist';

const MOST_LEFT_OUT = 20;

type Drawn = Pick<LoadedRegion, 'outline' | 'areaKm2' | 'simplified' | 'wards'>;

const factsOf = ({ outline, areaKm2, simplified, wards }: Drawn) => ({
  polygon: { type: 'MultiPolygon' as const, coordinates: outline },
  areaKm2: Number(areaKm2.toFixed(2)),
  simplified,
  localities: wards.length,
});

export function toRegion(region: LoadedRegion): Region {
  const { id, name, active, centre } = region;
  return { id, name, active, centre, polygon: factsOf(region).polygon };
}

/** Adds each region's mechanics and open requests. */
export async function toManaged({ db }: Core, regions: readonly LoadedRegion[]): Promise<ManagedRegion[]> {
  const ids = regions.map(({ id }) => id);
  const [teams, loads] = await Promise.all([
    db
      .select({
        id: mechanics.regionId,
        all: count(),
        verified: count(sql`nullif(${mechanics.verified}, false)`),
      })
      .from(mechanics)
      .innerJoin(profiles, eq(profiles.id, mechanics.profileId))
      .where(and(inArray(mechanics.regionId, ids), eq(profiles.role, 'mechanic')))
      .groupBy(mechanics.regionId),
    db
      .select({ id: serviceRequests.regionId, open: count() })
      .from(serviceRequests)
      .where(and(isOpenSql, inArray(serviceRequests.regionId, ids)))
      .groupBy(serviceRequests.regionId),
  ]);
  return regions.map((region) => {
    const team = teams.find(({ id }) => id === region.id);
    return {
      ...toRegion(region),
      ...factsOf(region),
      approximate: region.approximate,
      mechanics: team?.all ?? 0,
      verifiedMechanics: team?.verified ?? 0,
      openRequests: loads.find(({ id }) => id === region.id)?.open ?? 0,
    };
  });
}

export const toPreview = async (
  needs: Core & { coverage: Coverage },
  { columns, counts }: Drawing,
): Promise<BoundaryPreview> => {
  const area = new Area(columns.outline);
  const { all, gazetteer } = needs.coverage.atlas();
  const outside = gazetteer.localities.filter((place) => !area.contains(place));
  const leftOutOf = (region: LoadedRegion): string[] =>
    [...new Set(outside.filter((place) => region.area.contains(place)).map(({ name }) => name))].slice(
      0,
      MOST_LEFT_OUT,
    );
  return {
    ...factsOf(columns),
    ...counts,
    waiting: await countWaitingIn(needs, area),
    overlaps: overlapsOf(columns.outline, all.touching(area.box)).map(({ region, ...shares }) => ({
      ...toRegion(region),
      ...shares,
      leftOut: leftOutOf(region),
    })),
  };
};
