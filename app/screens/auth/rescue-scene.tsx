import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Inline } from '@/components/ui/layout';
import { useLargeText } from '@/components/ui/use-large-text';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

const DASHES = [0.25, 0.4, 0.55, 0.7, 0.85, 1];

/** A mechanic rides towards a stranded car. */
export function RescueScene(): ReactNode {
  const { colors, tints } = useTheme();
  // With large text it would push the number's field out of sight.
  if (useLargeText()) return null;
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: tints.orange }]}>
      <Inline align="flex-end" gap="md">
        <Icon name="two-wheeler" size={56} color="brand" />
        <Inline grow gap="xs" style={styles.route}>
          {DASHES.map((opacity) => (
            <View key={opacity} style={[styles.dash, { opacity, backgroundColor: colors.brand }]} />
          ))}
        </Inline>
        <View style={styles.stranded}>
          <View style={[styles.pin, { backgroundColor: colors.brand }]}>
            <Icon name="build" size={20} color="onBrand" />
          </View>
          <Icon name="directions-car" size={56} />
        </View>
      </Inline>
      <View style={[styles.road, { backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { paddingHorizontal: space.xl, paddingVertical: space.lg, borderRadius: radius.card },
  route: { marginBottom: 20 },
  dash: { flex: 1, height: 4, borderRadius: 2 },
  stranded: { alignItems: 'center' },
  pin: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    borderBottomLeftRadius: 3,
    transform: [{ rotate: '-45deg' }],
  },
  road: { height: 3, marginTop: -8, borderRadius: 2 },
});
