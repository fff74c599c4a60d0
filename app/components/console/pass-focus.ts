import type { View } from 'react-native';

/** A phone's screen reader moves on by itself when a row leaves. */
export const passFocus = (_row: View | null): void => undefined;
