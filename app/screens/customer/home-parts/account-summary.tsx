import type { Subscription } from '@shared/api/billing';
import { phrases } from '@shared/phrase';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Row, RowGroup } from '@/components/ui/row';
import { Spinner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import type { Resource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { formatRupees } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';
import { describeSubscription } from '@/lib/plan';
import { useSession } from '@/lib/session';

const texts = phrases({
  yourPlan: { en: 'Your plan', mr: 'तुमचा प्लॅन', hi: 'आपका प्लान' },
  noPlan: { en: 'No plan', mr: 'प्लॅन नाही', hi: 'कोई प्लान नहीं' },
  referralCode: { en: 'Referral code', mr: 'रेफरल कोड', hi: 'रेफ़रल कोड' },
});

interface AccountSummaryProps {
  plan: Resource<{ subscription: Subscription | null }>;
  wallet: Resource<{ balancePaise: number }>;
}

/** The plan's badge, the wallet's balance and the referral code. A figure that failed to load is left out. */
export function AccountSummary({ plan, wallet }: AccountSummaryProps): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const code = useSession(({ profile }) => profile?.referralCode);
  const subscription = plan.data?.subscription;
  const standing = subscription && describeSubscription(language, subscription);
  const badge = <Badge {...(standing ?? { label: say(texts.noPlan) })} />;
  const balance = wallet.data && <Text variant="cardTitle">{formatRupees(wallet.data.balancePaise)}</Text>;
  return (
    <RowGroup>
      <Row
        {...destinations.plans}
        title={subscription?.planName ?? say(texts.yourPlan)}
        subtitle={standing?.detail}
        value={plan.data ? badge : plan.loading && <Spinner />}
        onPress={() => navigate('plans')}
      />
      <Row
        {...destinations.wallet}
        title={say(destinations.wallet.title)}
        value={balance ?? (wallet.loading && <Spinner />)}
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
