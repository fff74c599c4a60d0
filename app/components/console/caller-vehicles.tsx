import type { Caller } from '@shared/api/dispatch';
import { useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { SaveVehicle, VehicleInputs } from '@/components/vehicle-fields';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import type { VehicleForm } from '@/hooks/use-vehicle-form';
import { api } from '@/lib/api';
import { vehicleIcons, vehicleName } from '@/lib/vehicle';
import { phoneInTexts as texts } from './phone-in.texts';

type Values = VehicleForm['form'] extends UseFormReturn<infer Fields> ? Fields : never;

interface CallerVehiclesProps {
  caller: Caller;
  value: string;
  onChange: (vehicleId: string) => void;
}

/** The caller's vehicles to choose from. One that they have not saved can be added for them. */
export function CallerVehicles({ caller, value, onChange }: CallerVehiclesProps): ReactNode {
  const say = useSay();
  const [vehicles, setVehicles] = useState(caller.vehicles);
  const [adding, setAdding] = useState(vehicles.length === 0);
  const form = useForm<Values>({ defaultValues: { type: 'bike', make: '', model: '', year: '', regNo: '' } });
  const { run, pending, error } = useAction(async (body: Values) => {
    const added = await api('POST /operator/callers/:id/vehicles', { params: { id: caller.id }, body });
    setVehicles([added, ...vehicles.filter(({ id }) => id !== added.id)]);
    onChange(added.id);
    setAdding(false);
    form.reset();
  });
  const fields = { form, pending, error, submit: () => void form.handleSubmit((values) => run(values))() };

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
        <Card>
          <VehicleInputs {...fields} />
          <SaveVehicle {...fields} />
        </Card>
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
