import type { TeamMember } from '@shared/api/team';
import { checkPhone, formatPhone } from '@shared/rules/phone';
import { checkName } from '@shared/rules/profile';
import { vehicleTypes } from '@shared/rules/vehicle';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useChosenRegion } from '@/components/console/use-board';
import { CallButton } from '@/components/call-button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSay, type Say } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { toApiError } from '@/lib/api-error';
import { commonTexts } from '@/lib/common.texts';
import { confirm } from '@/lib/confirm';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { MemberCard } from './member-card';
import { RegionField, RepairsField, type NamedRegion } from './posting-fields';
import { teamTexts as texts } from './team.texts';

interface Values extends Pick<TeamMember, 'name' | 'phone' | 'vehicleTypes'> {
  region: NamedRegion | null;
}

/** A mistyped number could be a customer's, who would lose Get Help and their name. */
async function mayTakeNumber(say: Say, { phone, name }: Pick<Values, 'phone' | 'name'>): Promise<boolean> {
  const customer = await api('POST /operator/callers/find', { body: { phone } }).catch((thrown: unknown) => {
    if (toApiError(thrown).code !== 'not_found') throw thrown;
  });
  if (!customer) return true;
  return confirm({
    title: say(texts.isCustomer, { name: customer.name }),
    message: say(texts.isCustomerWhy, { name: name.trim() }),
    confirmLabel: say(texts.makeMechanic),
    destructive: true,
  });
}

/** Edits `member`, or adds one to the region that the console is narrowed to. */
export function MemberForm({ member }: { member?: TeamMember }): ReactNode {
  const say = useSay();
  const chosenRegion = useChosenRegion();
  const { name = '', phone = '', vehicleTypes: types = [...vehicleTypes] } = member ?? {};
  const posted = member ? { id: member.regionId, name: member.regionName } : chosenRegion;
  const { control, handleSubmit, formState, setFocus } = useForm<Values>({
    defaultValues: { name, phone: phone && formatPhone(phone), region: posted, vehicleTypes: types },
  });
  const region = useController({ control, name: 'region', rules: { required: true } });
  const repairs = useController({ control, name: 'vehicleTypes', rules: { required: true } });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const save = useAction(async ({ region: to, ...values }: Values) => {
    const body = { ...values, regionId: to?.id ?? '' };
    if (member) await api('PATCH /operator/mechanics/:id', { params: { id: member.id }, body });
    else if (await mayTakeNumber(say, values)) await api('POST /operator/mechanics', { body });
    else return;
    toast(member ? say(commonTexts.saved) : say(texts.added, { name: body.name.trim() }));
    allowLeaving();
    goBack();
  });
  const remove = useAction(async (id: string) => {
    const question = {
      title: say(texts.removeName, { name }),
      message: say(texts.removeWhy),
      confirmLabel: say(texts.remove),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await api('DELETE /operator/mechanics/:id', { params: { id } });
    allowLeaving();
    goBack();
  });

  const field = { control, failure: save.error, autoCorrect: false };
  const footer = (
    <>
      <FailureBanner failure={save.error ?? remove.error} fields={['name', 'phone']} />
      <SubmitButton
        label={say(member ? commonTexts.save : texts.add)}
        loading={save.pending}
        onPress={() => handleSubmit((values) => save.run(values))()}
      />
    </>
  );

  return (
    <Screen title={say(member ? texts.mechanic : texts.add)} footer={footer}>
      {member && <MemberCard member={member} trailing={<CallButton {...member} />} />}
      <FormField
        {...field}
        name="name"
        rule={checkName}
        label={say(texts.name)}
        autoCapitalize="words"
        {...(!member && { enterKeyHint: 'next', onSubmitEditing: () => setFocus('phone') })}
      />
      <FormField
        {...field}
        name="phone"
        rule={checkPhone}
        label={say(texts.phone)}
        hint={say(member ? texts.phoneFixed : texts.phoneHint)}
        readOnly={Boolean(member)}
        inputMode="tel"
      />
      <RepairsField
        value={repairs.field.value}
        onChange={repairs.field.onChange}
        invalid={repairs.fieldState.invalid}
      />
      <RegionField
        value={region.field.value}
        onChange={region.field.onChange}
        invalid={region.fieldState.invalid}
      />
      {member && (
        <SubmitButton
          variant="danger"
          label={say(texts.remove)}
          loading={remove.pending}
          onPress={() => remove.run(member.id)}
        />
      )}
    </Screen>
  );
}
