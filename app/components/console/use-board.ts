import type { BoardSummary } from '@shared/api/dispatch';
import { create } from 'zustand';
import { usePolling } from '@/hooks/use-polling';
import { useResource } from '@/hooks/use-resource';
import type { Hint } from '@/lib/resources/hints';

export const boardHints: readonly Hint[] = ['requests', 'team', 'regions'];

/** The region that the console is narrowed to, shared by its screens. */
export const useRegionFilter = create<{ regionId: string | undefined }>(() => ({ regionId: undefined }));

export function useSummary(): BoardSummary | undefined {
  const summary = useResource('GET /operator/summary', { query: useRegionFilter() }, { hints: boardHints });
  usePolling(summary);
  return summary.data;
}
