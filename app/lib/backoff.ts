import { SECOND_MS } from '@shared/rules/india-time';

const LONGEST_MS = 20 * SECOND_MS;

/** Doubles with each failure, and is spread at random so that apps do not all return at the same instant. */
export const backoffMs = (failures: number): number =>
  Math.min(SECOND_MS * 2 ** failures, LONGEST_MS) * (0.25 + 0.75 * Math.random());
