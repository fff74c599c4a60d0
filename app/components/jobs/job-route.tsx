import type { ServiceRequest } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { detailTexts } from '@/components/history/request-detail.texts';
import { TripMap } from '@/components/tracking/trip-map';
import { Row, RowGroup } from '@/components/ui/row';
import { useSay } from '@/hooks/use-say';
import { directionsLink } from '@/lib/map-links';
import { useOwnPosition } from '@/lib/mechanic/own-position';
import { toast } from '@/lib/toast';
import { jobTexts as texts } from './texts';

export function JobRoute({ job }: { job: ServiceRequest }): ReactNode {
  const say = useSay();
  const fix = useOwnPosition((position) => position.fix);
  const handOff = (): void =>
    void Linking.openURL(directionsLink(job)).catch(() => toast(say(texts.noMapsApp)));
  return (
    <>
      <TripMap
        breakdown={job}
        breakdownLabel={say(detailTexts.pin)}
        mechanic={fix}
        mechanicLabel={say(texts.you)}
      />
      <RowGroup>
        <Row
          icon="directions"
          tone="blue"
          title={say(texts.directions)}
          subtitle={say(texts.directionsWhy)}
          onPress={handOff}
        />
      </RowGroup>
    </>
  );
}
