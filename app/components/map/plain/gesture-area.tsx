import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { GestureAreaProps } from './gesture-types';
import { useCoast } from './use-coast';

/** Less than a scroll view's own slop, so a drag that starts on the map moves the map and not the screen. */
const SLOP_PX = 4;

export function GestureArea({ label, gestures, children }: GestureAreaProps): ReactNode {
  const coast = useCoast(gestures.onSlide);

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .minDistance(SLOP_PX)
    .averageTouches(true)
    .onBegin(coast.stop)
    .onStart(({ x, y, translationX, translationY }) =>
      gestures.onGrab({ x: x - translationX, y: y - translationY }),
    )
    .onChange(({ changeX, changeY }) => gestures.onDrag({ x: changeX, y: changeY }))
    .onEnd(({ velocityX, velocityY }, completed) => {
      if (!gestures.onRelease(!completed) && completed) coast.start({ x: velocityX, y: velocityY });
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onStart(() => gestures.onRelease(true))
    .onChange(({ scaleChange, focalX, focalY }) =>
      gestures.onZoom(Math.log2(scaleChange), { x: focalX, y: focalY }),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Pressable
          role="img"
          aria-label={label}
          style={StyleSheet.absoluteFill}
          // A screen reader's double tap has no place.
          onPress={({ nativeEvent: { locationX: x, locationY: y } }) => x >= 0 && gestures.onTap({ x, y })}
        />
        {children}
      </View>
    </GestureDetector>
  );
}
