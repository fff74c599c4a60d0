import type { Phrase } from '@shared/phrase';

/** Thrown by any step of reading a boundary, and turned into a result before it leaves the worker. */
export class Flaw extends Error {
  constructor(readonly problem: Phrase) {
    super(problem.en);
  }
}
