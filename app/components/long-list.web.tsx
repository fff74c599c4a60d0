import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

const SCREENS_DRAWN = 5;

/** FlashList recycles elements out of page order, which is the order that the Tab key and screen readers follow. */
export const LongList = <Item,>(props: FlatListProps<Item>): ReactNode => (
  <FlatList {...props} windowSize={SCREENS_DRAWN} maintainVisibleContentPosition={undefined} />
);
