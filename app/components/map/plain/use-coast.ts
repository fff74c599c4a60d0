import type { Pixel } from '@shared/map/projection';
import { cancelAnimation, useAnimatedReaction, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DECELERATION = 0.995;

/** Keeps a flung map sliding until it slows to rest. Reanimated skips this under reduced motion. */
export function useCoast(onSlide: (by: Pixel) => void): {
  start: (velocity: Pixel) => void;
  stop: () => void;
} {
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get() }),
    (now, before) => {
      if (before && (now.x !== before.x || now.y !== before.y)) {
        scheduleOnRN(onSlide, { x: now.x - before.x, y: now.y - before.y });
      }
    },
  );

  return {
    start(velocity) {
      x.set(withDecay({ velocity: velocity.x, deceleration: DECELERATION }));
      y.set(withDecay({ velocity: velocity.y, deceleration: DECELERATION }));
    },
    stop: () => [x, y].forEach(cancelAnimation),
  };
}
