import { eq } from 'drizzle-orm';
import type { RegionForm } from '@shared/api/coverage';
import { reject, type Checked } from '@shared/rules/checked';
import { SECOND_MS } from '@shared/rules/india-time';
import { boundaryTooLarge, MAX_BOUNDARY_BYTES } from '@shared/rules/region';
import type { Core } from '../core/core';
import { found, invalid, Refusal } from '../core/errors';
import { offload } from '../core/offload';
import { Area } from '../coverage/area';
import { refusals } from '../coverage/boundary/texts';
import type { Coverage } from '../coverage/coverage';
import { readDrawing, type Drawing } from '../coverage/drawing';
import type { LoadedRegion } from '../coverage/load-regions';
import { regions } from '../coverage/tables';
import type { Notifier } from '../notifications/notifier';
import { tellWaiting } from './tell-waiting';

export interface RegionChange {
  name?: string;
  active?: boolean;
  drawing?: Drawing;
}

export interface RegionEditor {
  /** Throws the refusal that names what is wrong with a boundary. */
  read: (polygon: RegionForm['polygon']) => Promise<Drawing>;
  find: (id: string) => LoadedRegion;
  add: (name: string, drawing: Drawing, active: boolean) => Promise<LoadedRegion>;
  change: (id: string, change: RegionChange) => Promise<LoadedRegion>;
}

/** A drawn outline is read in less time than it takes to hand it over. */
const READ_INLINE_CHARACTERS = 2000;
const READ_TIMEOUT_MS = 60 * SECOND_MS;

function textOf(polygon: RegionForm['polygon']): string {
  try {
    return typeof polygon === 'string' ? polygon : JSON.stringify(polygon);
  } catch {
    // Nested too deeply to write out.
    throw invalid(refusals.badCoordinates, 'polygon');
  }
}

export function createRegionEditor(needs: Core & { coverage: Coverage; notifier: Notifier }): RegionEditor {
  const { db, coverage, onClose } = needs;
  const reader = offload<string, Checked<Drawing>>('coverage/drawing.worker', { timeoutMs: READ_TIMEOUT_MS });
  onClose(reader.close);

  const readApart = (text: string): Promise<Checked<Drawing>> =>
    reader.run(text).catch((error: Error) => {
      if (error.name === 'AbortError') return reject(refusals.tooIntricate);
      throw error;
    });

  const find = (id: string): LoadedRegion =>
    found(coverage.atlas().regions.find((region) => region.id === id));

  async function written(rows: { id: string }[]): Promise<LoadedRegion> {
    const { id } = found(rows[0]);
    await coverage.changed();
    await tellWaiting(needs);
    return find(id);
  }

  /** A new outline that brings no names keeps those of the old one that it still holds. */
  function redrawn(id: string, { columns }: Drawing): Drawing['columns'] {
    if (columns.wards.length > 0) return columns;
    const area = new Area(columns.outline);
    return { ...columns, wards: find(id).wards.filter((ward) => area.contains(ward)) };
  }

  return {
    find,
    async read(polygon) {
      const text = textOf(polygon);
      if (Buffer.byteLength(text) > MAX_BOUNDARY_BYTES)
        throw new Refusal(413, 'too_large', boundaryTooLarge, { field: 'polygon' });
      const drawing = text.length < READ_INLINE_CHARACTERS ? readDrawing(text) : await readApart(text);
      if (!drawing.ok) throw invalid(drawing.problem, 'polygon');
      return drawing.value;
    },
    add: async (name, { columns }, active) =>
      written(
        await db
          .insert(regions)
          .values({ ...columns, name, active })
          .returning({ id: regions.id }),
      ),
    change: async (id, { name, active, drawing }) =>
      written(
        await db
          .update(regions)
          // Setting the id to itself lets an empty patch be valid SQL.
          .set({ id, name, active, ...(drawing && redrawn(id, drawing)) })
          .where(eq(regions.id, id))
          .returning({ id: regions.id }),
      ),
  };
}
