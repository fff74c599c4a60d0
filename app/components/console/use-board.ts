import type { BoardSummary } from '@shared/api/dispatch';
import { SECOND_MS } from '@shared/rules/india-time';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useResource, type Resource } from '@/hooks/use-resource';
import type { Hint } from '@/lib/resources/hints';

const POLL_MS = 15 * SECOND_MS;

export const boardHints: readonly Hint[] = ['requests', 'team', 'regions'];

/** The region that the console is narrowed to, shared by its screens. */
export const useRegionFilter = create<{ regionId: string | undefined }>(() => ({ regionId: undefined }));

/** Alerts and arrival times change as time passes, which no event announces. */
export function usePolling({ refresh }: Resource<unknown>, everyMs = POLL_MS): void {
  const onScreen = useOnScreen();
  useEffect(() => {
    if (!onScreen) return undefined;
    const timer = setInterval(refresh, everyMs);
    return () => clearInterval(timer);
  }, [onScreen, refresh, everyMs]);
}

export function useSummary(): BoardSummary | undefined {
  const summary = useResource('GET /operator/summary', { query: useRegionFilter() }, { hints: boardHints });
  usePolling(summary);
  return summary.data;
}
