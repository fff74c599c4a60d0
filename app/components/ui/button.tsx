import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, type ColorName, type Theme } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';

type Variant = 'primary' | 'secondary' | 'danger' | 'assistant' | 'plain';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  /** 44 high in place of 52, for use inside a card or a row. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** Where the label alone is ambiguous, such as "Assign" in a list. Start it with the label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const looks = ({
  colors,
  tints,
}: Theme): Record<Variant | 'disabled', { box: ViewStyle; ink: ColorName }> => ({
  primary: { box: { backgroundColor: colors.brand }, ink: 'onBrand' },
  secondary: {
    box: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    ink: 'text',
  },
  danger: { box: { backgroundColor: tints.red }, ink: 'red' },
  assistant: { box: { backgroundColor: colors.assistant }, ink: 'onAssistant' },
  plain: { box: { paddingHorizontal: space.sm }, ink: 'orange' },
  disabled: { box: { backgroundColor: tints.neutral }, ink: 'muted' },
});

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, compact, loading } = props;
  // A disabled button would drop the keyboard's focus, so a busy one only ignores presses.
  const disabled = props.disabled && !loading;
  const theme = useTheme();
  const large = useLargeText();
  const look = looks(theme);
  const { box } = look[disabled && variant !== 'plain' ? 'disabled' : variant];
  const { ink } = look[disabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={loading ? undefined : onPress}
      disabled={disabled}
      aria-busy={loading}
      aria-label={props.accessibilityLabel ?? label}
      style={[styles.button, !compact && styles.full, box, props.style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={theme.colors[ink]} />
      ) : (
        icon && !large && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant={compact ? 'body' : 'large'} bold center color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  full: { minHeight: size.button, borderRadius: radius.row },
});
