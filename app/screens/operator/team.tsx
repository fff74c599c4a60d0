import type { TeamFilter } from '@shared/api/team';
import { useState, type ReactNode } from 'react';
import { boardTexts } from '@/components/console/board.texts';
import { dispatchTexts, obstacleNames } from '@/components/console/dispatch.texts';
import { MemberCard } from '@/components/console/member-card';
import { RegionChips } from '@/components/console/region-chips';
import { Shortcut } from '@/components/console/shortcut';
import { teamTexts as texts } from '@/components/console/team.texts';
import { boardHints, useRegionFilter } from '@/components/console/use-board';
import { PagedList } from '@/components/paged-list';
import { Chips } from '@/components/ui/chips';
import { IconButton } from '@/components/ui/icon-button';
import { Inline } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { navigate } from '@/lib/navigation';

const add = (): void => navigate('mechanic-form');

export default function Team(): ReactNode {
  const say = useSay();
  const { typed, setTyped, search } = useTypedSearch();
  const [only, setOnly] = useState<TeamFilter['only']>();
  const { regionId } = useRegionFilter();
  const list = usePagedResource(
    'GET /operator/mechanics',
    { query: { search, only, regionId } },
    { hints: boardHints, cached: !search },
  );

  const header = (
    <>
      <SearchField label={say(texts.search)} value={typed} onChangeText={setTyped} />
      <Chips<TeamFilter['only']>
        label={say(boardTexts.show)}
        options={[
          { value: undefined, label: say(texts.all) },
          { value: 'on_duty', label: say(dispatchTexts.onDuty) },
          { value: 'unverified', label: say(obstacleNames.unverified) },
        ]}
        value={only}
        onChange={setOnly}
      />
      <RegionChips />
    </>
  );
  const empty =
    (search ?? only ?? regionId) ? (
      <EmptyState icon="search-off" title={say(texts.noMatch)} message={say(texts.noMatchWhy)} />
    ) : (
      <EmptyState
        icon="engineering"
        title={say(texts.none)}
        message={say(texts.noneWhy)}
        action={{ label: say(texts.add), onPress: add }}
      />
    );

  return (
    <Screen
      title={say(texts.title)}
      action={
        <Inline gap="none">
          <Shortcut to="regions" />
          <IconButton icon="person-add" tone="orange" label={say(texts.add)} onPress={add} />
        </Inline>
      }
      scroll={false}
      padded={false}
    >
      <PagedList
        list={list}
        header={header}
        empty={empty}
        renderItem={(member) => (
          <MemberCard
            key={member.id}
            member={member}
            onPress={() => navigate('mechanic-form', { mechanicId: member.id })}
          />
        )}
      />
    </Screen>
  );
}
