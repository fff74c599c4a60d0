import type { ServiceRequest } from '@shared/api/requests';
import { formatPhone } from '@shared/rules/phone';
import type { ReactNode } from 'react';
import { Fact } from '@/components/card-parts';
import { Stars } from '@/components/rating-input';
import { RequestCard } from '@/components/request-card';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { historyTexts as texts } from './history.texts';

export function HistoryRow({ request }: { request: ServiceRequest }): ReactNode {
  const say = useSay();
  const role = useSession(({ profile }) => profile?.role);
  const { id, customer, rating, status } = request;
  return (
    <RequestCard request={request} onPress={() => navigate('request-detail', { requestId: id })}>
      {role === 'operator' && customer && (
        <Fact icon="person" text={`${customer.name} · ${formatPhone(customer.phone)}`} />
      )}
      {rating !== null && <Stars rating={rating} />}
      {rating === null && status === 'completed' && role === 'customer' && (
        <Text bold color="orange">
          {say(texts.rate)}
        </Text>
      )}
    </RequestCard>
  );
}
