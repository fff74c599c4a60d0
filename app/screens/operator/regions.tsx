import { useMemo, type ReactNode } from 'react';
import { Shortcut } from '@/components/console/shortcut';
import { boardHints } from '@/components/console/use-board';
import { LastUpdated } from '@/components/last-updated';
import { ListEnd } from '@/components/regions/list-end';
import { MapBeside } from '@/components/regions/map-beside';
import { areaOf, frameOf } from '@/components/regions/on-map';
import { RegionCard } from '@/components/regions/region-card';
import { texts } from '@/components/regions/texts';
import { Chip } from '@/components/ui/chips';
import { Inline } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { navigate } from '@/lib/navigation';

export default function Regions(): ReactNode {
  const say = useSay();
  const { typed, setTyped, search } = useTypedSearch();
  const list = usePagedResource(
    'GET /operator/regions',
    { query: { search } },
    { hints: boardHints, cached: !search },
  );
  const areas = useMemo(() => list.items.map(areaOf), [list.items]);
  const covered = areas.filter(({ kind }) => kind === 'covered');
  const framed = covered.length > 0 ? covered : areas;
  return (
    <MapBeside
      title={say(texts.regions)}
      action={<Shortcut to="demand" />}
      map={{
        accessibilityLabel: say(texts.map),
        areas,
        frame: frameOf(framed),
        frameKey: `${search} ${framed.length}`,
      }}
    >
      <Inline wrap>
        <Chip icon="upload-file" label={say(texts.importFile)} onPress={() => navigate('region-import')} />
        <Chip icon="polyline" label={say(texts.draw)} onPress={() => navigate('region-editor')} />
      </Inline>
      <SearchField label={say(texts.search)} value={typed} onChangeText={setTyped} />
      <LastUpdated resource={list} />
      {list.items.map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
      <ListEnd
        list={list}
        empty={
          search ? (
            <EmptyState icon="search-off" title={say(texts.noMatch)} />
          ) : (
            <EmptyState icon="map" title={say(texts.none)} message={say(texts.noneHint)} />
          )
        }
      />
    </MapBeside>
  );
}
