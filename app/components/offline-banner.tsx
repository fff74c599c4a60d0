import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { useOnline } from '@/lib/online';
import { checkConnection } from '@/lib/reachability';
import { Banner } from './ui/banner';

const texts = phrases({
  offline: { en: 'You are offline', mr: 'तुम्ही ऑफलाइन आहात', hi: 'आप ऑफ़लाइन हैं' },
  retry: { en: 'Retry', mr: 'पुन्हा पाहा', hi: 'फिर जाँचें' },
});

export function OfflineBanner(): ReactNode {
  const say = useSay();
  const online = useOnline();
  const check = useAction(checkConnection);
  if (online) return null;
  return (
    <Banner
      tone="amber"
      icon="cloud-off"
      title={say(texts.offline)}
      action={{ label: say(texts.retry), onPress: check.run, loading: check.pending }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginTop: space.sm } });
