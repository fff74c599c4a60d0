import type { RequestDetail } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { useLivePosition } from '@/hooks/use-live-position';
import { useSay } from '@/hooks/use-say';
import { trackingTexts } from './texts';
import { TripMap } from './trip-map';

/** Holds the live position by itself, so that a new one leaves the rest of the screen alone. */
export function LiveMap({ request }: { request: RequestDetail }): ReactNode {
  const say = useSay();
  const position = useLivePosition(request.id);
  return (
    <TripMap
      breakdown={request}
      breakdownLabel={say(trackingTexts.you)}
      mechanic={position}
      mechanicLabel={request.mechanic?.name ?? ''}
    />
  );
}
