import type { ReactNode } from 'react';
import { HistoryRow } from '@/components/history/history-row';
import { historyTexts as texts } from '@/components/history/history.texts';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { destinations } from '@/lib/destinations';

export default function Search(): ReactNode {
  const say = useSay();
  const { typed, setTyped, search } = useTypedSearch();
  const list = usePagedResource('GET /requests', { query: { search } }, { cached: false });
  const field = (
    <SearchField
      label={say(destinations.search.title)}
      placeholder={say(texts.staffSearchHint)}
      value={typed}
      onChangeText={setTyped}
    />
  );
  const empty = search ? (
    <EmptyState icon="search-off" title={say(texts.noMatch)} message={say(texts.staffNoMatchWhy)} />
  ) : (
    <EmptyState icon="history" title={say(texts.empty)} />
  );
  return (
    <Screen title={say(destinations.search.title)} scroll={false} padded={false}>
      <PagedList
        list={list}
        header={field}
        empty={empty}
        renderItem={(request) => <HistoryRow request={request} />}
      />
    </Screen>
  );
}
