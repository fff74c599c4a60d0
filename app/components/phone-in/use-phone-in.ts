import type { Caller } from '@shared/api/dispatch';
import type { NewRequest, ServiceRequest } from '@shared/api/requests';
import { checkDescription, type Category } from '@shared/rules/request';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { usePinDraft, type PinDraft } from '@/components/pin-picker';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api, newIdempotencyKey } from '@/lib/api';
import { toApiError, type ApiError } from '@/lib/api-error';
import { replace } from '@/lib/navigation';
import { phoneInTexts as texts } from './phone-in.texts';

interface Values {
  vehicleId: string;
  category: Category;
  description: string;
  landmark: string;
  reason: string;
}

interface PhoneIn {
  caller: Caller;
  changeCaller: (caller: Caller) => void;
  form: UseFormReturn<Values>;
  pin: PinDraft;
  /** The caller's open request, which says something other than the form does. */
  clash: ServiceRequest | undefined;
  /** With a `clash` that has no mechanic yet, it cancels that request first. */
  submit: () => void;
  pending: boolean;
  error: ApiError | undefined;
}

const onlyVehicleOf = ({ vehicles: [first, second] }: Caller): string => (first && !second ? first.id : '');

function isSameProblem(request: ServiceRequest, { vehicleId, category, description }: NewRequest): boolean {
  const typed = checkDescription(description);
  const isSameText = typed.ok && typed.value === request.description;
  return isSameText && request.vehicleId === vehicleId && request.category === category;
}

async function openRequestOf({ phone }: Caller): Promise<ServiceRequest | undefined> {
  const { openRequestId: id } = await api('POST /operator/callers/find', { body: { phone } });
  return id ? api('GET /requests/:id', { params: { id } }) : undefined;
}

export function usePhoneIn(firstCaller: Caller): PhoneIn {
  const say = useSay();
  const [caller, setCaller] = useState(firstCaller);
  const [clash, setClash] = useState<ServiceRequest>();
  const pin = usePinDraft('by-hand');
  const blank = { category: 'other', description: '', landmark: '' } as const;
  const form = useForm<Values>({
    defaultValues: { ...blank, vehicleId: onlyVehicleOf(caller), reason: say(texts.rangIn) },
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty || pin.touched);
  const key = useRef<string>(undefined);

  /** The caller may have a request already: from an attempt whose reply was lost, or made in the app meanwhile. */
  async function send(body: NewRequest & Values): Promise<ServiceRequest | undefined> {
    try {
      return await api('POST /operator/requests', {
        body: { ...body, customerId: caller.id },
        idempotencyKey: (key.current ??= newIdempotencyKey()),
      });
    } catch (thrown) {
      if (!['idempotency_mismatch', 'open_request'].includes(toApiError(thrown).code)) throw thrown;
      key.current = undefined;
      const open = await openRequestOf(caller);
      if (!open) throw thrown;
      if (isSameProblem(open, body)) return api('POST /requests/:id/pin', { params: { id: open.id }, body });
      setClash(open);
      return undefined;
    }
  }

  const { run, pending, error, reset } = useAction(async (values: Values) => {
    const place = await pin.confirm();
    if (!place) return;
    if (clash?.status === 'requested') {
      // Read again, since a mechanic who has been sent meanwhile must not be called off unseen.
      const open = await openRequestOf(caller);
      const body = { status: 'cancelled', reason: say(texts.replaced) } as const;
      if (open?.id === clash.id && open.status === 'requested')
        await api('POST /requests/:id/status', { params: { id: clash.id }, body });
    }
    setClash(undefined);
    const request = await send({ ...values, ...place });
    if (!request) return;
    allowLeaving();
    replace('dispatch', { requestId: request.id });
  });

  function changeCaller(next: Caller): void {
    key.current = undefined;
    reset();
    setClash(undefined);
    setCaller(next);
    form.setValue('vehicleId', onlyVehicleOf(next));
  }
  const submit = (): void => void form.handleSubmit((values) => run(values))();
  return { caller, changeCaller, form, pin, clash, submit, pending, error };
}
