import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallHistory } from '@/components/calls/call-history';
import { historyTexts as texts } from '@/components/history/history.texts';
import { ServiceHistory } from '@/components/history/service-history';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { navigate, type ScreenProps } from '@/lib/navigation';

const TABS = ['service', 'calls'] as const;

export default function History({ route }: ScreenProps<'history'>): ReactNode {
  const say = useSay();
  const tab = route.params?.tab === 'calls' ? 'calls' : 'service';
  return (
    <Screen title={say(texts.title)} scroll={false} padded={false}>
      <View style={styles.tabs}>
        <Segments<(typeof TABS)[number]>
          label={say(texts.title)}
          options={TABS.map((value) => ({ value, label: say(texts[value]) }))}
          value={tab}
          onChange={(chosen) => navigate('history', { tab: chosen })}
        />
      </View>
      {tab === 'calls' ? <CallHistory /> : <ServiceHistory />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.lg, paddingTop: space.sm } });
