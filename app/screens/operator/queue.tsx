import { MINUTE_MS } from '@shared/rules/india-time';
import { formatOpening, formatTime } from '@shared/texts/time';
import { useState, type ReactNode } from 'react';
import { BoardCard } from '@/components/console/board-card';
import { BoardPanes } from '@/components/console/board-panes';
import { boardTexts as texts } from '@/components/console/board.texts';
import { RegionFilter } from '@/components/console/region-filter';
import { Shortcut } from '@/components/console/shortcut';
import { boardHints, useRegionQuery, useSummary } from '@/components/console/use-board';
import { formatMinutes } from '@/components/console/wording';
import { WorkList } from '@/components/console/work-list';
import { Banner } from '@/components/ui/banner';
import { Chip, Chips } from '@/components/ui/chips';
import { Inline } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { usePolling } from '@/hooks/use-polling';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { useLanguage } from '@/lib/language';
import { navigate } from '@/lib/navigation';

const views = {
  waiting: {
    route: 'GET /operator/queue',
    icon: 'task-alt',
    none: texts.nobodyWaiting,
    why: texts.nobodyWaitingWhy,
  },
  alerts: {
    route: 'GET /operator/alerts',
    icon: 'notifications-none',
    none: texts.noAlerts,
    why: texts.noAlertsWhy,
  },
  expired: {
    route: 'GET /operator/expired',
    icon: 'timer-off',
    none: texts.noneExpired,
    why: texts.noneExpiredWhy,
  },
} as const;
type View = keyof typeof views;

export default function Queue(): ReactNode {
  const say = useSay();
  const language = useLanguage();
  const isWide = useWideScreen();
  const hours = useService().data;
  const summary = useSummary().data;
  const [view, setView] = useState<View>('waiting');
  const { route, icon, none, why } = views[view];
  const list = usePagedResource(route, { query: useRegionQuery() }, { hints: boardHints });
  usePolling(list);

  const countdown =
    hours &&
    (hours.open
      ? say(texts.closesIn, {
          duration: formatMinutes(language, Math.ceil((hours.closesAt - hours.now) / MINUTE_MS)),
        })
      : formatOpening(language, hours.opensAt, hours.now));
  const waiting = summary?.waiting ?? 0;
  const header = (
    <>
      {hours?.closingSoon && waiting > 0 && (
        <Banner
          tone="amber"
          icon="timer"
          message={say(texts.willExpire, { time: formatTime(language, hours.closesAt) })}
        />
      )}
      <Chips
        wrap={isWide}
        label={say(texts.show)}
        options={(Object.keys(views) as View[]).map((value) => ({
          value,
          label: say(texts[value]),
          count: summary?.[value],
        }))}
        value={view}
        onChange={setView}
      />
      <Inline wrap>
        <RegionFilter />
        {waiting > 1 && (
          <Chip icon="alt-route" label={say(texts.planQueue)} onPress={() => navigate('plan-queue')} />
        )}
      </Inline>
    </>
  );

  return (
    <Screen
      title={say(texts.queueTitle)}
      subtitle={[countdown, hours?.open && summary && say(texts.onDutyCount, { count: summary.onDuty })]
        .filter(Boolean)
        .join(' · ')}
      action={
        <Inline gap="none">
          <Shortcut to="search" />
          <Shortcut to="phone-in" />
        </Inline>
      }
      scroll={false}
      padded={false}
      wide={isWide}
    >
      <BoardPanes>
        <WorkList
          list={list}
          header={header}
          renderItem={(request) => <BoardCard request={request} />}
          empty={<EmptyState icon={icon} title={say(none)} message={say(why)} />}
        />
      </BoardPanes>
    </Screen>
  );
}
