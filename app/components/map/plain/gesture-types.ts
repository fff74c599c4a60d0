import type { Pixel } from '@shared/map/projection';
import type { ReactNode } from 'react';

/** Places are measured from the map's top left corner. */
export interface MapGestures {
  /** A drag begins where the finger came down. */
  onGrab: (at: Pixel) => void;
  onDrag: (by: Pixel) => void;
  /** `cancelled` when a second finger or the system took over. Returns whether a marker was held. */
  onRelease: (cancelled: boolean) => boolean;
  /** Moves the map, whatever is held. It stays the same function from render to render. */
  onSlide: (by: Pixel) => void;
  onZoom: (change: number, about: Pixel) => void;
  onTap: (at: Pixel) => void;
  /** An arrow key, while the map itself or the marker with this id has the focus. */
  onArrow: (by: Pixel, markerId?: string) => void;
}

export interface GestureAreaProps {
  label: string;
  gestures: MapGestures;
  children: ReactNode;
}

const STEP_PX = 10;

export const steps = {
  north: { x: 0, y: -STEP_PX },
  south: { x: 0, y: STEP_PX },
  east: { x: STEP_PX, y: 0 },
  west: { x: -STEP_PX, y: 0 },
} as const;

/** A marker's `testID` is this and its id, which is how a key press finds it. */
export const MARKER_PREFIX = 'map-marker-';
