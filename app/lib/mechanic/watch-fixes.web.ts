import type { WatchFixes } from './fix-watcher';

/** expo-location's web watch mixes up its own ids with the browser's, and then reports nothing. */
export const watchFixes: WatchFixes = (onReading, onDenied) => {
  const startedAt = Date.now();
  const id = navigator.geolocation.watchPosition(
    // With `maximumAge: 0` a reading is current, yet a browser at rest dates it by the last movement.
    ({ coords, timestamp }) => onReading({ coords, timestamp: Math.max(timestamp, startedAt) }),
    (error) => error.code === error.PERMISSION_DENIED && onDenied(),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
};
