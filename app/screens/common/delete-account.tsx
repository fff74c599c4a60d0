import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Section } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { endSignIn } from '@/lib/session-store';
import { toast } from '@/lib/toast';
import { deletionTexts as texts } from './delete-account.texts';

export default function DeleteAccount(): ReactNode {
  const say = useSay();
  const deletion = useAction(async () => {
    await api('DELETE /me');
    await endSignIn('user');
    toast(say(texts.done));
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: say(texts.question),
      message: say(texts.final),
      confirmLabel: say(texts.confirm),
      destructive: true,
    });
    if (agreed) await deletion.run();
  }

  const footer = (
    <>
      <FailureBanner failure={deletion.error} />
      <SubmitButton
        label={say(texts.start)}
        variant="danger"
        icon="delete-forever"
        loading={deletion.pending}
        onPress={ask}
      />
    </>
  );
  return (
    <Screen title={say(texts.title)} footer={footer}>
      <Banner tone="amber" title={say(texts.billingTitle)} message={say(texts.billing)} />
      <Section title={say(texts.removedTitle)}>
        <Text>{say(texts.removed)}</Text>
      </Section>
      <Section title={say(texts.keptTitle)}>
        <Text>{say(texts.kept)}</Text>
      </Section>
    </Screen>
  );
}
