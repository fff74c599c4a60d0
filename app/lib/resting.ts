import { SECOND_MS } from '@shared/rules/india-time';
import { create } from 'zustand';

const REST_MS = 0.6 * SECOND_MS;

/** A button that takes the place of one just tapped is disabled while this holds, or a double tap would press both. */
export const useResting = create<boolean>(() => false);

export function rest(): void {
  useResting.setState(true, true);
  setTimeout(() => useResting.setState(false, true), REST_MS);
}
