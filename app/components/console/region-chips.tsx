import type { ReactNode } from 'react';
import { Chips } from '@/components/ui/chips';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { boardTexts as texts } from './board.texts';
import { boardHints, useRegionFilter } from './use-board';

export function RegionChips({ counting }: { counting?: 'waiting' | 'active' }): ReactNode {
  const say = useSay();
  const { regionId } = useRegionFilter();
  const regions =
    useResource('GET /operator/summary', { query: {} }, { hints: boardHints }).data?.regions ?? [];
  if (regions.length < 2 && !regionId) return null;
  // The row scrolls, and a region with work must not hide behind idle ones.
  const busy = regions.filter(({ waiting, active }) => waiting + active > 0);
  const options = [...new Set([...busy, ...regions])].map((region) => ({
    value: region.id,
    label: region.name,
    count: counting && region[counting],
  }));
  return (
    <Chips
      label={say(texts.region)}
      options={[{ value: undefined, label: say(texts.allRegions) }, ...options]}
      value={regionId}
      onChange={(chosen) => useRegionFilter.setState({ regionId: chosen })}
    />
  );
}
