import { MINUTE_MS, SECOND_MS } from '@shared/rules/india-time';
import { useEffect, useState } from 'react';
import { useAction, type Action } from '@/hooks/use-action';
import { ApiError } from '@/lib/api';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';

interface Attempt<Args extends unknown[]> extends Action<Args> {
  /** While it may not run: for how much longer, in words. */
  wait: string | undefined;
}

/** An action that counts down the wait which a 429 asks for, or the time to `notBefore`. */
export function useAttempt<Args extends unknown[]>(
  perform: (...args: Args) => Promise<void>,
  notBefore = 0,
): Attempt<Args> {
  const language = useLanguage();
  const [now, setNow] = useState(Date.now);
  const [retryAt, setRetryAt] = useState(0);
  const action = useAction(async (...args: Args) => {
    try {
      await perform(...args);
    } catch (error) {
      if (error instanceof ApiError) setRetryAt(Date.now() + (error.retryAfter ?? 0) * SECOND_MS);
      throw error;
    } finally {
      setNow(Date.now());
    }
  });

  const leftMs = Math.max(notBefore, action.error ? retryAt : 0) - now;
  const unitMs = leftMs > MINUTE_MS ? MINUTE_MS : SECOND_MS;
  const waiting = leftMs > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [waiting]);

  return {
    ...action,
    error: action.error?.retryAfter && !waiting ? undefined : action.error,
    wait: waiting ? formatDuration(language, Math.ceil(leftMs / unitMs) * unitMs) : undefined,
  };
}
