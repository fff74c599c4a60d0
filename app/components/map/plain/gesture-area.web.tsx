import type { Pixel } from '@shared/map/projection';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type KeyboardEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { MARKER_PREFIX, steps, type GestureAreaProps } from './gesture-types';

const SLOP_PX = 5;
const WHEEL_PX_PER_ZOOM = 200;
/** A wheel turn this soon after the screen scrolled belongs to that scroll, though it passes over the map. */
const SCROLL_PAUSE_MS = 400;
const ARROWS: Partial<Record<string, Pixel>> = {
  ArrowUp: steps.north,
  ArrowDown: steps.south,
  ArrowLeft: steps.west,
  ArrowRight: steps.east,
};
const ZOOM_KEYS: Partial<Record<string, number>> = { '+': 1, '=': 1, '-': -1 };

const apart = (a: Pixel, b: Pixel): number => Math.hypot(a.x - b.x, a.y - b.y);

function placeIn(area: Element, { clientX, clientY }: { clientX: number; clientY: number }): Pixel {
  const { left, top } = area.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

export function GestureArea({ label, gestures, children }: GestureAreaProps): ReactNode {
  const area = useRef<HTMLDivElement>(null);
  const pointers = useRef(new Map<number, Pixel>());
  const dragged = useRef(false);

  // React listens to the wheel passively, so could not keep the screen from scrolling.
  const onZoom = useEffectEvent(gestures.onZoom);
  useEffect(() => {
    const element = area.current;
    if (!element) return;
    let scrolledAt = -Infinity;
    const noteScroll = ({ timeStamp }: Event): number => (scrolledAt = timeStamp);
    const onWheel = (event: WheelEvent): void => {
      if (event.timeStamp - scrolledAt < SCROLL_PAUSE_MS) return;
      event.preventDefault();
      // A trackpad's pinch arrives as small turns with Ctrl held.
      const change = (-event.deltaY * (event.ctrlKey ? 4 : 1)) / WHEEL_PX_PER_ZOOM;
      onZoom(Math.min(1, Math.max(-1, change)), placeIn(element, event));
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    document.addEventListener('scroll', noteScroll, true);
    return () => {
      element.removeEventListener('wheel', onWheel);
      document.removeEventListener('scroll', noteScroll, true);
    };
  }, []);

  function onPointerDown(event: PointerEvent): void {
    if (event.button !== 0) return;
    if (event.isPrimary) pointers.current.clear();
    else gestures.onRelease(true);
    dragged.current = !event.isPrimary;
    pointers.current.set(event.pointerId, placeIn(event.currentTarget, event));
  }

  function onPointerMove(event: PointerEvent): void {
    const from = pointers.current.get(event.pointerId);
    if (!from || event.buttons === 0) return;
    const to = placeIn(event.currentTarget, event);
    if (!dragged.current) {
      if (apart(from, to) < SLOP_PX) return;
      dragged.current = true;
      gestures.onGrab(from);
    }
    // Captured only once it drags, so that a plain click still reaches a marker.
    event.currentTarget.setPointerCapture(event.pointerId);
    pointers.current.set(event.pointerId, to);
    const other = [...pointers.current.values()].find((pointer) => pointer !== to);
    if (!other) gestures.onDrag({ x: to.x - from.x, y: to.y - from.y });
    else {
      gestures.onDrag({ x: (to.x - from.x) / 2, y: (to.y - from.y) / 2 });
      const middle = { x: (to.x + other.x) / 2, y: (to.y + other.y) / 2 };
      gestures.onZoom(Math.log2((apart(to, other) + 1) / (apart(from, other) + 1)), middle);
    }
  }

  function onPointerEnd(event: PointerEvent): void {
    if (pointers.current.delete(event.pointerId)) gestures.onRelease(event.type === 'pointercancel');
  }

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, shiftKey, currentTarget } = event;
    const [arrow, zoom] = [ARROWS[key], ZOOM_KEYS[key]];
    if (event.ctrlKey || event.metaKey || event.altKey || !(arrow ?? zoom)) return;
    event.preventDefault();
    const stride = shiftKey ? 5 : 1;
    const markerId = (event.target as HTMLElement).dataset.testid?.slice(MARKER_PREFIX.length);
    if (arrow) gestures.onArrow({ x: arrow.x * stride, y: arrow.y * stride }, markerId);
    if (zoom) gestures.onZoom(zoom, { x: currentTarget.clientWidth / 2, y: currentTarget.clientHeight / 2 });
  }

  return (
    <div
      ref={area}
      role="application"
      aria-label={label}
      tabIndex={0}
      style={style}
      onPointerDown={onPointerDown}
      onPointerMove={onPointerMove}
      onPointerUp={onPointerEnd}
      onPointerCancel={onPointerEnd}
      onKeyDown={onKeyDown}
      onClick={(event) => dragged.current || gestures.onTap(placeIn(event.currentTarget, event))}
    >
      {children}
    </div>
  );
}

// `clip`, unlike `hidden`, cannot be scrolled by focusing a marker at the edge.
const style = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  borderRadius: 17,
  outlineOffset: -2,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
} as const;
