export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// India has one zone and no summer time, and Hermes has rejected `Asia/Kolkata`.
const IST_OFFSET_MS = 5.5 * HOUR_MS;

export interface WallTime {
  year: number;
  /** 0 is January. */
  month: number;
  day: number;
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  minute: number;
}

/** What a clock and calendar in India show at an instant. */
export function wallTime(at: number): WallTime {
  const shifted = new Date(at + IST_OFFSET_MS);
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth(),
    day: shifted.getUTCDate(),
    weekday: shifted.getUTCDay(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** The last midnight in India at or before an instant. */
export const startOfDay = (at: number): number =>
  Math.floor((at + IST_OFFSET_MS) / DAY_MS) * DAY_MS - IST_OFFSET_MS;

export const iso = (at: number): string => new Date(at).toISOString();
