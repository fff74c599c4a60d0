import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { formatRupees } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';
import { describeSubscription } from '@/lib/plan';
import { useSession } from '@/lib/session';
import { Badge } from './ui/badge';
import { Inline } from './ui/layout';
import { Row, RowGroup } from './ui/row';
import { Text } from './ui/text';

const texts = phrases({
  yourPlan: { en: 'Your plan', mr: 'तुमचा प्लॅन', hi: 'आपका प्लान' },
  noPlan: { en: 'No plan', mr: 'प्लॅन नाही', hi: 'कोई प्लान नहीं' },
  referralCode: { en: 'Referral code', mr: 'रेफरल कोड', hi: 'रेफ़रल कोड' },
});

/** Home's plan badge, wallet balance and referral code. A figure that has not loaded is left out. */
export function AccountSummary(): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const code = useSession(({ profile }) => profile?.referralCode);
  const subscription = useResource('GET /subscription').data?.subscription;
  const balancePaise = useResource('GET /wallet', { query: { limit: 1 } }).data?.balancePaise;
  const standing = subscription && describeSubscription(language, subscription);
  const badge = standing ?? (subscription === null && { label: say(texts.noPlan) });
  return (
    <RowGroup>
      <Row
        {...destinations.plans}
        title={subscription?.planName ?? say(texts.yourPlan)}
        subtitle={standing?.detail}
        trailing={
          badge && (
            <Inline style={styles.badge}>
              <Badge {...badge} />
            </Inline>
          )
        }
        onPress={() => navigate('plans')}
      />
      <Row
        {...destinations.wallet}
        title={say(destinations.wallet.title)}
        trailing={balancePaise !== undefined && <Text variant="cardTitle">{formatRupees(balancePaise)}</Text>}
        onPress={() => navigate('wallet')}
      />
      <Row
        {...destinations.refer}
        title={say(texts.referralCode)}
        subtitle={code}
        onPress={() => navigate('refer')}
      />
    </RowGroup>
  );
}

// With large text the badge wraps, and leaves the plan's name its room.
const styles = StyleSheet.create({ badge: { maxWidth: '40%' } });
