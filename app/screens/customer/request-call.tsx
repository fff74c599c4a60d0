import { checkCallNote, checkTopic } from '@shared/rules/call';
import { formatPhone } from '@shared/rules/phone';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { CallExpectation } from '@/components/calls/call-parts';
import { callTexts as texts, callTopics } from '@/components/calls/calls.texts';
import { RequestLinkPicker } from '@/components/calls/request-link-picker';
import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chips';
import { FailureBanner } from '@/components/ui/failure-banner';
import { FormField } from '@/components/ui/form-field';
import { Inline } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { TextField } from '@/components/ui/text-field';
import { useAction } from '@/hooks/use-action';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { usePagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { api, newIdempotencyKey } from '@/lib/api';
import { destinations } from '@/lib/destinations';
import { navigate, type ScreenProps } from '@/lib/navigation';
import { useSession } from '@/lib/session';
import { toast } from '@/lib/toast';

const BLANK = { topic: '', note: '' };

export default function RequestCall({ route }: ScreenProps<'request-call'>): ReactNode {
  const say = useSay();
  const phone = useSession(({ profile }) => profile?.phone ?? '');
  const waiting = usePagedResource('GET /calls').items.find(({ status }) => status === 'pending');
  const [requestId, setRequestId] = useState(route.params?.requestId);
  const { control, handleSubmit, setValue, formState } = useForm({ defaultValues: BLANK });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  // Sending the same words again reuses their key, so a lost reply does not come back as a refusal.
  const keys = useRef<Record<string, string>>({});
  const submit = useAction(async (typed: typeof BLANK) => {
    const body = { ...typed, requestId };
    await api('POST /calls', {
      body,
      idempotencyKey: (keys.current[JSON.stringify(body)] ??= newIdempotencyKey()),
    });
    allowLeaving();
    toast(say(texts.sent));
    navigate('history', { tab: 'calls' });
  });

  const footer = (
    <>
      <FailureBanner failure={submit.error} fields={Object.keys(BLANK)} />
      <SubmitButton
        label={say(texts.requestCall)}
        icon="phone-callback"
        loading={submit.pending}
        onPress={handleSubmit((typed) => submit.run(typed))}
      />
    </>
  );

  return (
    <Screen title={say(destinations['request-call'].title)} footer={footer}>
      {waiting && !submit.pending ? (
        <Banner
          tone="amber"
          title={say(texts.alreadyPending)}
          message={waiting.topic}
          action={{ label: say(texts.view), onPress: () => navigate('call-detail', { callId: waiting.id }) }}
        />
      ) : (
        <CallExpectation />
      )}
      <TextField label={say(texts.number)} value={formatPhone(phone)} readOnly />
      <FormField
        control={control}
        name="topic"
        rule={checkTopic}
        failure={submit.error}
        label={say(texts.topic)}
      />
      <Inline wrap gap="xs">
        {Object.values(callTopics).map((topic) => (
          <Chip
            key={topic.en}
            label={say(topic)}
            onPress={() => setValue('topic', say(topic), { shouldValidate: true })}
          />
        ))}
      </Inline>
      <FormField
        control={control}
        name="note"
        rule={checkCallNote}
        failure={submit.error}
        label={say(texts.note)}
        multiline
      />
      <RequestLinkPicker suggestedId={route.params?.requestId} value={requestId} onChange={setRequestId} />
    </Screen>
  );
}
