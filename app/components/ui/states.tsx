import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, type Tone } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { commonTexts } from '@/lib/common.texts';
import { Button } from './button';
import type { Failure } from './failure-banner';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Stack } from './layout';
import { Text } from './text';
import { useLargeText } from './use-large-text';

const texts = phrases({
  failed: { en: 'This did not load', mr: 'हे लोड झाले नाही', hi: 'यह लोड नहीं हुआ' },
});

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next step. */
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, tone = 'neutral', title, message, action }: EmptyStateProps): ReactNode {
  const large = useLargeText();
  return (
    <Stack gap="lg" align="center" style={large ? styles.crowded : styles.state}>
      {!large && <IconTile icon={icon} tone={tone} size={68} />}
      <Stack gap="xs" style={styles.words}>
        <Text variant="header" center role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} compact />}
    </Stack>
  );
}

export function Spinner({ size }: { size?: 'large' }): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  return <ActivityIndicator size={size} color={colors.brand} aria-label={say(commonTexts.loading)} />;
}

export function LoadingState(): ReactNode {
  return (
    <Stack style={styles.state}>
      <Spinner size="large" />
    </Stack>
  );
}

export function ErrorState({ failure, onRetry }: { failure: Failure; onRetry: () => void }): ReactNode {
  const say = useSay();
  return (
    <EmptyState
      icon="cloud-off"
      tone="red"
      title={say(texts.failed)}
      message={failure.message}
      action={{ label: say(commonTexts.retry), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 48, paddingHorizontal: space.lg },
  crowded: { padding: space.lg },
  words: { maxWidth: 320 },
});
