/** Business time, in milliseconds. Token lifetimes and rate limits use real time instead. */
export interface Clock {
  now: () => number;
}

export const systemClock: Clock = { now: () => Date.now() };
