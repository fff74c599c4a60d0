import type { RequestDetail } from '@shared/api/requests';
import { isRealPoint } from '@shared/rules/geo';
import { categoryNames, outcomeNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardHeading, Fact } from '@/components/card-parts';
import { MapView } from '@/components/map/map-view';
import { describeVehicle } from '@/components/request-card';
import { describeStatus, StatusBadge } from '@/components/status-badge';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { categoryIcons } from '@/constants/request-looks';
import { radius } from '@/constants/tokens';
import { useMoment } from '@/hooks/use-moment';
import { useSay } from '@/hooks/use-say';
import { formatDuration } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { detailTexts as texts } from './request-detail.texts';

/** What broke, and how it ended. */
export function ProblemCard({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const moment = useMoment();
  const { category, vehicle, description, status, outcome, createdAt, events } = request;
  const arrival = events.find((event) => event.status === 'arrived');
  const duration = arrival && formatDuration(language, Date.parse(arrival.at) - Date.parse(createdAt));
  return (
    <Card>
      <CardHeading
        icon={categoryIcons[category]}
        tone={describeStatus(request).tone}
        title={say(categoryNames[category])}
        subtitle={describeVehicle(vehicle)}
      >
        <StatusBadge status={status} outcome={outcome} />
      </CardHeading>
      {description ? <Text selectable>{description}</Text> : null}
      <Stack gap="xs">
        <Fact icon="schedule" text={moment(createdAt)} />
        {duration ? <Fact icon="timer" text={say(texts.arrivedIn, { duration })} /> : null}
        {outcome && <Fact icon="flag" text={say(texts.outcome, { outcome: say(outcomeNames[outcome]) })} />}
      </Stack>
    </Card>
  );
}

/** Nothing is shown once the customer's account, and with it the place, has been deleted. */
export function PlaceCard({
  request: { lat, lng, address, landmark },
}: {
  request: RequestDetail;
}): ReactNode {
  const say = useSay();
  const point = { lat, lng };
  if (!address || !isRealPoint(point)) return null;
  return (
    <Card>
      <MapView
        accessibilityLabel={say(texts.map)}
        frame={[point]}
        frameKey={`${lat},${lng}`}
        markers={[{ id: 'pin', kind: 'customer', point, label: say(texts.pin) }]}
        style={styles.map}
      />
      <Stack gap="xs">
        <Fact icon="place" text={address} />
        {landmark ? <Fact icon="signpost" text={landmark} /> : null}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 170, borderRadius: radius.control, overflow: 'hidden' } });
