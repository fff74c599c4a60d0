import { supersedes, type Fix } from '@shared/rules/fix';
import { SECOND_MS } from '@shared/rules/india-time';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { create } from 'zustand';
import { serverNow, toServerTime, useClockOffset } from '../clock';
import { stopAll } from '../signal';
import { onWake } from '../wake';
import type { Reading } from './fix-watcher';
import { watchFixes } from './watch-fixes';

/** A phone that stands still may report nothing, but a new watch always starts with a reading. */
const QUIET_MS = 12 * SECOND_MS;

/** Only the newest fix is held, so an outage leaves no backlog to send. */
export const useOwnPosition = create<{ fix?: Fix; denied: boolean }>(() => ({ denied: false }));

function take({ coords, timestamp }: Reading): void {
  const at = Math.min(toServerTime(timestamp), serverNow());
  const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0, at };
  if (supersedes(fix, useOwnPosition.getState().fix)) useOwnPosition.setState({ fix, denied: false });
}

/** Follows the device's position until the returned function is called. Nothing leaves the device here. */
export function followOwnPosition(): () => void {
  let following = true;
  let stopWatch: (() => void) | undefined;
  let quiet: ReturnType<typeof setTimeout> | undefined;

  function awaitReading(): void {
    clearTimeout(quiet);
    quiet = setTimeout(watch, QUIET_MS);
  }

  function watch(): void {
    if (!following) return;
    stopWatch?.();
    awaitReading();
    stopWatch = watchFixes(
      (reading) => {
        if (!following) return;
        awaitReading();
        take(reading);
      },
      () => useOwnPosition.setState({ denied: true }),
    );
  }

  requestForegroundPermissionsAsync().then(watch, watch);
  return stopAll(
    onWake(watch),
    // The held fix was dated by the old offset, and would outrank newer ones if the clock went back.
    useClockOffset.subscribe(({ offsetMs }, before) => {
      const shift = (offsetMs ?? 0) - (before.offsetMs ?? 0);
      useOwnPosition.setState(({ fix }) => ({ fix: fix && { ...fix, at: fix.at + shift } }));
    }),
    () => {
      following = false;
      clearTimeout(quiet);
      stopWatch?.();
      useOwnPosition.setState({ denied: false }, true);
    },
  );
}
