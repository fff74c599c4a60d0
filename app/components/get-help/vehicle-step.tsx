import { useState, type ReactNode } from 'react';
import { NotLoaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { SaveVehicle, VehicleInputs } from '@/components/vehicle-fields';
import { useSay } from '@/hooks/use-say';
import { vehicleIcons, vehicleName } from '@/lib/vehicle';
import { helpTexts as texts } from './texts';
import type { Wizard } from './use-wizard';

export function VehicleStep({ vehicles, vehicle, newVehicle, change }: Wizard): ReactNode {
  const say = useSay();
  const [adding, setAdding] = useState(false);
  const choose = ({ id }: { id: string }): void => change({ vehicleId: id, step: 'problem' });
  if (!vehicles.data) return <NotLoaded resource={vehicles} />;
  if (vehicles.items.length === 0) return <VehicleInputs {...newVehicle} />;
  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={say(texts.askVehicle)}>
        {vehicles.items.map((option) => (
          <OptionRow
            key={option.id}
            icon={vehicleIcons[option.type]}
            title={vehicleName(option)}
            subtitle={option.regNo}
            selected={option === vehicle}
            onPress={() => choose(option)}
          />
        ))}
      </Stack>
      <Button variant="plain" compact icon="add" label={say(texts.another)} onPress={() => setAdding(true)} />
      <Sheet
        visible={adding}
        title={say(texts.another)}
        onClose={() => setAdding(false)}
        footer={<SaveVehicle {...newVehicle} />}
      >
        <VehicleInputs {...newVehicle} />
      </Sheet>
    </>
  );
}
