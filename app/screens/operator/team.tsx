import type { TeamFilter } from '@shared/api/team';
import { useState, type ReactNode } from 'react';
import { boardTexts } from '@/components/console/board.texts';
import { dispatchTexts, obstacleNames } from '@/components/console/dispatch.texts';
import { MemberCard } from '@/components/team/member-card';
import { RegionFilter } from '@/components/console/region-filter';
import { Shortcut } from '@/components/console/shortcut';
import { teamTexts as texts } from '@/components/team/team.texts';
import { boardHints, useRegionQuery } from '@/components/console/use-board';
import { WorkList } from '@/components/console/work-list';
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
  const { regionId } = useRegionQuery();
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
      <Inline>
        <RegionFilter />
      </Inline>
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
      <WorkList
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
