import type { QueuedCall } from '@shared/api/calls';
import { CLAIM_MS } from '@shared/rules/call';
import { SECOND_MS } from '@shared/rules/india-time';
import { formatPhone } from '@shared/rules/phone';
import { categoryNames, statusNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '@/components/card-parts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Inline, Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useMoment } from '@/hooks/use-moment';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { dial } from '@/lib/dial';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { CallHeading } from './call-parts';
import { queueTexts as texts } from './call-queue.texts';
import { callTexts } from './calls.texts';

interface QueuedCallCardProps {
  call: QueuedCall;
  onRecord: () => void;
}

function Waiting({ call, onRecord }: QueuedCallCardProps): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const now = useNow(10 * SECOND_MS);
  const myId = useSession(({ profile }) => profile?.id);
  const { id, name, phone, operator, claimedAt, createdAt } = call;
  const holder = claimedAt && now - Date.parse(claimedAt) < CLAIM_MS ? operator : null;
  const isMine = holder?.id === myId;

  // The claim comes first: the dialler opens only for the operator who wins it.
  const ring = useAction(async () => {
    await api('POST /operator/calls/:id/claim', { params: { id } });
    dial(phone);
  });
  const release = useAction(() => api('DELETE /operator/calls/:id/claim', { params: { id } }));

  return (
    <>
      <Stack gap="xs">
        <Fact
          icon="schedule"
          text={say(texts.waited, { duration: formatDuration(language, now - Date.parse(createdAt)) })}
        />
        {holder && (
          <Fact
            icon="headset-mic"
            text={isMine ? say(texts.mine) : say(texts.theirs, { name: holder.name })}
          />
        )}
      </Stack>
      <FailureBanner failure={ring.error ?? release.error} />
      {(!holder || isMine) && (
        <Inline wrap>
          <SubmitButton
            compact
            icon="call"
            label={say(texts.call)}
            accessibilityLabel={say(texts.callName, { name })}
            variant={isMine ? 'secondary' : 'primary'}
            loading={ring.pending}
            onPress={ring.run}
            style={styles.share}
          />
          <Button
            compact
            label={say(texts.record)}
            variant={isMine ? 'primary' : 'secondary'}
            onPress={onRecord}
            style={styles.share}
          />
        </Inline>
      )}
      {isMine && (
        <SubmitButton
          compact
          variant="plain"
          label={say(texts.release)}
          loading={release.pending}
          onPress={release.run}
        />
      )}
    </>
  );
}

function Handled({
  call: { handledAt, withdrawn, operator, operatorNote },
}: {
  call: QueuedCall;
}): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const by = withdrawn ? say(callTexts.withdrawn) : operator?.name;
  return (
    <Stack gap="xs">
      <Fact icon="schedule" text={[handledAt && moment(handledAt), by].filter(Boolean).join(' · ')} />
      {operatorNote ? <Fact icon="lock" text={operatorNote} /> : null}
    </Stack>
  );
}

export function QueuedCallCard({ call, onRecord }: QueuedCallCardProps): ReactNode {
  const say = useSay();
  const { id, name, phone, topic, note, status, openRequest: open, requestId } = call;
  const otherRequestId = requestId === open?.id ? null : requestId;
  return (
    <Card>
      <CallHeading call={call} title={name} subtitle={formatPhone(phone)} />
      <Stack gap="none">
        <Text bold>{topic}</Text>
        {note ? <Text>{note}</Text> : null}
      </Stack>
      {(open ?? otherRequestId) && (
        <RowGroup>
          {open && (
            <Row
              title={say(texts.openRequest, { ref: open.ref })}
              subtitle={[say(statusNames[open.status]), say(categoryNames[open.category]), open.address].join(
                ' · ',
              )}
              onPress={() => navigate('dispatch', { requestId: open.id })}
            />
          )}
          {otherRequestId && (
            <Row
              title={say(callTexts.related)}
              onPress={() => navigate('request-detail', { requestId: otherRequestId })}
            />
          )}
        </RowGroup>
      )}
      {/* The list recycles its rows, and an action's state must not pass to another call. */}
      {status === 'pending' ? <Waiting key={id} call={call} onRecord={onRecord} /> : <Handled call={call} />}
    </Card>
  );
}

const styles = StyleSheet.create({ share: { flexGrow: 1 } });
