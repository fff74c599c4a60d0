import type { Caller } from '@shared/api/dispatch';
import { categories, checkDescription, checkLandmark, checkReason } from '@shared/rules/request';
import { categoryNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { reasonTexts } from '@/components/jobs/reason-sheet';
import { PinPicker } from '@/components/pin-picker';
import { Banner } from '@/components/ui/banner';
import { Chips } from '@/components/ui/chips';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { categoryIcons } from '@/constants/request-looks';
import { useSay } from '@/hooks/use-say';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { destinations } from '@/lib/destinations';
import { navigate } from '@/lib/navigation';
import { CallerRow } from './caller-row';
import { CallerVehicles } from './caller-vehicles';
import { phoneInTexts as texts } from './phone-in.texts';
import { usePhoneIn } from './use-phone-in';

export function CallerForm({ firstCaller }: { firstCaller: Caller }): ReactNode {
  const say = useSay();
  const { caller, changeCaller, form, pin, clash, submit, pending, error } = usePhoneIn(firstCaller);
  const isAtDesk = useWideScreen();
  const { control } = form;
  const vehicle = useController({ control, name: 'vehicleId', rules: { required: true } });
  const category = useController({ control, name: 'category' }).field;

  const field = { control, failure: error };
  const footer = (
    <>
      {clash && (
        <Banner
          tone="amber"
          message={say(texts.clash, { ref: clash.ref })}
          action={{ label: say(texts.view), onPress: () => navigate('dispatch', { requestId: clash.id }) }}
        />
      )}
      {error?.isNetwork ? (
        <Banner tone="amber" message={say(texts.unconfirmed)} />
      ) : (
        <FailureBanner
          failure={vehicle.fieldState.invalid ? { message: say(texts.chooseVehicle) } : error}
          fields={['description', 'landmark', 'reason']}
        />
      )}
      <SubmitButton
        label={say(clash?.status === 'requested' ? texts.replace : texts.open)}
        loading={pending}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={say(destinations['phone-in'].title)} footer={footer}>
      <CallerRow caller={caller} onChange={changeCaller} />
      <Section title={say(texts.vehicle)}>
        <CallerVehicles
          key={caller.id}
          caller={caller}
          value={vehicle.field.value}
          onChange={vehicle.field.onChange}
        />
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
          autoFocus={isAtDesk && caller.vehicles.length > 0}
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
        label={say(reasonTexts.reason)}
        hint={say(reasonTexts.recorded)}
      />
    </Screen>
  );
}
