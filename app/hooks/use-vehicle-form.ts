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

/** A vehicle's form, filled from `vehicle` if there is one. */
export function useVehicleFields(save: (body: Values) => Promise<unknown>, vehicle?: Vehicle): VehicleForm {
  const { type = 'bike', make = '', model = '', year = '', regNo = '' } = vehicle ?? {};
  const form = useForm<Values>({ defaultValues: { type, make, model, year: String(year), regNo } });
  const { run, pending, error } = useAction(save);
  return { form, pending, error, submit: () => void form.handleSubmit((values) => run(values))() };
}

/** Edits the customer's own `vehicle`, or adds one. */
export const useVehicleForm = (onSaved: (saved: Vehicle) => void, vehicle?: Vehicle): VehicleForm =>
  useVehicleFields(async (body) => {
    const saving = vehicle
      ? api('PATCH /vehicles/:id', { params: { id: vehicle.id }, body })
      : api('POST /vehicles', { body });
    onSaved(await saving);
  }, vehicle);
