import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { useOnline } from '@/lib/online';
import { checkConnection } from '@/lib/reachability';
import { Banner } from './ui/banner';
import { IconButton } from './ui/icon-button';
import { Inline } from './ui/layout';
import { Text } from './ui/text';
import { useLargeText } from './ui/use-large-text';

const texts = phrases({
  offline: { en: 'You are offline', mr: 'तुम्ही ऑफलाइन आहात', hi: 'आप ऑफ़लाइन हैं' },
  retry: { en: 'Retry', mr: 'पुन्हा पाहा', hi: 'फिर जाँचें' },
});

export function OfflineBanner(): ReactNode {
  const say = useSay();
  const online = useOnline();
  const check = useAction(checkConnection);
  const large = useLargeText();
  const { tints } = useTheme();
  if (online) return null;
  const [title, label] = [say(texts.offline), say(texts.retry)];
  // It never scrolls away, so in large text it keeps to one line.
  if (large) {
    return (
      <Inline
        role="status"
        gap="none"
        justify="space-between"
        style={[styles.strip, { backgroundColor: tints.amber }]}
      >
        <Text variant="section" color="amber">
          {title}
        </Text>
        <IconButton icon="refresh" tone="amber" label={label} onPress={check.run} />
      </Inline>
    );
  }
  const action = { label, onPress: check.run, loading: check.pending };
  return <Banner tone="amber" icon="cloud-off" title={title} action={action} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginTop: space.sm, marginBottom: space.xs },
  strip: { paddingLeft: space.lg, paddingRight: space.xs },
});
