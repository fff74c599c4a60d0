import { useWindowDimensions } from 'react-native';

/** How much the reader has enlarged text: 2 is 200%. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** The part of that which the app must apply. A phone enlarges text by itself. */
export const SCALE_TO_APPLY: number = 1;
