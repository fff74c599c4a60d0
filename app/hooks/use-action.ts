import { useRef, useState } from 'react';
import { toApiError, type ApiError } from '@/lib/api-error';

export interface Action<Args extends unknown[]> {
  /** Resolves to whether it succeeded, and never rejects. A second tap while it runs is ignored. */
  run: (...args: Args) => Promise<boolean>;
  pending: boolean;
  error: ApiError | undefined;
  /** Runs again with the last arguments. */
  retry: () => Promise<boolean>;
  /** Clears the error. */
  reset: () => void;
}

/** The state of something that the user sets off, such as a save. Put what follows success inside `perform`. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [state, setState] = useState<{ pending: boolean; error?: ApiError }>({ pending: false });
  const attempt = useRef<{ args: Args; running: boolean }>(undefined);

  async function run(...args: Args): Promise<boolean> {
    if (attempt.current?.running) return false;
    attempt.current = { args, running: true };
    setState({ pending: true });
    let error: ApiError | undefined;
    try {
      await perform(...args);
    } catch (thrown) {
      error = toApiError(thrown);
    }
    attempt.current = { args, running: false };
    setState({ pending: false, error });
    return !error;
  }

  return {
    run,
    pending: state.pending,
    error: state.error,
    retry: async () => (attempt.current ? run(...attempt.current.args) : false),
    reset: () => setState(({ pending }) => ({ pending })),
  };
}
