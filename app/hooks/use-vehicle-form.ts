import type { Vehicle } from '@shared/api/vehicles';
import type { VehicleType } from '@shared/rules/vehicle';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { api, type ApiError } from '@/lib/api';
import { useAction } from './use-action';

interface Values {
  type: VehicleType;
  make: string;
  model: string;
  year: string;
  regNo: string;
}

export interface VehicleForm {
  form: UseFormReturn<Values>;
  submit: () => void;
  pending: boolean;
  error: ApiError | undefined;
}

/** Edits `vehicle`, or adds one. */
export function useVehicleForm(onSaved: (saved: Vehicle) => void, vehicle?: Vehicle): VehicleForm {
  const { type = 'bike', make = '', model = '', year = '', regNo = '' } = vehicle ?? {};
  const form = useForm<Values>({ defaultValues: { type, make, model, year: String(year), regNo } });
  const { run, pending, error } = useAction(async (body: Values) => {
    const saving = vehicle
      ? api('PATCH /vehicles/:id', { params: { id: vehicle.id }, body })
      : api('POST /vehicles', { body });
    onSaved(await saving);
  });
  return { form, pending, error, submit: () => void form.handleSubmit((values) => run(values))() };
}
