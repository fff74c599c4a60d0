import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

const isShown = (element: Element | null): element is HTMLElement =>
  element !== null && element !== document.body && getComputedStyle(element).visibility === 'visible';

/** Gives the focus, if it was left on another screen, to the control that last had it here, or else to the title. */
function takeFocus(scene: HTMLElement, last: HTMLElement | null): void {
  if (isShown(document.activeElement)) return;
  const target = isShown(last) ? last : Array.from(scene.querySelectorAll('h1')).find(isShown);
  if (target?.tagName === 'H1') Object.assign(target, { tabIndex: -1 }).style.outline = 'none';
  target?.focus({ preventScroll: true });
}

/** A covered screen keeps its layout and scroll position, but leaves sight, the Tab key and screen readers. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const scene = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isFocused && scene.current) takeFocus(scene.current, lastFocused.current);
  }, [isFocused]);

  const visibility = isFocused ? 'inherit' : 'hidden';
  return (
    <div
      ref={scene}
      onFocus={({ target }) => (lastFocused.current = target)}
      style={{ position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column', visibility }}
    >
      {children}
    </div>
  );
}
