import { desc, inArray } from 'drizzle-orm';
import type { Core } from '../core/core';
import { offload } from '../core/offload';
import { Area, type PackedArea } from './area';
import packStoredArea from './area.worker';
import { wardEntries, type WardEntries } from './gazetteer';
import { regions, type RegionRow } from './tables';

export interface LoadedRegion extends Omit<RegionRow, 'polygon'> {
  area: Area;
  wardEntries: WardEntries;
}

/** Indexing this much takes a few milliseconds. */
const PACK_INLINE_CHARACTERS = 200_000;
const OUTLINES_PER_QUERY = 10;

/** Returns a function that reads the regions, newest first, reusing what has not changed since `held`. */
export function regionLoader({
  db,
  onClose,
}: Core): (held: readonly LoadedRegion[]) => Promise<LoadedRegion[]> {
  const packer = offload<string, PackedArea>('coverage/area.worker', { timeoutMs: 60_000 });
  onClose(packer.close);

  async function load({ polygon, ...row }: RegionRow): Promise<LoadedRegion> {
    const packed =
      polygon.length < PACK_INLINE_CHARACTERS ? packStoredArea(polygon) : await packer.run(polygon);
    return { ...row, area: new Area(packed), wardEntries: wardEntries(row.wards, row.name) };
  }

  return async (held) => {
    const { id, name, active, drawingId } = regions;
    const heads = await db.select({ id, name, active, drawingId }).from(regions).orderBy(desc(regions.seq));
    const byId = new Map(held.map((region) => [region.id, region]));
    const redrawn = heads
      .filter((head) => byId.get(head.id)?.drawingId !== head.drawingId)
      .map((head) => head.id);
    while (redrawn.length > 0) {
      const rows = await db
        .select()
        .from(regions)
        .where(inArray(id, redrawn.splice(0, OUTLINES_PER_QUERY)));
      for (const row of rows) byId.set(row.id, await load(row));
    }
    return heads.flatMap((head) => {
      const region = byId.get(head.id);
      if (!region || (region.name === head.name && region.active === head.active)) return region ?? [];
      return {
        ...region,
        name: head.name,
        active: head.active,
        wardEntries: wardEntries(region.wards, head.name),
      };
    });
  };
}
