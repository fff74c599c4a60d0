import { DAY_MS, HOUR_MS, MINUTE_MS, startOfDay, wallTime } from './india-time';

const OPENING_MS = 9 * HOUR_MS;
const CLOSING_MS = 18 * HOUR_MS;
const SUNDAY = 0;
const CLOSING_SOON_MS = 30 * MINUTE_MS;
const HAND_BACK_GRACE_MS = 15 * MINUTE_MS;

/** The first such time of day, on a working day, that is later than `after`. */
function nextOnWorkingDay(after: number, timeOfDay: number): number {
  let candidate = startOfDay(after) + timeOfDay;
  while (candidate <= after || wallTime(candidate).weekday === SUNDAY) candidate += DAY_MS;
  return candidate;
}

export const nextOpening = (now: number): number => nextOnWorkingDay(now, OPENING_MS);

export const nextClosing = (now: number): number => nextOnWorkingDay(now, CLOSING_MS);

/** Monday to Saturday, from 09:00:00 up to but not including 18:00:00 IST. */
export const isServiceOpen = (now: number): boolean => nextClosing(now) < nextOpening(now);

export const isClosingSoon = (now: number): boolean =>
  isServiceOpen(now) && nextClosing(now) - now <= CLOSING_SOON_MS;

/** A request handed back near or after closing still gets a fair chance of another mechanic. */
export const expiryAfterHandBack = (now: number): number =>
  Math.max(isServiceOpen(now) ? nextClosing(now) : now, now + HAND_BACK_GRACE_MS);
