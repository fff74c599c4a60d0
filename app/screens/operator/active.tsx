import { useState, type ReactNode } from 'react';
import { BoardCard } from '@/components/console/board-card';
import { BoardPanes } from '@/components/console/board-panes';
import { boardTexts as texts } from '@/components/console/board.texts';
import { LiveMap } from '@/components/console/live-map';
import { RegionFilter } from '@/components/console/region-filter';
import { Shortcut } from '@/components/console/shortcut';
import { boardHints, useRegionQuery, useSummary } from '@/components/console/use-board';
import { describeLoad } from '@/components/console/wording';
import { WorkList } from '@/components/console/work-list';
import { Inline, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { EmptyState } from '@/components/ui/states';
import { space } from '@/constants/tokens';
import { usePolling } from '@/hooks/use-polling';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';

const VIEWS = ['list', 'map'] as const;

export default function Active(): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const isWide = useWideScreen();
  const summary = useSummary().data;
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const list = usePagedResource('GET /operator/active', { query: useRegionQuery() }, { hints: boardHints });
  usePolling(list);

  const header = (
    <>
      {!isWide && (
        <Segments
          label={say(texts.show)}
          options={VIEWS.map((value) => ({ value, label: say(texts[value]) }))}
          value={view}
          onChange={setView}
        />
      )}
      <Inline>
        <RegionFilter />
      </Inline>
    </>
  );
  const empty = (
    <EmptyState
      icon="engineering"
      title={say(texts.noJobs)}
      message={say(texts.noJobsWhy)}
      action={{ label: say(texts.openQueue), onPress: () => navigate('queue') }}
    />
  );

  return (
    <Screen
      title={say(texts.activeTitle)}
      subtitle={
        summary &&
        `${describeLoad(language, summary.active)} · ${say(texts.onDutyCount, { count: summary.onDuty })}`
      }
      action={<Shortcut to="figures" />}
      scroll={false}
      padded={false}
      wide={isWide}
    >
      {view === 'map' && !isWide ? (
        <Stack grow style={{ paddingHorizontal: space.lg, paddingVertical: space.md }}>
          {header}
          <LiveMap />
        </Stack>
      ) : (
        <BoardPanes>
          <WorkList
            list={list}
            header={header}
            empty={empty}
            renderItem={(job) => <BoardCard request={job} />}
          />
        </BoardPanes>
      )}
    </Screen>
  );
}
