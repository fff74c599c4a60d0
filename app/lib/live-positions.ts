import { create } from 'zustand';
import type { Position, RequestDetail } from '@shared/api/requests';
import type { EtaSource } from '@shared/rules/geo';
import { detailSource } from './resources/fetching';
import { entryAt } from './resources/store';
import { stopAll } from './signal';
import { onSocket } from './socket';

export interface LivePosition extends Position {
  etaMin: number | null;
  etaSource: EtaSource | null;
}

/** By request. `assignedAt` ties a position to one mechanic's turn, so that a successor never inherits it. */
export const usePositions = create<Record<string, LivePosition & { assignedAt: string | null }>>(() => ({}));

export const isLater = (position: Position, other: Position): boolean =>
  Date.parse(position.at) >= Date.parse(other.at);

/** Positions have their own store, so that one re-renders only what shows it. */
export const followPositions = (): (() => void) =>
  stopAll(
    onSocket('mechanic.position', ({ type, requestId, ...position }) => {
      const detail = entryAt(detailSource(requestId).key)?.data as RequestDetail | undefined;
      const assignedAt = detail?.assignedAt ?? null;
      const held = usePositions.getState()[requestId];
      if (held?.assignedAt === assignedAt && !isLater(position, held)) return;
      usePositions.setState({ [requestId]: { ...position, assignedAt } });
    }),
    () => usePositions.setState({}, true),
  );
