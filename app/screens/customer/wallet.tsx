import type { WalletTransaction } from '@shared/api/wallet';
import { REFERRAL_REWARD_PAISE } from '@shared/rules/plan';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/paged-list';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMoment } from '@/hooks/use-moment';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';
import { formatRupees } from '@/lib/format';
import { navigate } from '@/lib/navigation';
import { rewardTexts as texts } from './rewards.texts';

function Transaction({ kind, amountPaise, createdAt }: WalletTransaction): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const isCredit = amountPaise > 0;
  const amount = (
    <Text variant="cardTitle" color={isCredit ? 'green' : 'text'}>
      {`${isCredit ? '+' : ''}${formatRupees(amountPaise)}`}
    </Text>
  );
  return (
    <RowGroup>
      <Row
        icon={kind === 'adjustment' ? 'tune' : 'redeem'}
        tone="green"
        title={say(texts[kind])}
        subtitle={moment(createdAt)}
        value={amount}
      />
    </RowGroup>
  );
}

export default function Wallet(): ReactNode {
  const say = useSay();
  const wallet = usePagedResource('GET /wallet');
  const { title, ...tile } = destinations.wallet;
  const balance = wallet.data && (
    <Card>
      <Stack gap="none">
        <Text color="muted">{say(texts.balance)}</Text>
        <Text variant="title">{formatRupees(wallet.data.balancePaise)}</Text>
      </Stack>
    </Card>
  );
  const empty = (
    <EmptyState
      {...tile}
      title={say(texts.noTransactions)}
      message={say(texts.offer, { amount: formatRupees(REFERRAL_REWARD_PAISE) })}
      action={{ label: say(destinations.refer.title), onPress: () => navigate('refer') }}
    />
  );
  return (
    <Screen title={say(title)} scroll={false} padded={false}>
      <PagedList
        list={wallet}
        header={balance}
        empty={empty}
        renderItem={(item) => <Transaction {...item} />}
      />
    </Screen>
  );
}
