import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIconFont } from './use-icon-font';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** Puts the icon on a tinted disc. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps): ReactNode {
  const { tints } = useTheme();
  const hasNoIcon = useIconFont() === 'missing';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={{
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
        backgroundColor: tone && tints[disabled ? 'neutral' : tone],
      }}
    >
      {hasNoIcon ? (
        <Text
          variant="caption"
          bold
          center
          color={disabled ? 'muted' : tone}
          numberOfLines={2}
          style={styles.inWords}
        >
          {label}
        </Text>
      ) : (
        <Icon name={icon} color={disabled ? 'outline' : tone} size={tone ? 22 : 24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ inWords: { maxWidth: 96, paddingHorizontal: space.sm } });
