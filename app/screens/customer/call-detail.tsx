import type { Call } from '@shared/api/calls';
import { formatPhone } from '@shared/rules/phone';
import { statusNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { CallExpectation, CallHeading, callLooks } from '@/components/calls/call-parts';
import { callStatusNames, callTexts as texts } from '@/components/calls/calls.texts';
import { Loaded } from '@/components/loaded';
import { TimelineSteps, type TimelineStep } from '@/components/timeline-steps';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useResource } from '@/hooks/use-resource';
import { useSay, type Say } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { navigate, type ScreenProps } from '@/lib/navigation';

function stepsOf({ status, withdrawn, createdAt, claimedAt, handledAt }: Call, say: Say): TimelineStep[] {
  const end = status === 'pending' ? 'called' : status;
  const takenUp = { icon: 'support-agent', tone: 'blue', label: say(texts.takenUp) } as const;
  return [
    { ...callLooks.pending, label: say(statusNames.requested), at: createdAt },
    ...(claimedAt || !handledAt ? [{ ...takenUp, at: claimedAt ?? undefined }] : []),
    {
      ...callLooks[end],
      label: say(withdrawn ? texts.withdrawn : callStatusNames[end]),
      at: handledAt ?? undefined,
    },
  ];
}

function Sections({ call }: { call: Call }): ReactNode {
  const say = useSay();
  const { topic, phone, note, status, requestId } = call;
  return (
    <>
      {status === 'pending' && <CallExpectation />}
      <Card>
        <CallHeading call={call} title={topic} subtitle={formatPhone(phone)} />
        {note ? <Text selectable>{note}</Text> : null}
      </Card>
      <TimelineSteps steps={stepsOf(call, say)} />
      {requestId && (
        <RowGroup>
          <Row
            icon="build"
            title={say(texts.related)}
            onPress={() => navigate('request-detail', { requestId })}
          />
        </RowGroup>
      )}
    </>
  );
}

export default function CallDetail({ route }: ScreenProps<'call-detail'>): ReactNode {
  const say = useSay();
  const params = { id: route.params.callId };
  const resource = useResource('GET /calls/:id', { params });
  const call = resource.data;

  const withdraw = useAction(async () => {
    const agreed = await confirm({
      title: say(texts.withdrawAsk),
      message: say(texts.withdrawWhy),
      confirmLabel: say(texts.withdraw),
      cancelLabel: say(texts.keep),
      destructive: true,
    });
    if (agreed) await api('POST /calls/:id/withdraw', { params });
  });

  const footer = call && (
    <>
      <FailureBanner failure={withdraw.error} />
      {call.status === 'pending' ? (
        <SubmitButton
          label={say(texts.withdraw)}
          variant="danger"
          loading={withdraw.pending}
          onPress={withdraw.run}
        />
      ) : (
        <Button
          label={say(texts.another)}
          onPress={() => navigate('request-call', { requestId: call.requestId ?? undefined })}
        />
      )}
    </>
  );

  return (
    <Screen title={say(texts.detail)} footer={footer}>
      <Loaded resource={resource}>{(loaded) => <Sections call={loaded} />}</Loaded>
    </Screen>
  );
}
