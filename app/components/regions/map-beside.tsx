import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { MapProps } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/tokens';
import { useWideScreen } from '@/hooks/use-wide-screen';

interface MapBesideProps {
  title: string;
  action?: ReactNode;
  map: MapProps;
  /** The share of a phone's height that the map takes. */
  mapShare?: number;
  /** Comes before the map on a phone. */
  above?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen with a map: within the page on a phone, and at its side on a wide screen. */
export function MapBeside({
  title,
  action,
  map,
  mapShare = 0.3,
  above,
  footer,
  children,
}: MapBesideProps): ReactNode {
  const isWide = useWideScreen();
  const { height } = useWindowDimensions();
  if (!isWide) {
    return (
      <Screen title={title} action={action} footer={footer}>
        {above}
        <MapView {...map} style={{ height: Math.max(200, height * mapShare) }} />
        {children}
      </Screen>
    );
  }
  return (
    <Screen title={title} action={action} wide scroll={false}>
      <View style={styles.panes}>
        <View style={styles.side}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
            {above}
            {children}
          </ScrollView>
          {footer}
        </View>
        <MapView {...map} style={styles.map} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.lg, paddingBottom: space.lg },
  side: { width: 400, gap: space.sm },
  page: { gap: space.md, padding: 2 },
  map: { flex: 1 },
});
