import { formatPhone } from '@shared/rules/phone';
import { checkName } from '@shared/rules/profile';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { AlertSettings } from '@/components/alert-settings';
import { LanguageSwitch, languageTexts } from '@/components/language-switch';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/layout';
import { Row, RowGroup } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { confirm } from '@/lib/confirm';
import { destinations } from '@/lib/destinations';
import { useTaps } from '@/lib/mechanic/taps';
import { navigate } from '@/lib/navigation';
import { signOut, updateProfile, useSession } from '@/lib/session';
import { texts as authTexts } from '../auth/auth.texts';
import { texts } from './settings.texts';

/** The form outlives the sheet, so closing it by mistake loses nothing. */
function NameRow({ name }: { name: string }): ReactNode {
  const say = useSay();
  const [editing, setEditing] = useState(false);
  const { control, handleSubmit } = useForm({ values: { name } });
  const save = useAction(async (values: { name: string }) => {
    await updateProfile(values);
    setEditing(false);
  });
  const submit = handleSubmit((values) => save.run(values));
  return (
    <>
      <Row icon="person" title={name} subtitle={say(texts.changeName)} onPress={() => setEditing(true)} />
      <Sheet
        visible={editing}
        title={say(texts.changeName)}
        onClose={() => setEditing(false)}
        footer={<SubmitButton label={say(commonTexts.save)} loading={save.pending} onPress={submit} />}
      >
        <FormField
          control={control}
          name="name"
          rule={checkName}
          failure={save.error}
          label={say(authTexts.name)}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={() => submit()}
        />
        <FailureBanner failure={save.error} fields={['name']} />
      </Sheet>
    </>
  );
}

export default function Settings(): ReactNode {
  const say = useSay();
  const profile = useSession((session) => session.profile);
  if (!profile) return null;

  async function askToSignOut(): Promise<void> {
    const question = {
      title: say(texts.signOutQuestion),
      message: say(useTaps.getState().waiting.length > 0 ? texts.unsentTaps : texts.signOutNote),
      confirmLabel: say(texts.signOutAnswer),
    };
    if (await confirm(question)) await signOut();
  }

  return (
    <Screen title={say(destinations.settings.title)}>
      <Section title={say(texts.profile)}>
        <RowGroup>
          <NameRow name={profile.name} />
          <Row
            icon="smartphone"
            tone="blue"
            title={formatPhone(profile.phone)}
            subtitle={say(texts.signInNumber)}
          />
        </RowGroup>
      </Section>
      <Section title={say(languageTexts.language)}>
        <LanguageSwitch />
      </Section>
      <AlertSettings />
      <RowGroup>
        <Row icon="logout" tone="neutral" title={say(texts.signOut)} onPress={askToSignOut} />
        <Row
          icon="delete-forever"
          tone="red"
          title={say(texts.deleteAccount)}
          onPress={() => navigate('delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}
