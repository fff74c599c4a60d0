import { SECOND_MS } from '@shared/rules/india-time';
import { useEffect } from 'react';
import { useOnScreen } from './use-on-screen';
import type { Resource } from './use-resource';

const POLL_MS = 15 * SECOND_MS;

/** For what no event announces, such as an alert that falls due or a place in the queue. `null` pauses it. */
export function usePolling(
  { refresh }: Pick<Resource<unknown>, 'refresh'>,
  everyMs: number | null = POLL_MS,
): void {
  const onScreen = useOnScreen();
  useEffect(() => {
    if (!onScreen || everyMs === null) return undefined;
    const timer = setInterval(refresh, everyMs);
    return () => clearInterval(timer);
  }, [onScreen, refresh, everyMs]);
}
