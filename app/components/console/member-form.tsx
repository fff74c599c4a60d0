import type { TeamMember } from '@shared/api/team';
import { checkPhone } from '@shared/rules/phone';
import { checkName } from '@shared/rules/profile';
import { vehicleTypes } from '@shared/rules/vehicle';
import { vehicleTypeNames } from '@shared/texts/request';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Loaded } from '@/components/loaded';
import { Button } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chips';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Inline, Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { confirm } from '@/lib/confirm';
import { dial } from '@/lib/dial';
import { goBack } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { vehicleIcons } from '@/lib/vehicle';
import { boardTexts } from './board.texts';
import { MemberCard } from './member-card';
import { teamTexts as texts } from './team.texts';

type Values = Pick<TeamMember, 'name' | 'phone' | 'regionId' | 'vehicleTypes'>;

/** Edits `member`, or adds one. */
export function MemberForm({ member }: { member?: TeamMember }): ReactNode {
  const say = useSay();
  const regions = usePagedResource('GET /regions', { query: { limit: 100 } });
  const { name = '', phone = '', regionId = '', vehicleTypes: types = [...vehicleTypes] } = member ?? {};
  const { control, handleSubmit, formState, setFocus, resetField } = useForm<Values>({
    defaultValues: { name, phone, regionId, vehicleTypes: types },
  });
  const region = useController({ control, name: 'regionId', rules: { required: true } });
  const repairs = useController({
    control,
    name: 'vehicleTypes',
    rules: { validate: (chosen) => chosen.length > 0 },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const { hasMore, loadMore, items } = regions;
  const onlyRegionId = items.length === 1 && !member ? items[0]?.id : undefined;
  useEffect(() => {
    if (hasMore) void loadMore();
  }, [hasMore, loadMore, items.length]);
  useEffect(() => {
    if (onlyRegionId) resetField('regionId', { defaultValue: onlyRegionId });
  }, [onlyRegionId, resetField]);

  const save = useAction(async (body: Values) => {
    if (member) await api('PATCH /operator/mechanics/:id', { params: { id: member.id }, body });
    else await api('POST /operator/mechanics', { body });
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
  const chosen = repairs.field.value;
  const footer = (
    <>
      <FailureBanner failure={save.error ?? remove.error} fields={['name', 'phone']} />
      <Button
        label={say(member ? commonTexts.save : texts.add)}
        loading={save.pending}
        onPress={() => handleSubmit((values) => save.run(values))()}
      />
    </>
  );

  return (
    <Screen title={say(member ? texts.mechanic : texts.add)} footer={footer}>
      {member ? (
        <MemberCard
          member={member}
          trailing={
            <IconButton
              icon="call"
              tone="green"
              label={say(boardTexts.callName, { name })}
              onPress={() => dial(phone)}
            />
          }
        />
      ) : (
        <>
          <FormField
            {...field}
            name="name"
            rule={checkName}
            label={say(texts.name)}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('phone')}
          />
          <FormField
            {...field}
            name="phone"
            rule={checkPhone}
            label={say(texts.phone)}
            hint={say(texts.phoneHint)}
            inputMode="tel"
          />
        </>
      )}
      <Section title={say(texts.repairs)}>
        <Inline wrap role="group" aria-label={say(texts.repairs)}>
          {vehicleTypes.map((type) => (
            <Chip
              key={type}
              multiple
              icon={vehicleIcons[type]}
              label={say(vehicleTypeNames[type])}
              selected={chosen.includes(type)}
              onPress={() =>
                repairs.field.onChange(
                  vehicleTypes.filter((other) => chosen.includes(other) !== (other === type)),
                )
              }
            />
          ))}
        </Inline>
        <FailureBanner failure={repairs.fieldState.error && { message: say(texts.chooseType) }} />
      </Section>
      <Section title={say(boardTexts.region)}>
        <FailureBanner failure={region.fieldState.error && { message: say(texts.chooseRegion) }} />
        <Loaded resource={regions}>
          {() => (
            <Chips
              wrap
              label={say(boardTexts.region)}
              options={items
                .map(({ id, name: label }) => ({ value: id, label }))
                .sort((a, b) => a.label.localeCompare(b.label))}
              value={region.field.value}
              onChange={region.field.onChange}
            />
          )}
        </Loaded>
      </Section>
      {member && (
        <Button
          variant="danger"
          label={say(texts.remove)}
          loading={remove.pending}
          onPress={() => remove.run(member.id)}
        />
      )}
    </Screen>
  );
}
