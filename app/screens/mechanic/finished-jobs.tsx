import type { ReactNode } from 'react';
import { HistoryRow } from '@/components/history/history-row';
import { historyTexts as texts } from '@/components/history/history.texts';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { destinations } from '@/lib/destinations';

export default function FinishedJobs(): ReactNode {
  const say = useSay();
  const list = usePagedResource('GET /requests', { query: { status: 'ended' } });
  return (
    <Screen title={say(destinations['finished-jobs'].title)} scroll={false} padded={false}>
      <PagedList
        list={list}
        empty={<EmptyState icon="task-alt" title={say(texts.noJobs)} message={say(texts.noJobsWhy)} />}
        renderItem={(request) => <HistoryRow request={request} />}
      />
    </Screen>
  );
}
