import type { ServiceRequest } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { RequestCard } from '@/components/request-card';
import { Eta } from '@/components/tracking/eta';
import { Icon } from '@/components/ui/icon';
import { Divider, Inline, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useRequest } from '@/hooks/use-request';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';
import { texts } from './home.texts';

export function OpenRequest({ request }: { request: ServiceRequest }): ReactNode {
  const say = useSay();
  const requestId = request.id;
  // Only a request's detail holds the mechanic's position.
  const isOnTheWay = useRequest(requestId).data?.status === 'en_route';
  return (
    <Section title={say(texts.yourRequest)}>
      <RequestCard request={request} onPress={() => navigate('tracking', { requestId })}>
        <Divider />
        {isOnTheWay && <Eta requestId={requestId} />}
        <Inline justify="space-between">
          <Text bold color="orange">
            {say(texts.track)}
          </Text>
          <Icon name="chevron-right" color="orange" />
        </Inline>
      </RequestCard>
    </Section>
  );
}
