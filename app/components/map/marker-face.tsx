import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radius, size, space, type ColorName } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import type { ShownMarker } from './use-shown-markers';

type Look = Pick<ShownMarker, 'kind' | 'badge' | 'selected' | 'faded'>;

const LOOKS: Record<Look['kind'], { fill: ColorName; ink: ColorName; icon?: IconName }> = {
  customer: { fill: 'blue', ink: 'surface', icon: 'person' },
  mechanic: { fill: 'brand', ink: 'onBrand', icon: 'build' },
  demand: { fill: 'purple', ink: 'surface' },
  crowd: { fill: 'neutral', ink: 'surface' },
  vertex: { fill: 'brand', ink: 'onBrand' },
};
const FADED = { fill: 'surface', ink: 'muted' } as const;

/** A disc in the middle of a thumb-sized box. */
export const MarkerFace = memo(function MarkerFace({ kind, badge, selected, faded }: Look): ReactNode {
  const { colors } = useTheme();
  const { fill, ink, icon } = { ...LOOKS[kind], ...(faded && FADED) };
  const across = (kind === 'vertex' ? 16 : 34) + (selected ? 6 : 0);
  const disc = {
    minWidth: across,
    height: across,
    backgroundColor: colors[fill],
    borderColor: colors[selected ? 'text' : faded ? 'outline' : 'surface'],
    boxShadow: `0 1px 3px ${colors.scrim}`,
  };
  return (
    // A phone's map sizes a marker by its first native view, so this one must not be flattened away.
    <View collapsable={false} style={styles.box}>
      <View style={[styles.disc, disc]}>
        {badge ? (
          <Text variant="caption" bold color={ink} allowFontScaling={false} style={styles.badge}>
            {badge}
          </Text>
        ) : (
          icon && <Icon name={icon} size={18} color={ink} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 2 },
  badge: { paddingHorizontal: space.xs },
});
