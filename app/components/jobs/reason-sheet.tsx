import { phrases, type Phrase } from '@shared/phrase';
import { reject, type FieldRule } from '@shared/rules/checked';
import { checkReason } from '@shared/rules/request';
import { tidy } from '@shared/rules/typed-text';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { confirmDiscard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { ChangeFailure } from './lost-reply';

export const reasonTexts = phrases({
  reason: { en: 'Reason', mr: 'कारण', hi: 'कारण' },
  usual: { en: 'Usual reasons', mr: 'नेहमीची कारणे', hi: 'आम कारण' },
  recorded: {
    en: 'Recorded with your name.',
    mr: 'तुमच्या नावासह नोंदवले जाते.',
    hi: 'आपके नाम के साथ दर्ज होता है।',
  },
  needed: { en: 'Choose or type a reason.', mr: 'कारण निवडा किंवा लिहा.', hi: 'कारण चुनें या लिखें।' },
});

interface ReasonSheetProps {
  title: string;
  /** The button's words, where the title is a question. */
  action?: string;
  suggestions: readonly Phrase[];
  destructive?: boolean;
  /** `perform` keeps the change on the device until there is a signal. */
  worksOffline?: boolean;
  perform: (reason: string) => unknown;
  onClose: () => void;
  children?: ReactNode;
}

const checkGivenReason: FieldRule<string> = (typed) =>
  tidy(typed) ? checkReason(typed) : reject(reasonTexts.needed);

/** Asks why, then acts. It stays open, with what was typed, until `perform` succeeds. */
export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const { title, action = title, suggestions, destructive, worksOffline, perform, onClose, children } = props;
  const say = useSay();
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { reason: '' } });
  const typed = useWatch({ control, name: 'reason' });
  const usual = suggestions.map((phrase) => say(phrase));
  const act = useAction(async (reason: string) => {
    await perform(reason);
    onClose();
  });
  const submit = handleSubmit(({ reason }) => act.run(reason));

  async function close(): Promise<void> {
    if (!typed || usual.includes(typed) || (await confirmDiscard())) onClose();
  }

  const Send = worksOffline ? Button : SubmitButton;
  const footer = (
    <>
      <ChangeFailure failure={act.error} fields={['reason']} />
      <Send
        label={action}
        variant={destructive ? 'danger' : 'primary'}
        loading={act.pending}
        onPress={() => submit()}
      />
    </>
  );
  return (
    <Sheet visible title={title} onClose={close} footer={footer}>
      {children}
      <Section title={say(reasonTexts.usual)}>
        <Chips<string>
          wrap
          label={say(reasonTexts.usual)}
          options={usual.map((value) => ({ value, label: value }))}
          value={typed}
          onChange={(reason) => setValue('reason', reason, { shouldValidate: true })}
        />
      </Section>
      <FormField
        control={control}
        name="reason"
        rule={checkGivenReason}
        failure={act.error}
        label={say(reasonTexts.reason)}
        hint={say(reasonTexts.recorded)}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
