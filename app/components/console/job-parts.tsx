import type { Candidate } from '@shared/api/dispatch';
import type { RequestDetail } from '@shared/api/requests';
import { SECOND_MS } from '@shared/rules/india-time';
import { isStale } from '@shared/rules/fix';
import { isRealPoint } from '@shared/rules/geo';
import { formatPhone } from '@shared/rules/phone';
import { isBeforeArrival } from '@shared/rules/status';
import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { CardHeading, Fact } from '@/components/card-parts';
import type { MapMarker } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { MechanicCard } from '@/components/mechanic-card';
import { PriorityBadge } from '@/components/priority-badge';
import { describeVehicle } from '@/components/request-card';
import { describeStatus, StatusBadge } from '@/components/status-badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Inline, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { categoryIcons } from '@/constants/request-looks';
import { useMoment } from '@/hooks/use-moment';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { dial } from '@/lib/dial';
import { formatAge } from '@/lib/format';
import { useLanguage } from '@/lib/language';
import { WaitTime } from './board-card';
import { boardTexts } from './board.texts';
import { dispatchTexts as texts } from './dispatch.texts';
import { describeEta } from './wording';

export function JobSummary({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const { category, vehicle, description, address, landmark, priority, status, outcome, customer } = request;
  return (
    <Card>
      <CardHeading
        icon={categoryIcons[category]}
        tone={describeStatus(request).tone}
        title={say(categoryNames[category])}
        subtitle={describeVehicle(vehicle)}
      >
        {priority && <PriorityBadge />}
        <StatusBadge status={status} outcome={outcome} />
      </CardHeading>
      {description ? <Text selectable>{description}</Text> : null}
      <Inline>
        <Stack gap="xs" grow>
          {address ? <Fact icon="place" text={[address, landmark].filter(Boolean).join(' · ')} /> : null}
          {customer && <Fact icon="person" text={`${customer.name} · ${formatPhone(customer.phone)}`} />}
          {isBeforeArrival(status) && <WaitTime since={request.createdAt} />}
        </Stack>
        {customer && (
          <IconButton
            icon="call"
            tone="green"
            label={say(boardTexts.callName, { name: customer.name })}
            onPress={() => dial(customer.phone)}
          />
        )}
      </Inline>
    </Card>
  );
}

export function Holder({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const moment = useMoment();
  const now = useNow(10 * SECOND_MS);
  const { mechanic, status, acknowledgedAt, position } = request;
  if (!mechanic) return null;
  const seen = position && say(texts.seen, { age: formatAge(language, now - Date.parse(position.at)) });
  return (
    <MechanicCard mechanic={mechanic}>
      {status === 'assigned' && (
        <Fact
          icon="visibility"
          text={
            acknowledgedAt
              ? say(texts.acknowledged, { time: moment(acknowledgedAt) })
              : say(texts.notAcknowledged)
          }
        />
      )}
      {status === 'en_route' && (
        <Fact icon="near-me" text={[describeEta(language, request), seen].filter(Boolean).join(' · ')} />
      )}
    </MechanicCard>
  );
}

interface JobMapProps {
  request: RequestDetail;
  candidates: readonly Candidate[];
  style: StyleProp<ViewStyle>;
}

const FRAMED_MECHANICS = 4;

export function JobMap({ request, candidates, style }: JobMapProps): ReactNode {
  const say = useSay();
  const now = useNow(10 * SECOND_MS);
  const { id, ref, lat, lng, mechanic, position } = request;
  if (!isRealPoint(request)) return null;
  const holder = mechanic
    ? [{ mechanicId: mechanic.id, name: mechanic.name, position, suggested: true }]
    : [];
  const markers: MapMarker[] = [{ id, kind: 'customer', point: { lat, lng }, label: `#${ref}` }];
  for (const { mechanicId, name, position: point, suggested } of [...holder, ...candidates]) {
    if (point)
      markers.push({
        id: mechanicId,
        kind: 'mechanic',
        point,
        label: name,
        selected: suggested,
        faded: isStale(Date.parse(point.at), now),
      });
  }
  const frame = markers.slice(0, FRAMED_MECHANICS + 1).map(({ point }) => point);
  return (
    <MapView
      accessibilityLabel={say(boardTexts.liveMap)}
      frame={frame}
      frameKey={frame.length}
      markers={markers}
      style={style}
    />
  );
}
