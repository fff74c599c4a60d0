import type { HistoryCounts } from '@shared/api/history';
import { statusNames } from '@shared/texts/request';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/paged-list';
import { Chips, type Choice } from '@/components/ui/chips';
import { Stack } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/search-field';
import { EmptyState } from '@/components/ui/states';
import { usePagedResource, useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { useVehicles } from '@/hooks/use-vehicles';
import { commonTexts } from '@/lib/common.texts';
import { destinations } from '@/lib/destinations';
import { navigate } from '@/lib/navigation';
import { HistoryRow } from './history-row';
import { historyTexts as texts } from './history.texts';

type StatusFilter = keyof HistoryCounts | undefined;

const FILTERS = ['open', 'completed', 'cancelled', 'expired'] as const;

export function ServiceHistory(): ReactNode {
  const say = useSay();
  const [status, setStatus] = useState<StatusFilter>();
  const [chosenVehicleId, setVehicleId] = useState<string>();
  const { typed, setTyped, search } = useTypedSearch();

  const vehicles = useVehicles().items;
  // The chips of a deleted or only vehicle are not shown, so they must not go on filtering.
  const vehicleId = vehicles.length > 1 ? vehicles.find(({ id }) => id === chosenVehicleId)?.id : undefined;
  const options = { cached: !search };
  const list = usePagedResource('GET /requests', { query: { status, vehicleId, search } }, options);
  const counts = useResource('GET /request-counts', { query: { vehicleId, search } }, options).data;
  const isFiltered = Boolean(status || vehicleId || typed || search);
  const hasNoHistory = !isFiltered && list.data?.items.length === 0;

  const statusChoices: Choice<StatusFilter>[] = [
    {
      value: undefined,
      label: say(texts.all),
      count: counts && FILTERS.reduce((sum, name) => sum + counts[name], 0),
    },
    ...FILTERS.map((value) => ({
      value,
      label: say(value === 'open' ? texts.open : statusNames[value]),
      count: counts?.[value],
    })),
  ];
  const vehicleChoices: Choice<string | undefined>[] = [
    { value: undefined, label: say(texts.allVehicles) },
    ...vehicles.map(({ id, regNo }) => ({ value: id, label: regNo })),
  ];

  function clearFilters(): void {
    setStatus(undefined);
    setVehicleId(undefined);
    setTyped('');
  }

  const filters = (
    <Stack gap="sm">
      <SearchField
        label={say(destinations.search.title)}
        placeholder={say(texts.searchHint)}
        value={typed}
        onChangeText={setTyped}
      />
      <Chips label={say(texts.status)} options={statusChoices} value={status} onChange={setStatus} />
      {vehicles.length > 1 && (
        <Chips
          label={say(texts.vehicle)}
          options={vehicleChoices}
          value={vehicleId}
          onChange={setVehicleId}
        />
      )}
    </Stack>
  );

  const empty = hasNoHistory ? (
    <EmptyState
      icon="history"
      title={say(texts.empty)}
      message={say(texts.emptyWhy)}
      action={{ label: say(commonTexts.getHelp), onPress: () => navigate('get-help') }}
    />
  ) : (
    <EmptyState
      icon="search-off"
      title={say(texts.noMatch)}
      message={say(texts.noMatchWhy)}
      action={{ label: say(texts.clearFilters), onPress: clearFilters }}
    />
  );

  return (
    <PagedList
      list={list}
      header={!hasNoHistory && filters}
      empty={empty}
      renderItem={(request) => <HistoryRow request={request} />}
    />
  );
}
