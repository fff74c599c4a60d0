import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A tinted pill. Put it in an Inline, or a Stack stretches it. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { tints } = useTheme();
  return (
    <Inline gap="xs" style={[styles.pill, { backgroundColor: tints[tone] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" bold color={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.pill },
});
