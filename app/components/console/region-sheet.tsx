import type { ReactNode } from 'react';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { texts as regionTexts } from '@/components/regions/texts';
import { useSay } from '@/hooks/use-say';
import { boardTexts as texts } from './board.texts';

export const REGIONS_OFFERED = 12;

interface RegionOption {
  id: string | undefined;
  name: string;
  note?: string;
}

interface RegionSheetProps<Option> {
  /** Those that match what is typed, the likeliest first. */
  options: readonly Option[];
  /** Stands in for the options until they have loaded. */
  pending?: ReactNode;
  chosenId: string | undefined;
  typed: string;
  onType: (text: string) => void;
  onChoose: (option: Option) => void;
  onClose: () => void;
}

/** Chooses one region from any number: it lists a few, and the rest are found by name. */
export function RegionSheet<Option extends RegionOption>(props: RegionSheetProps<Option>): ReactNode {
  const { options, pending, chosenId, typed, onType, onChoose, onClose } = props;
  const say = useSay();
  const hasMore = options.length > REGIONS_OFFERED;
  const note = hasMore ? texts.moreRegions : options.length === 0 && regionTexts.noMatch;
  return (
    <Sheet visible title={say(texts.region)} onClose={onClose}>
      <SearchField label={say(regionTexts.search)} value={typed} onChangeText={onType} />
      <Stack gap="sm" role="radiogroup" aria-label={say(texts.region)}>
        {options.slice(0, REGIONS_OFFERED).map((option) => (
          <OptionRow
            key={option.id ?? ''}
            title={option.name}
            subtitle={option.note}
            selected={option.id === chosenId}
            onPress={() => {
              onChoose(option);
              onClose();
            }}
          />
        ))}
      </Stack>
      {pending || (note && <Text color="muted">{say(note)}</Text>)}
    </Sheet>
  );
}
