import { useState } from 'react';
import type { Region } from '@shared/api/coverage';
import type { Point } from '@shared/rules/geo';
import { useResource } from '@/hooks/use-resource';

const NEARBY = 6;

/** To a tenth of a degree, so that a small move asks the server nothing new. */
export const roughly = (point: Point | null): Partial<Point> =>
  point ? { lat: Number(point.lat.toFixed(1)), lng: Number(point.lng.toFixed(1)) } : {};

/** The active regions nearest a point. The last ones stay while the next load. */
export function useNearbyRegions(point: Point | null): readonly Region[] {
  const query = { active: 'true', limit: NEARBY, ...roughly(point) };
  const { data } = useResource('GET /regions', { query }, { cached: point === null });
  const [shown, setShown] = useState<readonly Region[]>([]);
  if (data && data.items !== shown) setShown(data.items);
  return shown;
}
