import { vehicleTypes, type VehicleType } from '@shared/rules/vehicle';
import { vehicleTypeNames } from '@shared/texts/request';
import { useState, type ReactNode } from 'react';
import { NotLoaded } from '@/components/loaded';
import { Chip } from '@/components/ui/chips';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Inline, Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { useResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useTypedSearch } from '@/hooks/use-typed-search';
import { vehicleIcons } from '@/lib/vehicle';
import { boardTexts } from '@/components/console/board.texts';
import { REGIONS_OFFERED, RegionSheet } from '@/components/console/region-sheet';
import { teamTexts as texts } from './team.texts';

export interface NamedRegion {
  id: string;
  name: string;
}

interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  invalid: boolean;
}

export function RepairsField({ value, onChange, invalid }: FieldProps<VehicleType[]>): ReactNode {
  const say = useSay();
  return (
    <Section title={say(texts.repairs)}>
      <Inline wrap role="group" aria-label={say(texts.repairs)}>
        {vehicleTypes.map((type) => (
          <Chip
            key={type}
            multiple
            icon={vehicleIcons[type]}
            label={say(vehicleTypeNames[type])}
            selected={value.includes(type)}
            onPress={() =>
              onChange(vehicleTypes.filter((other) => value.includes(other) !== (other === type)))
            }
          />
        ))}
      </Inline>
      {invalid && <FailureBanner failure={{ message: say(texts.chooseType) }} />}
    </Section>
  );
}

function AnyRegionSheet({
  value,
  onChange,
  onClose,
}: FieldProps<NamedRegion | null> & { onClose: () => void }): ReactNode {
  const say = useSay();
  const { typed, setTyped, search } = useTypedSearch();
  const query = { search, limit: REGIONS_OFFERED + 1 };
  const regions = useResource('GET /regions', { query }, { cached: false });
  const options = (regions.data?.items ?? [])
    .map(({ id, name, active }) => ({ id, name, note: active ? undefined : say(texts.switchedOff) }))
    .sort(
      (one, other) =>
        Number(Boolean(one.note)) - Number(Boolean(other.note)) || one.name.localeCompare(other.name),
    );
  return (
    <RegionSheet
      options={options}
      pending={!regions.data && <NotLoaded resource={regions} />}
      chosenId={value?.id}
      typed={typed}
      onType={setTyped}
      onChoose={({ id, name }) => onChange({ id, name })}
      onClose={onClose}
    />
  );
}

export function RegionField(field: FieldProps<NamedRegion | null>): ReactNode {
  const say = useSay();
  const [isOpen, setOpen] = useState(false);
  return (
    <Section title={say(boardTexts.region)}>
      <RowGroup>
        <Row
          icon="place"
          title={field.value?.name ?? say(texts.chooseRegion)}
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {field.invalid && <FailureBanner failure={{ message: say(texts.needsRegion) }} />}
      {isOpen && <AnyRegionSheet {...field} onClose={() => setOpen(false)} />}
    </Section>
  );
}
