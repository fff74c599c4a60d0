import { checkMakeOrModel, checkPlate, checkYear, isUsualPlate, vehicleTypes } from '@shared/rules/vehicle';
import { vehicleTypeNames } from '@shared/texts/request';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useSay } from '@/hooks/use-say';
import type { VehicleForm } from '@/hooks/use-vehicle-form';
import { vehicleIcons } from '@/lib/vehicle';
import { FailureBanner } from './ui/failure-banner';
import { FormField } from './ui/form-field';
import { Stack } from './ui/layout';
import { Segments } from './ui/segments';
import { SubmitButton } from './ui/submit-button';
import { vehicleTexts as texts } from './vehicle.texts';

const examples = { bike: { make: 'Honda', model: 'Activa' }, car: { make: 'Maruti Suzuki', model: 'Swift' } };

export function VehicleInputs({ form, submit, error }: VehicleForm): ReactNode {
  const say = useSay();
  const { control, setFocus, setValue } = form;
  const [type, regNo] = useWatch({ control, name: ['type', 'regNo'] });
  const { touchedFields } = useFormState({ control });
  const plate = checkPlate(regNo);
  const unusual = touchedFields.regNo && plate.ok && !isUsualPlate(plate.value);
  const field = (example: string, next: 'make' | 'model' | 'year' | null) =>
    ({
      control,
      failure: error,
      placeholder: say(texts.example, { example }),
      autoCorrect: false,
      enterKeyHint: next ? 'next' : 'done',
      submitBehavior: next ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => (next ? setFocus(next) : submit()),
    }) as const;

  return (
    <Stack gap="lg">
      <Segments
        field
        label={say(texts.type)}
        options={vehicleTypes.map((value) => ({
          value,
          label: say(vehicleTypeNames[value]),
          icon: vehicleIcons[value],
        }))}
        value={type}
        onChange={(value) => setValue('type', value, { shouldDirty: true })}
      />
      <FormField
        {...field('MH 12 AB 1234', 'make')}
        name="regNo"
        rule={checkPlate}
        label={say(texts.plate)}
        hint={unusual ? say(texts.unusualPlate) : undefined}
        autoCapitalize="characters"
      />
      <FormField
        {...field(examples[type].make, 'model')}
        name="make"
        rule={checkMakeOrModel}
        label={say(texts.make)}
        autoCapitalize="words"
      />
      <FormField
        {...field(examples[type].model, 'year')}
        name="model"
        rule={checkMakeOrModel}
        label={say(texts.model)}
        autoCapitalize="words"
      />
      <FormField
        {...field('2021', null)}
        name="year"
        rule={checkYear}
        label={say(texts.year)}
        inputMode="numeric"
      />
    </Stack>
  );
}

export function SaveVehicle({ submit, pending, error }: VehicleForm): ReactNode {
  const say = useSay();
  return (
    <>
      <FailureBanner failure={error} fields={['regNo', 'make', 'model', 'year']} />
      <SubmitButton label={say(texts.save)} loading={pending} onPress={submit} />
    </>
  );
}
