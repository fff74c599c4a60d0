import type { QueuedCall } from '@shared/api/calls';
import { callOutcomes, checkCallNote, type CallOutcome } from '@shared/rules/call';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Stack } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { confirmDiscard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { commonTexts } from '@/lib/common.texts';
import { toast } from '@/lib/toast';
import { callLooks } from './call-parts';
import { queueTexts as texts } from './call-queue.texts';
import { callStatusNames } from './calls.texts';

interface CallResultSheetProps {
  call: QueuedCall;
  onClose: () => void;
}

export function CallResultSheet({ call, onClose }: CallResultSheetProps): ReactNode {
  const say = useSay();
  const [status, setStatus] = useState<CallOutcome>('called');
  const { control, handleSubmit, getValues } = useForm({ defaultValues: { note: '' } });
  const save = useAction(async (note: string) => {
    await api('PATCH /operator/calls/:id', { params: { id: call.id }, body: { status, note } });
    onClose();
    toast(say(commonTexts.saved));
  });
  async function close(): Promise<void> {
    if (!getValues('note') || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <FailureBanner failure={save.error} fields={['note']} />
      <SubmitButton
        label={say(commonTexts.save)}
        loading={save.pending}
        onPress={handleSubmit(({ note }) => save.run(note))}
      />
    </>
  );

  return (
    <Sheet visible title={say(texts.record)} onClose={close} footer={footer}>
      <Text color="muted">{say(texts.resultOf, { name: call.name })}</Text>
      <Stack gap="sm" role="radiogroup" aria-label={say(texts.result)}>
        {callOutcomes.map((outcome) => (
          <OptionRow
            key={outcome}
            {...callLooks[outcome]}
            title={say(callStatusNames[outcome])}
            subtitle={say(texts[outcome])}
            selected={outcome === status}
            onPress={() => setStatus(outcome)}
          />
        ))}
      </Stack>
      <FormField
        control={control}
        name="note"
        rule={checkCallNote}
        failure={save.error}
        label={say(texts.note)}
        hint={say(texts.noteHint)}
        multiline
      />
    </Sheet>
  );
}
