import type { Vehicle } from '@shared/api/vehicles';
import { useState, type ReactNode } from 'react';
import { Loaded } from '@/components/loaded';
import { FailureBanner } from '@/components/ui/failure-banner';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { SaveVehicle, VehicleInputs } from '@/components/vehicle-fields';
import { vehicleTexts as texts } from '@/components/vehicle.texts';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { useVehicleForm } from '@/hooks/use-vehicle-form';
import { useVehicles } from '@/hooks/use-vehicles';
import { api } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { confirm } from '@/lib/confirm';
import { goBack, type ScreenProps } from '@/lib/navigation';
import { toast } from '@/lib/toast';

function Form({ vehicle }: { vehicle?: Vehicle }): ReactNode {
  const say = useSay();
  const form = useVehicleForm(() => {
    toast(say(commonTexts.saved));
    leave();
  }, vehicle);
  const allowLeaving = useLeaveGuard(form.form.formState.isDirty);
  function leave(): void {
    allowLeaving();
    goBack();
  }

  const removal = useAction(async ({ id, regNo }: Vehicle) => {
    const agreed = await confirm({
      title: say(texts.deleteQuestion, { plate: regNo }),
      message: say(texts.deleteNote),
      confirmLabel: say(commonTexts.delete),
      destructive: true,
    });
    if (!agreed) return;
    await api('DELETE /vehicles/:id', { params: { id } });
    leave();
  });

  return (
    <Screen
      title={say(vehicle ? texts.edit : texts.add)}
      action={
        vehicle && (
          <IconButton icon="delete-outline" label={say(texts.delete)} onPress={() => removal.run(vehicle)} />
        )
      }
      footer={
        <>
          <FailureBanner failure={removal.error} />
          <SaveVehicle {...form} />
        </>
      }
    >
      <VehicleInputs {...form} />
    </Screen>
  );
}

export default function VehicleForm({ route }: ScreenProps<'vehicle-form'>): ReactNode {
  const say = useSay();
  const vehicleId = route.params?.vehicleId;
  const vehicles = useVehicles();
  // Kept once found, so that a refresh of the list never takes the form from under the user.
  const [vehicle, setVehicle] = useState<Vehicle>();
  const found = vehicles.items.find(({ id }) => id === vehicleId);
  if (found && !vehicle) setVehicle(found);

  if (vehicle || !vehicleId) return <Form vehicle={vehicle} />;
  return (
    <Screen title={say(texts.edit)}>
      <Loaded resource={vehicles}>{() => <EmptyState icon="search-off" title={say(texts.gone)} />}</Loaded>
    </Screen>
  );
}
