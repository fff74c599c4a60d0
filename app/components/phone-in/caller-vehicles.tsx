import type { Caller } from '@shared/api/dispatch';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { SaveVehicle, VehicleInputs } from '@/components/vehicle-fields';
import { useSay } from '@/hooks/use-say';
import { useVehicleFields } from '@/hooks/use-vehicle-form';
import { api } from '@/lib/api';
import { vehicleIcons, vehicleName } from '@/lib/vehicle';
import { phoneInTexts as texts } from './phone-in.texts';

type Vehicle = Caller['vehicles'][number];

interface CallerVehiclesProps {
  caller: Caller;
  value: string;
  onChange: (vehicleId: string) => void;
}

function NewVehicle({
  caller: { id },
  onSaved,
}: {
  caller: Caller;
  onSaved: (vehicle: Vehicle) => void;
}): ReactNode {
  const fields = useVehicleFields((body) =>
    api('POST /operator/callers/:id/vehicles', { params: { id }, body }).then(onSaved),
  );
  return (
    <Card>
      <VehicleInputs {...fields} />
      <SaveVehicle {...fields} />
    </Card>
  );
}

/** The caller's vehicles to choose from. One that they have not saved can be added for them. */
export function CallerVehicles({ caller, value, onChange }: CallerVehiclesProps): ReactNode {
  const say = useSay();
  const [vehicles, setVehicles] = useState(caller.vehicles);
  const [adding, setAdding] = useState(vehicles.length === 0);
  function choose(added: Vehicle): void {
    setVehicles([added, ...vehicles.filter(({ id }) => id !== added.id)]);
    onChange(added.id);
    setAdding(false);
  }

  return (
    <>
      {vehicles.length > 0 && (
        <Stack gap="sm" role="radiogroup" aria-label={say(texts.vehicle)}>
          {vehicles.map((vehicle) => (
            <OptionRow
              key={vehicle.id}
              icon={vehicleIcons[vehicle.type]}
              title={vehicleName(vehicle)}
              subtitle={vehicle.regNo}
              selected={vehicle.id === value}
              onPress={() => onChange(vehicle.id)}
            />
          ))}
        </Stack>
      )}
      {adding ? (
        <NewVehicle caller={caller} onSaved={choose} />
      ) : (
        <Button
          compact
          variant="plain"
          icon="add"
          label={say(texts.addVehicle)}
          onPress={() => setAdding(true)}
        />
      )}
    </>
  );
}
