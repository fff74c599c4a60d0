import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tone, onPress, accessibilityLabel, selected, style }: CardProps): ReactNode {
  const { colors, tints } = useTheme();
  const box = {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: selected ? colors.brand : colors.border,
    backgroundColor: tone ? tints[tone] : colors.surface,
  };
  if (!onPress) return <View style={[box, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={[box, style]}>
      {children}
    </Touchable>
  );
}
