import type { RequestDetail } from '@shared/api/requests';
import { checkLandmark } from '@shared/rules/request';
import { useState, type ReactNode } from 'react';
import { PlaceFields } from '@/components/get-help/place-fields';
import { usePinDraft } from '@/components/pin-picker';
import { FailureBanner } from '@/components/ui/failure-banner';
import { Sheet } from '@/components/ui/sheet';
import { SubmitButton } from '@/components/ui/submit-button';
import { useAction } from '@/hooks/use-action';
import { confirmDiscard } from '@/hooks/use-leave-guard';
import { useSay } from '@/hooks/use-say';
import { api } from '@/lib/api';
import { toast } from '@/lib/toast';
import { trackingTexts as texts } from './texts';

export function PinCorrection({
  request,
  onClose,
}: {
  request: RequestDetail;
  onClose: () => void;
}): ReactNode {
  const say = useSay();
  const { id, lat, lng, address } = request;
  const pin = usePinDraft({ lat, lng, address });
  const [landmark, setLandmark] = useState(request.landmark ?? '');
  const save = useAction(async () => {
    const place = await pin.confirm();
    if (!place || !checkLandmark(landmark).ok) return;
    const { mechanic } = await api('POST /requests/:id/pin', {
      params: { id },
      body: { ...place, landmark },
    });
    onClose();
    toast(say(mechanic ? texts.pinTold : texts.pinSaved));
  });
  async function close(): Promise<void> {
    const isChanged = pin.touched || pin.address !== address || landmark !== (request.landmark ?? '');
    if (!isChanged || (await confirmDiscard())) onClose();
  }
  const footer = (
    <>
      <FailureBanner failure={save.error} fields={['address']} />
      <SubmitButton label={say(texts.savePin)} onPress={save.run} loading={save.pending} />
    </>
  );
  return (
    <Sheet visible title={say(texts.correctPin)} onClose={close} footer={footer}>
      <PlaceFields pin={pin} landmark={landmark} onLandmark={setLandmark} failure={save.error} />
    </Sheet>
  );
}
