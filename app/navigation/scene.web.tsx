import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** A covered screen keeps its layout and scroll position, but leaves sight, the Tab key and screen readers. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const visibility = useIsFocused() ? 'inherit' : 'hidden';
  return (
    <div style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', visibility }}>
      {children}
    </div>
  );
}
