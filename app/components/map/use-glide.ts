import { distanceM, type Point } from '@shared/rules/geo';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

const GLIDE_MS = 1500;
/** Further than this is a fix after a gap, and gliding would show a drive that never happened. */
const LONGEST_GLIDE_M = 2000;

/** A point that moves smoothly to each new place. Only the component that calls this renders meanwhile. */
export function useGlide({ lat, lng }: Point, wanted: boolean): Point {
  const glides = !useReducedMotion() && wanted;
  const [shown, setShown] = useState<Point>({ lat, lng });
  const reached = useRef(shown);

  useEffect(() => {
    const from = reached.current;
    const awayM = distanceM(from, { lat, lng });
    if (awayM === 0) return;
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const elapsed = glides && awayM < LONGEST_GLIDE_M ? performance.now() - startedAt : GLIDE_MS;
      const left = Math.max(0, 1 - elapsed / GLIDE_MS);
      reached.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(reached.current);
      if (left > 0) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lat, lng, glides]);

  return glides ? shown : { lat, lng };
}
