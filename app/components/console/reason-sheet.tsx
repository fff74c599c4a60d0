import type { Phrase } from '@shared/phrase';
import { checkReason } from '@shared/rules/request';
import type { FieldRule } from '@shared/rules/checked';
import { textRule } from '@shared/rules/typed-text';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Inline } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { useAction } from '@/hooks/use-action';
import { confirmDiscard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { dispatchTexts as texts } from './dispatch.texts';

interface ReasonSheetProps {
  title: string;
  suggestions: readonly Phrase[];
  destructive?: boolean;
  perform: (reason: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

const checkGiven = textRule({ max: Infinity });
const checkGivenReason: FieldRule<string> = (typed) =>
  (checkGiven(typed).ok ? checkReason : checkGiven)(typed);

/** Asks why, then acts. It stays open, with what was typed, until the server agrees. */
export function ReasonSheet({
  title,
  suggestions,
  destructive,
  perform,
  onClose,
  children,
}: ReasonSheetProps): ReactNode {
  const say = useSay();
  const { control, handleSubmit, setValue, getValues } = useForm({ defaultValues: { reason: '' } });
  const act = useAction((reason: string) => perform(reason).then(onClose));
  const submit = handleSubmit(({ reason }) => act.run(reason));

  async function close(): Promise<void> {
    const isDisposable = ['', ...suggestions.map((phrase) => say(phrase))].includes(getValues('reason'));
    if (isDisposable || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <FailureBanner failure={act.error} fields={['reason']} />
      <Button
        label={title}
        variant={destructive ? 'danger' : 'primary'}
        loading={act.pending}
        onPress={() => submit()}
      />
    </>
  );
  return (
    <Sheet visible title={title} onClose={close} footer={footer}>
      {children}
      <FormField
        control={control}
        name="reason"
        rule={checkGivenReason}
        failure={act.error}
        label={say(texts.reason)}
        hint={say(texts.reasonHint)}
        onSubmitEditing={() => submit()}
      />
      <Inline wrap gap="xs">
        {suggestions.map((phrase) => (
          <Chip
            key={phrase.en}
            label={say(phrase)}
            onPress={() => setValue('reason', say(phrase), { shouldValidate: true })}
          />
        ))}
      </Inline>
    </Sheet>
  );
}
