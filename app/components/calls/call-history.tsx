import type { Call } from '@shared/api/calls';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/paged-list';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useMoment } from '@/hooks/use-moment';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';
import { CallExpectation, CallHeading } from './call-parts';
import { callTexts as texts } from './calls.texts';

function CallRow({ call }: { call: Call }): ReactNode {
  const moment = useMoment();
  return (
    <Card onPress={() => navigate('call-detail', { callId: call.id })}>
      <CallHeading call={call} title={call.topic} subtitle={moment(call.createdAt)} />
      {call.note ? (
        <Text color="muted" numberOfLines={2}>
          {call.note}
        </Text>
      ) : null}
    </Card>
  );
}

export function CallHistory(): ReactNode {
  const say = useSay();
  const list = usePagedResource('GET /calls');
  const [newest] = list.items;
  const ask = {
    label: say(texts.requestCall),
    icon: 'phone-callback',
    onPress: () => navigate('request-call'),
  } as const;
  return (
    <PagedList
      list={list}
      header={
        newest?.status === 'pending' ? (
          <CallExpectation />
        ) : (
          newest && <Button {...ask} variant="secondary" compact />
        )
      }
      empty={
        <EmptyState
          icon="support-agent"
          title={say(texts.empty)}
          message={say(texts.emptyWhy)}
          action={ask}
        />
      }
      renderItem={(call) => <CallRow call={call} />}
    />
  );
}
