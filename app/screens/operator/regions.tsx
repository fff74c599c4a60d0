import { useMemo, type ReactNode } from 'react';
import { ListEnd } from '@/components/regions/list-end';
import { MapBeside } from '@/components/regions/map-beside';
import { areaOf, frameOf } from '@/components/regions/on-map';
import { RegionCard } from '@/components/regions/region-card';
import { texts } from '@/components/regions/texts';
import { Chip } from '@/components/ui/chips';
import { Inline } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { navigate } from '@/lib/navigation';

export default function Regions(): ReactNode {
  const say = useSay();
  const list = usePagedResource('GET /operator/regions', {}, { hints: ['regions', 'team', 'requests'] });
  const areas = useMemo(() => list.items.map(areaOf), [list.items]);
  const covered = areas.filter(({ kind }) => kind === 'covered');
  const framed = covered.length > 0 ? covered : areas;
  return (
    <MapBeside
      title={say(texts.regions)}
      map={{ accessibilityLabel: say(texts.map), areas, frame: frameOf(framed), frameKey: framed.length }}
    >
      <Inline wrap>
        <Chip icon="upload-file" label={say(texts.importFile)} onPress={() => navigate('region-import')} />
        <Chip icon="polyline" label={say(texts.draw)} onPress={() => navigate('region-editor')} />
        <Chip icon="trending-up" label={say(texts.demand)} onPress={() => navigate('demand')} />
      </Inline>
      {list.items.map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
      <ListEnd
        list={list}
        empty={<EmptyState icon="map" title={say(texts.none)} message={say(texts.noneHint)} />}
      />
    </MapBeside>
  );
}
