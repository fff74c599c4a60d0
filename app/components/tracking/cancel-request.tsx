import { useEffect, useRef, type ReactNode } from 'react';
import { FailureBanner } from '@/components/ui/failure-banner';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm, useQuestion } from '@/lib/confirm';
import { toast } from '@/lib/toast';
import { trackingTexts as texts } from './texts';

/** Stays mounted once it is not `allowed`, to say why a cancellation under way came to nothing. */
export function CancelRequest({
  requestId: id,
  allowed,
}: {
  requestId: string;
  allowed: boolean;
}): ReactNode {
  const say = useSay();
  const cancel = useAction(() =>
    api('POST /requests/:id/status', { params: { id }, body: { status: 'cancelled' } }),
  );
  const isAsking = useRef(false);
  useEffect(() => {
    if (allowed || !isAsking.current) return;
    useQuestion.getState()?.answer(false);
    toast(say(texts.cancelTooLate));
  }, [allowed, say]);
  // The request ended by itself, which the screen shows.
  useEffect(() => () => void (isAsking.current && useQuestion.getState()?.answer(false)), []);

  async function ask(): Promise<void> {
    isAsking.current = true;
    const agreed = await confirm({
      title: say(texts.cancelAsk),
      message: say(texts.cancelWhy),
      confirmLabel: say(texts.cancelYes),
      cancelLabel: say(texts.cancelNo),
      destructive: true,
    });
    isAsking.current = false;
    if (agreed) await cancel.run();
  }
  return (
    <>
      <FailureBanner failure={cancel.error} />
      {allowed && (
        <SubmitButton variant="danger" label={say(texts.cancel)} onPress={ask} loading={cancel.pending} />
      )}
    </>
  );
}
