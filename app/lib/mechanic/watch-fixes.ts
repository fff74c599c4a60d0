import { SECOND_MS } from '@shared/rules/india-time';
import { Accuracy, getForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import type { WatchFixes } from './fix-watcher';

export const watchFixes: WatchFixes = (onReading, onDenied) => {
  // A quiet watch is started again every few seconds, and must not raise Android's dialog each time.
  const options = {
    mayShowUserSettingsDialog: false,
    accuracy: Accuracy.High,
    timeInterval: SECOND_MS,
    distanceInterval: 0,
  };
  const watching = getForegroundPermissionsAsync()
    .then(({ status }) => (status === 'granted' ? watchPositionAsync(options, onReading) : void onDenied()))
    // With location switched off there are no fixes, which the screen shows and the next watch may mend.
    .catch(() => undefined);
  return () => void watching.then((subscription) => subscription?.remove());
};
