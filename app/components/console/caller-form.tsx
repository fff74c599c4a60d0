import type { Caller } from '@shared/api/dispatch';
import { formatPhone } from '@shared/rules/phone';
import {
  categories,
  checkDescription,
  checkLandmark,
  checkReason,
  type Category,
} from '@shared/rules/request';
import { categoryNames } from '@shared/texts/request';
import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { PinPicker, usePinDraft } from '@/components/pin-picker';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { categoryIcons } from '@/constants/request-looks';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api, newIdempotencyKey } from '@/lib/api';
import { destinations } from '@/lib/destinations';
import { toApiError } from '@/lib/api-error';
import { replace } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { CallerVehicles } from './caller-vehicles';
import { dispatchTexts } from './dispatch.texts';
import { phoneInTexts as texts } from './phone-in.texts';

interface Values {
  vehicleId: string;
  category: Category;
  description: string;
  landmark: string;
  reason: string;
}

export function CallerForm({ caller }: { caller: Caller }): ReactNode {
  const say = useSay();
  const pin = usePinDraft('by-hand');
  const [onlyVehicle] = caller.vehicles.length === 1 ? caller.vehicles : [];
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: {
      vehicleId: onlyVehicle?.id ?? '',
      category: 'other',
      description: '',
      landmark: '',
      reason: say(texts.rangIn),
    },
  });
  const vehicle = useController({ control, name: 'vehicleId', rules: { required: true } });
  const category = useController({ control, name: 'category' }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty || pin.touched);
  const key = useRef<string>(undefined);

  function dispatch(requestId: string): void {
    allowLeaving();
    replace('dispatch', { requestId });
  }
  const open = useAction(async (values: Values) => {
    const place = await pin.confirm();
    if (!place) return;
    try {
      const { id } = await api('POST /operator/requests', {
        body: { ...values, ...place, customerId: caller.id },
        idempotencyKey: (key.current ??= newIdempotencyKey()),
      });
      dispatch(id);
    } catch (thrown) {
      // An attempt that looked lost was saved before the form changed, or the caller has since asked in the app.
      if (!['idempotency_mismatch', 'open_request'].includes(toApiError(thrown).code)) throw thrown;
      const { openRequestId } = await api('POST /operator/callers/find', { body: { phone: caller.phone } });
      if (!openRequestId) {
        key.current = undefined;
        throw thrown;
      }
      toast(say(texts.hasOpen, { name: caller.name }));
      dispatch(openRequestId);
    }
  });

  const field = { control, failure: open.error };
  const footer = (
    <>
      <FailureBanner
        failure={vehicle.fieldState.error ? { message: say(texts.chooseVehicle) } : open.error}
        fields={['description', 'landmark', 'reason']}
      />
      <Button
        label={say(texts.open)}
        loading={open.pending}
        onPress={() => handleSubmit((values) => open.run(values))()}
      />
    </>
  );
  return (
    <Screen title={say(destinations['phone-in'].title)} footer={footer}>
      <RowGroup>
        <Row
          leading={<Avatar name={caller.name} />}
          title={caller.name}
          subtitle={formatPhone(caller.phone)}
        />
      </RowGroup>
      <Section title={say(texts.vehicle)}>
        <CallerVehicles caller={caller} value={vehicle.field.value} onChange={vehicle.field.onChange} />
      </Section>
      <Section title={say(texts.problem)}>
        <Chips
          wrap
          label={say(texts.problem)}
          options={categories.map((value) => ({
            value,
            label: say(categoryNames[value]),
            icon: categoryIcons[value],
          }))}
          value={category.value}
          onChange={category.onChange}
        />
        <FormField
          {...field}
          multiline
          name="description"
          rule={checkDescription}
          label={say(texts.description)}
        />
      </Section>
      <Section title={say(texts.place)}>
        <PinPicker draft={pin} />
        <FormField {...field} name="landmark" rule={checkLandmark} label={say(texts.landmark)} />
      </Section>
      <FormField
        {...field}
        name="reason"
        rule={checkReason}
        label={say(dispatchTexts.reason)}
        hint={say(dispatchTexts.reasonHint)}
      />
    </Screen>
  );
}
