import type { BoardRequest } from '@shared/api/dispatch';
import { isBeforeArrival, isOpen } from '@shared/rules/status';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '@/components/card-parts';
import { ChangeFailure } from '@/components/jobs/lost-reply';
import { RequestHeading } from '@/components/request-heading';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/layout';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius, space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useMoment } from '@/hooks/use-moment';
import { useSay } from '@/hooks/use-say';
import { dial } from '@/lib/dial';
import { navigate } from '@/lib/navigation';
import { assignBest } from './assigning';
import { alertNames, boardTexts as texts } from './board.texts';
import { WaitTime } from './wait-time';

function Actions({ request: { id, ref, status, mechanic, customer } }: { request: BoardRequest }): ReactNode {
  const say = useSay();
  const best = useAction(() => assignBest(id));
  const button = (label: string) => ({
    label,
    accessibilityLabel: `${label}, #${ref}`,
    compact: true,
    style: styles.share,
  });
  const open = (): void => navigate('dispatch', { requestId: id });
  const mechanicPhone = mechanic?.phone;

  if (!isOpen(status)) {
    return (
      customer && (
        <Button
          {...button(say(texts.callName, { name: customer.name }))}
          icon="call"
          variant="secondary"
          onPress={() => dial(customer.phone)}
        />
      )
    );
  }
  return (
    <>
      <ChangeFailure failure={best.error} />
      <Inline wrap>
        <Button {...button(say(mechanic ? texts.manage : texts.choose))} variant="secondary" onPress={open} />
        {mechanicPhone ? (
          <Button
            {...button(say(texts.callMechanic))}
            icon="call"
            variant="secondary"
            onPress={() => dial(mechanicPhone)}
          />
        ) : (
          <SubmitButton {...button(say(texts.assignBest))} loading={best.pending} onPress={best.run} />
        )}
      </Inline>
    </>
  );
}

export function BoardCard({ request }: { request: BoardRequest }): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const { id, ref, address, status, alerts, mechanic, createdAt } = request;
  return (
    <Card style={styles.card}>
      {/* An open request has a button for this, so the keyboard need not stop here too. */}
      <Touchable
        tabIndex={isOpen(status) ? -1 : 0}
        onPress={() => navigate('dispatch', { requestId: id })}
        style={styles.summary}
      >
        <RequestHeading request={request} standing={status === 'requested' ? null : undefined} />
        <Stack gap="xs">
          {address ? <Fact icon="place" text={address} lines={2} /> : null}
          {mechanic && <Fact icon="engineering" text={mechanic.name} />}
          <Inline wrap justify="space-between">
            {isBeforeArrival(status) ? (
              <WaitTime since={createdAt} />
            ) : (
              <Fact icon="schedule" text={moment(createdAt)} />
            )}
            <Text variant="caption" color="muted" bold>
              #{ref}
            </Text>
          </Inline>
        </Stack>
      </Touchable>
      {alerts.length > 0 && (
        <Inline wrap gap="xs">
          {alerts.map((kind) => (
            <Badge
              key={kind}
              icon="warning"
              tone={kind === 'waiting_long' ? 'amber' : 'red'}
              label={say(alertNames[kind])}
            />
          ))}
        </Inline>
      )}
      {/* The list recycles its rows, and an action's state must not pass to another request. */}
      <Actions key={id} request={request} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  summary: { gap: space.md, margin: -space.sm, padding: space.sm, borderRadius: radius.control },
  share: { flexGrow: 1, paddingHorizontal: space.md },
});
