import type { BoardSummary } from '@shared/api/dispatch';
import { compact } from '@shared/rules/typed-text';
import { useState, type ReactNode } from 'react';
import { NotLoaded } from '@/components/loaded';
import { Chip } from '@/components/ui/chips';
import { useSay } from '@/hooks/use-say';
import { boardTexts as texts } from './board.texts';
import { RegionSheet } from './region-sheet';
import { useChosenRegion, useSummary } from './use-board';

type Load = BoardSummary['regions'][number];

const busiestFirst = (one: Load, other: Load): number =>
  other.waiting - one.waiting || other.active - one.active;

function FilterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const say = useSay();
  const summary = useSummary();
  const [typed, setTyped] = useState('');
  // Kept as first seen, so that no row moves while one is being chosen.
  const [regions, setRegions] = useState<Load[]>();
  if (summary.data && !regions) setRegions([...summary.data.regions].sort(busiestFirst));
  const wanted = compact(typed);
  const options = [
    { id: undefined, name: say(texts.allRegions) },
    ...(regions ?? []).map(({ id, name, waiting, active }) => ({
      id,
      name,
      note: waiting + active > 0 ? say(texts.regionLoad, { waiting, active }) : undefined,
    })),
  ];
  return (
    <RegionSheet
      options={options.filter(({ name }) => compact(name).includes(wanted))}
      pending={!regions && <NotLoaded resource={summary} />}
      chosenId={useChosenRegion()?.id}
      typed={typed}
      onType={setTyped}
      onChoose={({ id, name }) => useChosenRegion.setState(id ? { id, name } : null, true)}
      onClose={onClose}
    />
  );
}

/** Narrows every screen of the console to one region. Put it in an Inline. */
export function RegionFilter(): ReactNode {
  const say = useSay();
  const [isOpen, setOpen] = useState(false);
  const name = useChosenRegion()?.name ?? say(texts.allRegions);
  return (
    <>
      <Chip
        icon="place"
        trailingIcon="arrow-drop-down"
        label={name}
        accessibilityLabel={`${say(texts.region)}: ${name}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FilterSheet onClose={() => setOpen(false)} />}
    </>
  );
}
