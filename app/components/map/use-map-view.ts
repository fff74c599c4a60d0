import { fitCamera, isWithin, toScreen, type Camera, type Size } from '@shared/map/projection';
import { isRealPoint, type Point } from '@shared/rules/geo';
import { useCallback, useMemo, useState } from 'react';

export interface MapViewState {
  size: Size;
  /** False until the first layout, while `size` is a guess. */
  measured: boolean;
  camera: Camera;
  move: (change: (camera: Camera) => Camera) => void;
  recentre: () => void;
}

interface Subject {
  frame: readonly Point[];
  frameKey?: string | number;
  pin?: { point: Point };
}

interface Framing {
  key: Subject['frameKey'];
  points: Point[];
  /** Set once the user has moved the map. Until then it refits when its size changes. */
  moved?: Camera;
}

const GUESSED_SIZE: Size = { width: 328, height: 260 };
const MAHARASHTRA: Point[] = [
  { lat: 15.8, lng: 72.7 },
  { lat: 21.8, lng: 80 },
];
/** A pin nearer to the edge than this is brought back to the middle. */
const PIN_CLEARANCE_PX = 12;

const fitted = (points: Point[], size: Size): Camera => fitCamera(points.length ? points : MAHARASHTRA, size);

/** What the map looks at. It fits the frame, follows a pin that leaves the view, and else obeys the user. */
export function useMapView({ frame, frameKey, pin }: Subject, layout: Size | undefined): MapViewState {
  const size = layout ?? GUESSED_SIZE;
  const reframed = (): Framing => ({ key: frameKey, points: frame.filter(isRealPoint) });
  const [framing, setFraming] = useState(reframed);
  const camera = useMemo(() => framing.moved ?? fitted(framing.points, size), [framing, size]);

  const [lastPin, setLastPin] = useState(pin?.point);
  const pinMoved = pin && (pin.point.lat !== lastPin?.lat || pin.point.lng !== lastPin.lng);
  if (pinMoved) setLastPin(pin.point);

  if (framing.key !== frameKey || (framing.points.length === 0 && frame.some(isRealPoint))) {
    setFraming(reframed());
  } else if (pinMoved && !isWithin(toScreen(pin.point, camera, size), size, -PIN_CLEARANCE_PX)) {
    setFraming({ ...framing, moved: { centre: pin.point, zoom: camera.zoom } });
  }

  const move = useCallback<MapViewState['move']>(
    (change) => setFraming((held) => ({ ...held, moved: change(held.moved ?? fitted(held.points, size)) })),
    [size],
  );
  const recentre = (): void => setFraming(pin ? { key: frameKey, points: [pin.point] } : reframed());
  return { size, measured: layout !== undefined, camera, move, recentre };
}
