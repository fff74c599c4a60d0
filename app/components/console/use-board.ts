import type { BoardSummary } from '@shared/api/dispatch';
import { create } from 'zustand';
import { usePolling } from '@/hooks/use-polling';
import { useResource, type Resource } from '@/hooks/use-resource';
import type { Hint } from '@/lib/resources/hints';

export const boardHints: readonly Hint[] = ['requests', 'team', 'regions'];

/** The region that the console is narrowed to, shared by its screens. */
export const useChosenRegion = create<{ id: string; name: string } | null>(() => null);

export const useRegionQuery = (): { regionId: string | undefined } => ({ regionId: useChosenRegion()?.id });

export function useSummary(): Resource<BoardSummary> {
  const summary = useResource('GET /operator/summary', { query: useRegionQuery() }, { hints: boardHints });
  usePolling(summary);
  return summary;
}
