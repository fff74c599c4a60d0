import { fromScreen, shifted, toScreen, zoomedBy, type Pixel } from '@shared/map/projection';
import type { Point } from '@shared/rules/geo';
import { useCallback, useRef, useState } from 'react';
import { size as sizes } from '@/constants/tokens';
import type { SurfaceProps } from '../map-types';
import type { ShownMarker } from '../use-shown-markers';
import type { MapGestures } from './gesture-types';

/** A marker or the pin, on its way to where it will be dropped. */
interface Held {
  id: string;
  point: Point;
}

export const PIN_ID = 'pin';

const REACH_PX = sizes.target * 0.7;
const ARROW_PAN_FACTOR = 5;

/** What each gesture does: a drag moves the marker that it starts on, or else the map. */
export function useMapGestures(
  { pin, onPress, view: { camera, size, move } }: SurfaceProps,
  markers: readonly ShownMarker[],
): { gestures: MapGestures; held: Held | undefined } {
  const [held, setHeld] = useState<Held>();
  // Several moves can arrive between two renders.
  const holding = useRef(held);
  const hold = (next?: Held): void => setHeld((holding.current = next));

  const movable = [...(pin ? [{ ...pin, id: PIN_ID }] : []), ...markers.filter(({ onMove }) => onMove)];
  const find = (wanted?: string) => movable.find(({ id }) => id === wanted);
  const onSlide = useCallback(
    ({ x, y }: Pixel) =>
      move(({ centre, zoom }) => ({ centre: shifted(centre, { x: -x, y: -y }, zoom), zoom })),
    [move],
  );

  const gestures: MapGestures = {
    onGrab(at) {
      const reaches = movable.map(({ id, point }) => {
        const { x, y } = toScreen(point, camera, size);
        const middle = id === PIN_ID ? y - sizes.target / 2 : y;
        return { id, point, awayPx: Math.hypot(x - at.x, middle - at.y) };
      });
      hold(reaches.filter(({ awayPx }) => awayPx <= REACH_PX).sort((a, b) => a.awayPx - b.awayPx)[0]);
    },
    onDrag(by) {
      if (!holding.current) return onSlide(by);
      hold({ id: holding.current.id, point: shifted(holding.current.point, by, camera.zoom) });
    },
    onRelease(cancelled) {
      const dropped = holding.current;
      hold(undefined);
      if (dropped && !cancelled) find(dropped.id)?.onMove?.(dropped.point);
      return dropped !== undefined;
    },
    onSlide,
    onZoom(change, { x, y }) {
      move((now) => zoomedBy(now, change, { x: x - size.width / 2, y: y - size.height / 2 }));
    },
    onTap: (at) => (pin?.onMove ?? onPress)?.(fromScreen(at, camera, size)),
    onArrow(by, markerId = PIN_ID) {
      const marker = find(markerId);
      if (marker) marker.onMove?.(shifted(marker.point, by, camera.zoom));
      else onSlide({ x: -by.x * ARROW_PAN_FACTOR, y: -by.y * ARROW_PAN_FACTOR });
    },
  };
  return { gestures, held };
}
