import { randomUUID } from 'node:crypto';
import { accept, type Checked } from '@shared/rules/checked';
import { readBoundary } from './boundary/read-boundary';
import type { RegionRow } from './tables';

/** A boundary as a region stores it, with the counts that a preview shows. */
export interface Drawing {
  columns: Omit<RegionRow, 'id' | 'seq' | 'name' | 'active'>;
  counts: { shapes: number; parts: number; holes: number };
}

export function readDrawing(text: string): Checked<Drawing> {
  const read = readBoundary(text);
  if (!read.ok) return read;
  const { exact, shapeCount, ...rest } = read.value;
  return accept({
    columns: { ...rest, drawingId: randomUUID(), polygon: JSON.stringify(exact), approximate: false },
    counts: { shapes: shapeCount, parts: exact.length, holes: exact.flat().length - exact.length },
  });
}
