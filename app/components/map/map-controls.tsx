import { MAX_ZOOM, MIN_ZOOM, zoomedBy } from '@shared/map/projection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { radius, space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { texts } from './texts';
import type { MapViewState } from './use-map-view';

export function MapControls({ view: { camera, move, recentre } }: { view: MapViewState }): ReactNode {
  const { colors } = useTheme();
  const say = useSay();
  const zoom = (change: number) => () => move((held) => zoomedBy(held, change));
  return (
    <View style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <IconButton icon="add" label={say(texts.zoomIn)} onPress={zoom(1)} disabled={camera.zoom >= MAX_ZOOM} />
      <IconButton
        icon="remove"
        label={say(texts.zoomOut)}
        onPress={zoom(-1)}
        disabled={camera.zoom <= MIN_ZOOM}
      />
      <IconButton icon="filter-center-focus" label={say(texts.recentre)} onPress={recentre} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', top: space.sm, right: space.sm, borderRadius: radius.control, borderWidth: 1 },
});
