import type { WatchFixes } from './fix-watcher';

/** expo-location's web watch mixes up its own ids with the browser's, and then reports nothing. */
export const watchFixes: WatchFixes = (onReading, onDenied) => {
  const id = navigator.geolocation.watchPosition(
    onReading,
    (error) => error.code === error.PERMISSION_DENIED && onDenied(),
    {
      enableHighAccuracy: true,
    },
  );
  return () => navigator.geolocation.clearWatch(id);
};
