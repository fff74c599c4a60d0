import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useLargeText } from '@/components/ui/use-large-text';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

interface FeatureButtonProps {
  fill: 'brand' | 'assistant';
  icon: IconName;
  title: string;
  hint: string;
  disabled?: boolean;
  onPress: () => void;
}

const inks = { brand: 'onBrand', assistant: 'onAssistant' } as const;

/** One of Home's two large, filled buttons. The brand's is the larger. */
export function FeatureButton({ fill, icon, title, hint, disabled, onPress }: FeatureButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const large = fill === 'brand';
  const hasTile = !useLargeText();
  const ink = disabled ? 'muted' : inks[fill];
  const tile = large ? 60 : 44;
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        large && styles.large,
        { backgroundColor: disabled ? tints.neutral : colors[fill] },
      ]}
    >
      {hasTile && (
        <View style={[styles.tile, { width: tile, height: tile }]}>
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[ink], opacity: 0.16 }]} />
          <Icon name={icon} size={tile * 0.55} color={ink} />
        </View>
      )}
      <Stack gap="none" grow>
        <Text variant={large ? 'title' : 'cardTitle'} color={ink}>
          {title}
        </Text>
        <Text variant={large ? 'body' : 'caption'} color={ink}>
          {hint}
        </Text>
      </Stack>
      {!disabled && <Icon name="chevron-right" color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 14,
    borderRadius: radius.card,
  },
  large: { paddingVertical: space.xl },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.row, overflow: 'hidden' },
});
