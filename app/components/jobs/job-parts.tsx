import type { ServiceRequest } from '@shared/api/requests';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { detailTexts } from '@/components/history/request-detail.texts';
import { Reference } from '@/components/tracking/reference';
import { TripMap } from '@/components/tracking/trip-map';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Inline, Stack } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { dial } from '@/lib/dial';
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

export function CustomerCard({ job: { customer, ref } }: { job: ServiceRequest }): ReactNode {
  const say = useSay();
  if (!customer) return null;
  const { name, phone } = customer;
  return (
    <Card>
      <Inline gap="md">
        <Avatar name={name} size={48} />
        <Stack gap="none" grow>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="caption" color="muted">
            {say(texts.showsNumber)}
          </Text>
        </Stack>
        <IconButton icon="call" tone="green" label={say(texts.call, { name })} onPress={() => dial(phone)} />
      </Inline>
      <Reference code={ref} why={say(texts.referenceWhy)} />
    </Card>
  );
}
