import { checkPhone } from '@shared/rules/phone';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EmergencyButton } from '@/components/emergency-button';
import { LanguageSwitch } from '@/components/language-switch';
import { Banner } from '@/components/ui/banner';
import { FormField } from '@/components/ui/form-field';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { useService } from '@/hooks/use-service';
import { navigate } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { AttemptFooter } from './attempt-footer';
import { texts } from './auth.texts';
import { requestCode } from './code-request';
import { RescueScene } from './rescue-scene';
import { useAttempt } from './use-attempt';

export default function Phone(): ReactNode {
  const say = useSay();
  const demo = useService().data?.demo;
  const endedByServer = useSession((session) => session.endedByServer);
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const attempt = useAttempt(async (phone: string) => {
    await requestCode(phone);
    navigate('code');
  });
  const submit = handleSubmit(({ phone }) => attempt.run(phone));

  return (
    <Screen
      title={say(texts.appName)}
      action={<EmergencyButton />}
      footer={
        <AttemptFooter label={say(texts.sendCode)} attempt={attempt} fields={['phone']} onSubmit={submit} />
      }
    >
      <Stack gap="lg" grow>
        {endedByServer ? <Banner tone="amber" message={say(texts.signedOut)} /> : <RescueScene />}
        <Text variant="headline">{say(texts.promise)}</Text>
        <FormField
          control={control}
          name="phone"
          rule={checkPhone}
          failure={attempt.error}
          label={say(texts.phone)}
          hint={say(demo ? texts.demoPhone : texts.phoneHint)}
          leading={
            <Text variant="large" bold>
              +91
            </Text>
          }
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="send"
          onChangeText={attempt.reset}
          onSubmitEditing={() => submit()}
        />
      </Stack>
      <LanguageSwitch />
    </Screen>
  );
}
