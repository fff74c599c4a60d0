import type { ReactNode } from 'react';
import { radius, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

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
      <Icon name={icon} color={disabled ? 'outline' : tone} size={tone ? 22 : 24} />
    </Touchable>
  );
}
