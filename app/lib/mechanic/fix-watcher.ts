export interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  /** On the device's clock. */
  timestamp: number;
}

/** Reports the device's position until the returned function is called. */
export type WatchFixes = (onReading: (reading: Reading) => void, onDenied: () => void) => () => void;
