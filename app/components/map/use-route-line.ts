import { fromSteps } from '@shared/map/path-steps';
import { distanceM, type Point } from '@shared/rules/geo';
import { SECOND_MS } from '@shared/rules/india-time';
import { OFF_PATH_M, progressAlong } from '@shared/rules/path';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { api } from '@/lib/api';

/** The least time between two fetches, however far off the path the mechanic strays. */
const PAUSE_MS = 15 * SECOND_MS;
/** After "no road route", which mostly means that no roads are imported. */
const LONG_PAUSE_MS = 120 * SECOND_MS;

function lineAhead(path: readonly Point[], from: Point, to: Point): Point[] | undefined {
  const end = path.at(-1);
  const { segment, offPathM } = progressAlong(path, from);
  if (!end || distanceM(end, to) > OFF_PATH_M || offPathM > OFF_PATH_M) return undefined;
  return [from, ...path.slice(segment + 1)];
}

/** The road still ahead. Undefined while there is none to show: a straight line would pass for a road. */
export function useRouteLine(from?: Point | null, to?: Point | null): Point[] | undefined {
  const [path, setPath] = useState<readonly Point[]>([]);
  const [fromLat, fromLng, toLat, toLng] = [from?.lat, from?.lng, to?.lat, to?.lng];

  const line = useMemo(() => {
    if (fromLat === undefined || fromLng === undefined || toLat === undefined || toLng === undefined) return;
    return lineAhead(path, { lat: fromLat, lng: fromLng }, { lat: toLat, lng: toLng });
  }, [path, fromLat, fromLng, toLat, toLng]);

  const lastAsked = useRef({ goal: '', pausedUntil: 0 });
  const fetchPath = useEffectEvent(async () => {
    if (!from || !to) return [];
    const query = { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng };
    return fromSteps((await api('GET /route', { query })).path);
  });

  const goal = from && to && !line ? `${toLat},${toLng}` : undefined;
  useEffect(() => {
    if (!goal) return;
    let wanted = true;
    const ask = async (): Promise<void> => {
      const fetched = await fetchPath().catch(() => undefined);
      if (!wanted) return;
      const pause = fetched?.length === 0 ? LONG_PAUSE_MS : PAUSE_MS;
      lastAsked.current = { goal, pausedUntil: performance.now() + pause };
      timer = setTimeout(ask, pause);
      if (fetched) setPath(fetched);
    };
    const { goal: lastGoal, pausedUntil } = lastAsked.current;
    let timer = setTimeout(ask, lastGoal === goal ? pausedUntil - performance.now() : 0);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [goal]);

  return line;
}
