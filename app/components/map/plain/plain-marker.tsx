import { toScreen } from '@shared/map/projection';
import type { Point } from '@shared/rules/geo';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { MarkerFace } from '../marker-face';
import { texts } from '../texts';
import { useGlide } from '../use-glide';
import type { MapViewState } from '../use-map-view';
import type { ShownMarker } from '../use-shown-markers';
import { MARKER_PREFIX, steps, type MapGestures } from './gesture-types';
import { PIN_ID } from './use-map-gestures';

type Direction = keyof typeof steps;

const CAPTION_WIDTH = 200;

interface PlacedProps {
  point: Point;
  view: MapViewState;
  glides?: boolean;
  children: ReactNode;
}

/** Puts the middle of a thumb-sized box on a point. Only this renders as the map pans or the point glides. */
export function OnMap({ point, view, glides = false, children }: PlacedProps): ReactNode {
  const { x, y } = toScreen(useGlide(point, glides), view.camera, view.size);
  return (
    <View style={[styles.placed, { transform: [{ translateX: x }, { translateY: y }] }]}>{children}</View>
  );
}

/** Lets a screen reader on a phone do what the arrow keys do. */
function useMoveActions(id: string, onArrow: MapGestures['onArrow'] | undefined): AccessibilityProps {
  const say = useSay();
  if (!onArrow) return {};
  return {
    accessibilityActions: (Object.keys(steps) as Direction[]).map((name) => ({
      name,
      label: say(texts[name]),
    })),
    onAccessibilityAction: ({ nativeEvent }) => onArrow(steps[nativeEvent.actionName as Direction], id),
  };
}

interface MarkerProps {
  marker: ShownMarker;
  /** Only for a marker that can be moved. */
  onArrow?: MapGestures['onArrow'];
}

export const PlainMarker = memo(function PlainMarker({ marker, onArrow }: MarkerProps): ReactNode {
  const { id, kind, label, badge, selected, faded, onPress } = marker;
  const { colors } = useTheme();
  const named = { testID: MARKER_PREFIX + id, 'aria-label': label, ...useMoveActions(id, onArrow) };
  const face = <MarkerFace kind={kind} badge={badge} selected={selected} faded={faded} />;
  return (
    <>
      {onPress || onArrow ? (
        <Touchable {...named} onPress={onPress}>
          {face}
        </Touchable>
      ) : (
        <View {...named} accessible role="img">
          {face}
        </View>
      )}
      {selected && kind !== 'vertex' && (
        <View aria-hidden style={styles.captionBox}>
          <Text
            variant="caption"
            bold
            numberOfLines={1}
            style={[styles.caption, { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            {label}
          </Text>
        </View>
      )}
    </>
  );
});

interface PinProps {
  label: string;
  lifted: boolean;
  onArrow: MapGestures['onArrow'];
}

/** A head on a needle, whose tip is on the point. */
export function PlainPin({ label, lifted, onArrow }: PinProps): ReactNode {
  const { colors } = useTheme();
  const head = {
    backgroundColor: colors.brand,
    borderColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  };
  return (
    <Touchable
      testID={MARKER_PREFIX + PIN_ID}
      aria-label={label}
      {...useMoveActions(PIN_ID, onArrow)}
      style={styles.pin}
    >
      <View style={[styles.needle, { backgroundColor: colors.text }]} />
      <View style={[styles.head, head, lifted && styles.lifted]}>
        <View style={[styles.eye, { backgroundColor: colors.onBrand }]} />
      </View>
    </Touchable>
  );
}

const half = size.target / 2;
const styles = StyleSheet.create({
  placed: { position: 'absolute', left: -half, top: -half, width: size.target, pointerEvents: 'box-none' },
  captionBox: {
    position: 'absolute',
    top: size.target,
    left: half - CAPTION_WIDTH / 2,
    width: CAPTION_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: CAPTION_WIDTH,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  pin: { top: -half, alignItems: 'center' },
  needle: { position: 'absolute', bottom: 0, width: 3, height: half, borderRadius: radius.pill },
  head: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
  lifted: { transform: [{ translateY: -4 }, { scale: 1.2 }] },
  eye: { width: 9, height: 9, borderRadius: radius.pill },
});
