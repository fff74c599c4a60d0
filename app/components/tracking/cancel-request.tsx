import type { ReactNode } from 'react';
import { FailureBanner } from '@/components/ui/failure-banner';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { confirm } from '@/lib/confirm';
import { trackingTexts as texts } from './texts';

export function CancelRequest({ requestId: id }: { requestId: string }): ReactNode {
  const say = useSay();
  const cancel = useAction(() =>
    api('POST /requests/:id/status', { params: { id }, body: { status: 'cancelled' } }),
  );
  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: say(texts.cancelAsk),
      message: say(texts.cancelWhy),
      confirmLabel: say(texts.cancelYes),
      cancelLabel: say(texts.cancelNo),
      destructive: true,
    });
    if (agreed) await cancel.run();
  }
  return (
    <>
      <FailureBanner failure={cancel.error} />
      <SubmitButton variant="danger" label={say(texts.cancel)} onPress={ask} loading={cancel.pending} />
    </>
  );
}
