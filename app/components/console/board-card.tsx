import type { BoardRequest } from '@shared/api/dispatch';
import { SECOND_MS } from '@shared/rules/india-time';
import { isBeforeArrival, isOpen } from '@shared/rules/status';
import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardHeading, Fact } from '@/components/card-parts';
import { PriorityBadge } from '@/components/priority-badge';
import { describeVehicle } from '@/components/request-card';
import { describeStatus, StatusBadge } from '@/components/status-badge';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { categoryIcons } from '@/constants/request-looks';
import { space } from '@/constants/tokens';
import { useAction } from '@/hooks/use-action';
import { useMoment } from '@/hooks/use-moment';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { dial } from '@/lib/dial';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';
import { announceAssignment, AssignmentFailure } from './assigning';
import { alertNames, boardTexts as texts } from './board.texts';

export function WaitTime({ since }: { since: string }): ReactNode {
  const say = useSay();
  const duration = formatDuration(useLanguage(), useNow(5 * SECOND_MS) - Date.parse(since));
  return <Fact icon="timer" text={say(texts.waited, { duration })} />;
}

function Actions({ request: { id, ref, status, mechanic, customer } }: { request: BoardRequest }): ReactNode {
  const say = useSay();
  const best = useAction(() =>
    announceAssignment(id, api('POST /operator/requests/:id/assign-best', { params: { id } })),
  );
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
      <AssignmentFailure failure={best.error} />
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
          <Button {...button(say(texts.assignBest))} loading={best.pending} onPress={best.run} />
        )}
      </Inline>
    </>
  );
}

export function BoardCard({ request }: { request: BoardRequest }): ReactNode {
  const say = useSay();
  const moment = useMoment();
  const { id, ref, category, vehicle, address, priority, status, alerts, mechanic, createdAt } = request;
  return (
    <Card style={styles.card}>
      <CardHeading
        icon={categoryIcons[category]}
        tone={describeStatus(request).tone}
        title={say(categoryNames[category])}
        subtitle={describeVehicle(vehicle)}
      >
        {priority && <PriorityBadge />}
        {status !== 'requested' && <StatusBadge status={status} />}
      </CardHeading>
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
  share: { flexGrow: 1, paddingHorizontal: space.md },
});
