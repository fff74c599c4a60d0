import type { Caller } from '@shared/api/dispatch';
import { checkPhone } from '@shared/rules/phone';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CallerForm } from '@/components/console/caller-form';
import { phoneInTexts as texts } from '@/components/console/phone-in.texts';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Screen } from '@/components/ui/screen';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { destinations } from '@/lib/destinations';
import { replace } from '@/lib/navigation';

export default function PhoneIn(): ReactNode {
  const say = useSay();
  const [caller, setCaller] = useState<Caller>();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const find = useAction(async (body: { phone: string }) =>
    setCaller(await api('POST /operator/callers/find', { body })),
  );
  const submit = handleSubmit((values) => find.run(values));
  const requestId = caller?.openRequestId;
  if (caller && !requestId) return <CallerForm caller={caller} />;

  return (
    <Screen
      title={say(destinations['phone-in'].title)}
      footer={<Button label={say(texts.find)} loading={find.pending} onPress={() => submit()} />}
    >
      <FormField
        control={control}
        name="phone"
        rule={checkPhone}
        failure={find.error}
        label={say(texts.phone)}
        hint={say(texts.phoneHint)}
        inputMode="tel"
        enterKeyHint="search"
        autoFocus
        onChangeText={() => setCaller(undefined)}
        onSubmitEditing={() => submit()}
      />
      <FailureBanner failure={find.error} fields={['phone']} />
      {requestId ? (
        <Banner
          message={say(texts.hasOpen, { name: caller.name })}
          action={{ label: say(texts.view), onPress: () => replace('dispatch', { requestId }) }}
        />
      ) : null}
    </Screen>
  );
}
