import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View, type KeyboardEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';

const NO_KEYBOARD = Infinity;

/** How far down the window the keyboard begins. */
const useKeyboardTop = create<number>((set) => {
  const follow = (event: KeyboardEvent, top: number): void => {
    Keyboard.scheduleLayoutAnimation(event);
    set(top, true);
  };
  const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
  Keyboard.addListener(`keyboard${tense}Show`, (event) =>
    // With "Prefer Cross-Fade Transitions" on, iOS reports a leaving keyboard at 0.
    follow(event, event.endCoordinates.screenY || NO_KEYBOARD),
  );
  Keyboard.addListener(`keyboard${tense}Hide`, (event) => follow(event, NO_KEYBOARD));
  return NO_KEYBOARD;
});

/**
 * Keeps its children above the keyboard. Its parent must start at the top of the window.
 * `KeyboardAvoidingView` misses a keyboard that is already open, as on going from the phone number to the code.
 */
export function KeyboardRoom({ style, ...props }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const keyboardTop = useKeyboardTop();
  const [bottom, setBottom] = useState(0);
  return (
    <View
      {...props}
      testID="keyboard-room"
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={[style, { paddingBottom: Math.max(0, bottom - keyboardTop) }]}
    />
  );
}
