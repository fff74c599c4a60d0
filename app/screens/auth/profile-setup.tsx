import { checkName, checkReferralCode } from '@shared/rules/profile';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EmergencyButton } from '@/components/emergency-button';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { setUpProfile, signOut } from '@/lib/session';
import { AttemptFooter } from './attempt-footer';
import { texts } from './auth.texts';
import { useAttempt } from './use-attempt';

export default function ProfileSetup(): ReactNode {
  const say = useSay();
  const { control, handleSubmit } = useForm({ defaultValues: { name: '', referralCode: '' } });
  const attempt = useAttempt(setUpProfile);
  const submit = handleSubmit((values) => attempt.run(values));
  const field = {
    control,
    failure: attempt.error,
    enterKeyHint: 'done',
    onSubmitEditing: () => submit(),
  } as const;

  return (
    <Screen
      title={say(texts.profileTitle)}
      action={<EmergencyButton />}
      footer={
        <AttemptFooter
          label={say(commonTexts.continue)}
          attempt={attempt}
          fields={['name', 'referralCode']}
          onSubmit={submit}
        />
      }
    >
      <Stack gap="lg">
        <Text variant="large" color="muted">
          {say(texts.profileSubtitle)}
        </Text>
        <FormField
          {...field}
          name="name"
          rule={checkName}
          label={say(texts.name)}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
        />
        <FormField
          {...field}
          name="referralCode"
          rule={checkReferralCode}
          label={say(texts.referralCode)}
          hint={say(texts.referralHint)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Button variant="plain" compact label={say(texts.otherNumber)} onPress={signOut} />
      </Stack>
    </Screen>
  );
}
