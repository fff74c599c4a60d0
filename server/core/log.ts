import { destination, pino, type LevelWithSilent, type Logger } from 'pino';

export type Log = Logger;

/**
 * A failed query's message and detail quote its parameters, which may be phones or coordinates.
 * So an error is logged as its kind and its stack frames alone.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint, routine } = error as { code?: unknown; constraint?: unknown; routine?: unknown };
  return {
    type: error.constructor.name,
    code,
    constraint,
    routine,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export const createLog = (level: LevelWithSilent): Log =>
  pino({ level, serializers: { err: describeError } }, destination({ sync: false }));
