import { useMemo, useState, type ReactNode } from 'react';
import type { DemandSpot } from '@shared/api/coverage';
import { formatCoordinates } from '@shared/rules/coordinates';
import { LastUpdated } from '@/components/last-updated';
import type { MapMarker } from '@/components/map/map-types';
import { ListEnd } from '@/components/regions/list-end';
import { MapBeside } from '@/components/regions/map-beside';
import { areaOf, cityAround, frameOf } from '@/components/regions/on-map';
import { demandTexts, importTexts, texts } from '@/components/regions/texts';
import { Button } from '@/components/ui/button';
import { Row, RowGroup } from '@/components/ui/row';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { usePagedResource, useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';

export default function Demand(): ReactNode {
  const say = useSay();
  const list = usePagedResource('GET /operator/demand', {}, { hints: ['regions'] });
  const regions = useResource('GET /regions').data?.items;
  const areas = useMemo(() => regions?.map(areaOf), [regions]);
  const [chosen, setChosen] = useState<DemandSpot>();
  const nameOf = (spot: DemandSpot): string => spot.name ?? formatCoordinates(spot);
  const waiting = ({ people }: DemandSpot): string => say(importTexts.waiting, { count: people });
  const markers = list.items.map((spot): MapMarker => ({
    id: formatCoordinates(spot),
    kind: 'demand',
    point: spot,
    badge: String(spot.people),
    weight: spot.people,
    label: `${nameOf(spot)} · ${waiting(spot)}`,
    selected: spot === chosen,
    onPress: () => setChosen(spot),
  }));
  const spots = chosen ? [chosen] : list.items;

  return (
    <MapBeside
      title={say(texts.demand)}
      mapShare={0.4}
      map={{
        accessibilityLabel: say(demandTexts.map),
        frame: spots.length > 0 ? spots.flatMap(cityAround) : frameOf([]),
        frameKey: chosen ? formatCoordinates(chosen) : spots.length,
        areas,
        markers,
      }}
      footer={
        <Button icon="upload-file" label={say(texts.importFile)} onPress={() => navigate('region-import')} />
      }
    >
      <LastUpdated resource={list} />
      {list.items.length > 0 && (
        <>
          <Text color="muted">{say(demandTexts.about)}</Text>
          <RowGroup>
            {list.items.map((spot) => (
              <Row
                key={formatCoordinates(spot)}
                icon="groups"
                title={nameOf(spot)}
                subtitle={waiting(spot)}
                onPress={() => setChosen(spot)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <ListEnd
        list={list}
        empty={<EmptyState icon="groups" title={say(demandTexts.none)} message={say(demandTexts.noneHint)} />}
      />
    </MapBeside>
  );
}
