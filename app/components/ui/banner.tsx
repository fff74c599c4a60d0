import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Tone } from '@/constants/tokens';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { useLargeText } from './use-large-text';

interface BannerProps {
  title?: string;
  message?: string;
  /** A red banner is an alert, which a screen reader says at once. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; loading?: boolean; disabled?: boolean };
  style?: StyleProp<ViewStyle>;
}

const icons: Partial<Record<Tone, IconName>> = { red: 'error', amber: 'warning', green: 'check-circle' };

export function Banner({ title, message, tone = 'blue', icon, action, style }: BannerProps): ReactNode {
  const { tints } = useTheme();
  const large = useLargeText();
  useAnnouncement(tone === 'red' ? (message ?? title) : undefined);
  return (
    <Inline
      wrap
      gap="none"
      justify="flex-end"
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tints[tone] }, style]}
    >
      <Inline gap="md" align="flex-start" style={[styles.words, large && styles.wholeLine]}>
        {!large && <Icon name={icon ?? icons[tone] ?? 'info'} color={tone} size={20} />}
        <Stack gap="none" grow>
          {title ? (
            <Text bold color={tone}>
              {title}
            </Text>
          ) : null}
          {message ? <Text>{message}</Text> : null}
        </Stack>
      </Inline>
      {action && <Button {...action} variant="plain" compact />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.md, borderRadius: radius.row },
  // The action drops to its own line when less than this is left for the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: 10 },
  wholeLine: { flexBasis: '100%' },
});
