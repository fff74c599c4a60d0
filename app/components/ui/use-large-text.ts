import { useTextScale } from './text-scale';

/** Whether text is so large that what sits side by side should be stacked. */
export const useLargeText = (): boolean => useTextScale() > 1.3;
