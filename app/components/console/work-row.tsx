import { SECOND_MS } from '@shared/rules/india-time';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/tokens';
import { passFocus } from './pass-focus';

const SETTLE_MS = 0.5 * SECOND_MS;

interface WorkRowProps {
  id: string;
  place: number;
  children: ReactNode;
}

/** A row of a list that changes by itself. A tap that lands just after it moves was meant for another row. */
export function WorkRow({ id, place, children }: WorkRowProps): ReactNode {
  const row = useRef<View>(null);
  const spot = `${id} ${place}`;
  const [settledAt, setSettledAt] = useState<string>();
  if (settledAt && settledAt !== spot) setSettledAt(undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(spot), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  useLayoutEffect(() => {
    const element = row.current;
    return () => passFocus(element);
  }, []);
  return (
    <View
      ref={row}
      role="article"
      tabIndex={-1}
      style={{ borderRadius: radius.card, pointerEvents: settledAt ? 'auto' : 'none' }}
    >
      {children}
    </View>
  );
}
