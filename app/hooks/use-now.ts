import { useEffect, useState } from 'react';
import { serverNow, useClockOffset } from '@/lib/clock';
import { stopAll } from '@/lib/signal';

/** The server's time, renewed on each whole multiple of `everyMs` and whenever the clock is corrected. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    let timer = setTimeout(tick, 0);
    function tick(): void {
      const at = serverNow();
      setNow(at);
      clearTimeout(timer);
      timer = setTimeout(tick, everyMs - (at % everyMs));
    }
    return stopAll(useClockOffset.subscribe(tick), () => clearTimeout(timer));
  }, [everyMs]);
  return now;
}
