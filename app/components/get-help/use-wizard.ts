import type { Vehicle } from '@shared/api/vehicles';
import { checkDescription } from '@shared/rules/request';
import { useEffect, useState } from 'react';
import { usePinDraft, type PinDraft } from '@/components/pin-picker';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import type { PagedResource } from '@/hooks/use-resource';
import { useVehicleForm, type VehicleForm } from '@/hooks/use-vehicle-form';
import { useVehicles } from '@/hooks/use-vehicles';
import { rest } from '@/lib/resting';
import { saveDraft, type Draft, type Step } from './draft';
import { useSubmission, type Submission } from './use-submission';

export interface Wizard {
  draft: Draft;
  step: Step;
  vehicles: PagedResource<Vehicle>;
  vehicle: Vehicle | undefined;
  /** Outlives its sheet and its step, so that closing either loses nothing. */
  newVehicle: VehicleForm;
  pin: PinDraft;
  /** Continue was tapped with an answer missing, so the step shows what it lacks. */
  incomplete: boolean;
  change: (change: Partial<Draft>) => void;
  proceed: () => void;
  submit: Submission;
}

export function useWizard(start: Draft): Wizard {
  const vehicles = useVehicles();
  const pin = usePinDraft(start.pin ?? 'device');
  const [draft, setDraft] = useState(start);
  const [incomplete, setIncomplete] = useState(false);

  // The list may lag behind a vehicle that was just added, so only a restored choice is doubted.
  const chosen = vehicles.items.find(({ id }) => id === draft.vehicleId);
  const isGone = vehicles.data && !chosen && draft.vehicleId === start.vehicleId;
  const step = isGone ? 'vehicle' : draft.step;
  const vehicle =
    chosen ?? (vehicles.items.length === 1 && step === 'vehicle' ? vehicles.items[0] : undefined);

  const submit = useSubmission(draft, pin, (key) => setDraft((held) => ({ ...held, key })));
  const { attempted, done } = submit;
  const { point, address, addressTyped, isTownCentre } = pin;
  const keepsPin = pin.touched || attempted;
  useEffect(() => {
    if (done || (draft === start && !keepsPin)) return;
    const kept = keepsPin && point ? { ...point, address, addressTyped, isTownCentre } : draft.pin;
    void saveDraft({ ...draft, pin: kept });
  }, [draft, start, keepsPin, point, address, addressTyped, isTownCentre, done]);

  function change(next: Partial<Draft>): void {
    setDraft((held) => ({ ...held, ...next }));
    if (!next.step) return;
    if (next.step === 'place') rest();
    setIncomplete(false);
    submit.reset();
  }

  const [addedId, setAddedId] = useState<string>();
  const newVehicle = useVehicleForm(({ id }) => {
    setAddedId(id);
    change({ vehicleId: id, step: 'problem' });
  });
  const { reset, formState } = newVehicle.form;
  useEffect(() => reset(), [addedId, reset]);
  useLeaveGuard(step === 'vehicle' && formState.isDirty);

  function proceed(): void {
    if (step === 'vehicle' && vehicle) change({ vehicleId: vehicle.id, step: 'problem' });
    else if (step === 'problem' && draft.category && checkDescription(draft.description).ok)
      change({ step: 'place' });
    else setIncomplete(true);
  }

  return { draft, step, vehicles, vehicle, newVehicle, pin, incomplete, change, proceed, submit };
}
