import { useMemo } from 'react';
import type { RequestDetail } from '@shared/api/requests';
import { isLater, usePositions, type LivePosition } from '@/lib/live-positions';
import { detailSource } from '@/lib/resources/fetching';
import { useEntries } from '@/lib/resources/store';

/** The mechanic's newest position and its ETA, or null unless en route. Use it at or below `useRequest`. */
export function useLivePosition(requestId: string): LivePosition | null {
  const { key } = detailSource(requestId);
  const detail = useEntries((entries) => entries[key]?.data as RequestDetail | undefined);
  const heard = usePositions((positions) => positions[requestId]);
  return useMemo(() => {
    if (detail?.status !== 'en_route') return null;
    const { position, etaMin, etaSource, assignedAt } = detail;
    if (heard?.assignedAt === assignedAt && (!position || isLater(heard, position))) return heard;
    return position && { ...position, etaMin, etaSource };
  }, [detail, heard]);
}
