import type { Phrase } from '../phrase';

/** What a field's rule makes of typed text: the clean value, or why there is none. */
export type Checked<Value> = { ok: true; value: Value } | { ok: false; problem: Phrase };

export type FieldRule<Value> = (typed: string) => Checked<Value>;

export const accept = <Value>(value: Value): Checked<Value> => ({ ok: true, value });

export const reject = (problem: Phrase): Checked<never> => ({ ok: false, problem });
