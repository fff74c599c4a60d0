import type { RequestDetail } from '@shared/api/requests';
import { isRealPoint } from '@shared/rules/geo';
import { outcomeNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Fact } from '@/components/card-parts';
import { MapView } from '@/components/map/map-view';
import { RequestHeading } from '@/components/request-heading';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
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
  const { description, outcome, createdAt, events } = request;
  const arrival = events.find((event) => event.status === 'arrived');
  const duration = arrival && formatDuration(language, Date.parse(arrival.at) - Date.parse(createdAt));
  return (
    <Card>
      <RequestHeading request={request} />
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
