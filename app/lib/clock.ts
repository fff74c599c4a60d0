import { create } from 'zustand';
import { SECOND_MS } from '@shared/rules/india-time';

/** How far the server's clock is ahead of this device's; null until the server has been heard. */
export const useClockOffset = create<{ offsetMs: number | null }>(() => ({ offsetMs: null }));

/** A time read from this device, such as a GPS fix's, on the server's clock. */
export const toServerTime = (deviceTime: number): number =>
  deviceTime + (useClockOffset.getState().offsetMs ?? 0);

export const serverNow = (): number => toServerTime(Date.now());

export function setServerTime(now: string): void {
  const offsetMs = Date.parse(now) - Date.now();
  const held = useClockOffset.getState().offsetMs;
  // Smaller differences are network delay; following them would make time stutter backwards.
  if (held === null || Math.abs(offsetMs - held) > SECOND_MS) useClockOffset.setState({ offsetMs });
}
