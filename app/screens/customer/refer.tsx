import { REFERRAL_REWARD_PAISE } from '@shared/rules/plan';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Loaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Inline, Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { formatRupees } from '@/lib/format';
import { useSession } from '@/lib/session';
import { copy, shareOrCopy } from '@/lib/share';
import { rewardTexts as texts } from './rewards.texts';

const figure = (value: string | number): ReactNode => <Text variant="header">{value}</Text>;

export default function Refer(): ReactNode {
  const say = useSay();
  const code = useSession(({ profile }) => profile?.referralCode ?? '');
  const referrals = useResource('GET /referrals');
  const { title, ...tile } = destinations.refer;
  return (
    <Screen title={say(title)}>
      <Stack gap="sm" align="center">
        <IconTile {...tile} size={68} />
        <Text variant="headline" center>
          {say(texts.offer, { amount: formatRupees(REFERRAL_REWARD_PAISE) })}
        </Text>
        <Text color="muted" center>
          {say(texts.how)}
        </Text>
      </Stack>
      <Card>
        <Stack gap="none">
          <Text color="muted" center>
            {say(texts.yourCode)}
          </Text>
          <Text variant="title" center selectable style={styles.code}>
            {code}
          </Text>
        </Stack>
        <Inline wrap>
          <Button
            label={say(texts.share)}
            icon="share"
            compact
            style={styles.button}
            onPress={() => shareOrCopy(say(texts.invitation, { code }))}
          />
          <Button
            label={say(texts.copy)}
            icon="content-copy"
            variant="secondary"
            compact
            style={styles.button}
            onPress={() => copy(code)}
          />
        </Inline>
      </Card>
      <Loaded resource={referrals}>
        {({ count, rewardedCount, earnedPaise }) => (
          <RowGroup>
            <Row icon="group" tone="blue" title={say(texts.joined)} value={figure(count)} />
            <Row icon="redeem" tone="amber" title={say(texts.rewarded)} value={figure(rewardedCount)} />
            <Row
              icon="savings"
              tone="green"
              title={say(texts.earned)}
              value={figure(formatRupees(earnedPaise))}
            />
          </RowGroup>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Letters of one width, so that every code fits its line.
  code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), letterSpacing: 3 },
  button: { flexGrow: 1 },
});
