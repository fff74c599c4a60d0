import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/tokens';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { LiveMap } from './live-map';

/** A list, with the live map at its side where there is room. */
export function BoardPanes({ children }: { children: ReactNode }): ReactNode {
  const isWide = useWideScreen();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.side : styles.whole}>{children}</View>
      {isWide && (
        <View style={[styles.whole, styles.map]}>
          <LiveMap />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  side: { width: 440 },
  map: { paddingVertical: space.md, paddingRight: space.lg },
});
