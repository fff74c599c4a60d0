import { isRealPoint, type Point } from './geo';
import { SECOND_MS } from './india-time';

/** A GPS reading. `at` is on the server's clock, in milliseconds. */
export interface Fix extends Point {
  accuracyM: number;
  at: number;
}

const ROUGH_FIX_M = 200;
const STALE_FIX_MS = 60 * SECOND_MS;

export const isRough = ({ accuracyM }: Pick<Fix, 'accuracyM'>): boolean => accuracyM > ROUGH_FIX_M;

export const isStale = (fixAt: number, now: number): boolean => now - fixAt > STALE_FIX_MS;

/** Whether a reading should replace the one held. Readings arrive late, out of order and from cell towers. */
export function supersedes(fix: Fix, held: Fix | undefined): boolean {
  if (!isRealPoint(fix)) return false;
  if (!held) return true;
  if (fix.at < held.at) return false;
  return !isRough(fix) || fix.accuracyM <= held.accuracyM || isStale(held.at, fix.at);
}
