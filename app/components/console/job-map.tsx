import type { Candidate } from '@shared/api/dispatch';
import type { RequestDetail } from '@shared/api/requests';
import { SECOND_MS } from '@shared/rules/india-time';
import { isStale } from '@shared/rules/fix';
import { isRealPoint } from '@shared/rules/geo';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MapMarker } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { useNow } from '@/hooks/use-now';
import { useSay } from '@/hooks/use-say';
import { boardTexts } from './board.texts';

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
