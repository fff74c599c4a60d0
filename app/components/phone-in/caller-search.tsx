import type { Caller } from '@shared/api/dispatch';
import { checkPhone } from '@shared/rules/phone';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { phoneInTexts as texts } from './phone-in.texts';

interface CallerSearchProps {
  /** Gets only a customer who has no open request. */
  onFound: (caller: Caller) => void;
  onViewRequest: (requestId: string) => void;
  /** Lays it out as a screen or a sheet. */
  frame: (parts: { children: ReactNode; footer: ReactNode }) => ReactNode;
}

export function CallerSearch({ onFound, onViewRequest, frame }: CallerSearchProps): ReactNode {
  const say = useSay();
  const [caller, setCaller] = useState<Caller>();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const find = useAction(async (body: { phone: string }) => {
    const found = await api('POST /operator/callers/find', { body });
    if (found.openRequestId) setCaller(found);
    else onFound(found);
  });
  const submit = handleSubmit((values) => find.run(values));
  const requestId = caller?.openRequestId;

  return frame({
    footer: <Button label={say(texts.find)} loading={find.pending} onPress={() => submit()} />,
    children: (
      <>
        <FormField
          control={control}
          name="phone"
          rule={checkPhone}
          failure={find.error}
          label={say(texts.phone)}
          hint={say(texts.phoneHint)}
          inputMode="tel"
          enterKeyHint="search"
          submitBehavior="submit"
          autoFocus
          onChangeText={() => setCaller(undefined)}
          onSubmitEditing={() => submit()}
        />
        <FailureBanner failure={find.error} fields={['phone']} />
        {requestId ? (
          <Banner
            message={say(texts.hasOpen, { name: caller.name })}
            action={{ label: say(texts.view), onPress: () => onViewRequest(requestId) }}
          />
        ) : null}
      </>
    ),
  });
}
