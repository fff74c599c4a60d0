import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';

/** Room for a field's hint or error. */
const BELOW_FIELD = 40;

/** Keeps the focused field in view as the keyboard takes its room. iOS does not do so for one of several lines. */
export function FieldScrollView(props: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function reveal(shownHeight: number): void {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + BELOW_FIELD - shownHeight);
      if (y > offset.current) scroller.current?.scrollTo({ y });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => reveal(nativeEvent.layout.height)}
    />
  );
}
