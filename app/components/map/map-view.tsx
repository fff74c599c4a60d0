import type { Size } from '@shared/map/projection';
import { landColors } from '@shared/map/tiles';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { MapControls } from './map-controls';
import { MapSurface } from './map-surface';
import type { MapProps } from './map-types';
import { useMapView } from './use-map-view';

export function MapView({ style, ...props }: MapProps): ReactNode {
  const { colors, dark } = useTheme();
  const [layout, setLayout] = useState<Size>();
  const view = useMapView(props, layout);
  const backgroundColor = landColors[dark ? 'dark' : 'light'];
  return (
    <View style={[styles.box, { backgroundColor, borderColor: colors.border }, style]}>
      <View
        testID="map"
        style={StyleSheet.absoluteFill}
        // A covered screen is laid out with no size, and must come back as it was.
        onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setLayout(layout)}
      >
        <MapSurface {...props} view={view} />
        <MapControls view={view} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 180, overflow: 'hidden', borderRadius: radius.card, borderWidth: 1 },
});
