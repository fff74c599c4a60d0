import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Fix } from '@shared/rules/fix';
import { isRealPoint } from '@shared/rules/geo';
import { SECOND_MS } from '@shared/rules/india-time';

export type DeviceFix = Omit<Fix, 'at'>;
export type Located = { ok: true; fix: DeviceFix } | { ok: false; reason: 'denied' | 'unavailable' };

const PATIENCE_MS = 10 * SECOND_MS;
const unavailable: Located = { ok: false, reason: 'unavailable' };
// Without `maximumAge`, the web build accepts a fix of any age.
const freshFix = { accuracy: Accuracy.High, maximumAge: 0 };

async function readFix(): Promise<Located> {
  const { status } = await requestForegroundPermissionsAsync();
  if (status === 'denied') return { ok: false, reason: 'denied' };
  const { coords } = await getCurrentPositionAsync(freshFix);
  const fix = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? 0 };
  return isRealPoint(fix) ? { ok: true, fix } : unavailable;
}

/**
 * Asks for permission and a fresh fix, and answers within 10 seconds. `onLate` gets a fix that comes after that,
 * as when the permission question was left open.
 */
export function locateDevice(onLate?: (fix: DeviceFix) => void): Promise<Located> {
  return new Promise((resolve) => {
    let isLate = false;
    const timer = setTimeout(() => {
      isLate = true;
      resolve(unavailable);
    }, PATIENCE_MS);
    void readFix()
      .catch(() => unavailable)
      .then((located) => {
        clearTimeout(timer);
        if (isLate && located.ok) onLate?.(located.fix);
        resolve(located);
      });
  });
}
