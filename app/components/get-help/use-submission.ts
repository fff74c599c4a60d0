import type { ServiceRequest } from '@shared/api/requests';
import { SECOND_MS } from '@shared/rules/india-time';
import { checkLandmark } from '@shared/rules/request';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PinDraft } from '@/components/pin-picker';
import { useAction, type Action } from '@/hooks/use-action';
import { useOpenRequest } from '@/hooks/use-open-request';
import { useSay } from '@/hooks/use-say';
import { newIdempotencyKey } from '@/lib/api';
import { toApiError } from '@/lib/api-error';
import { replace } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { toast } from '@/lib/toast';
import { discardDraft, type Draft } from './draft';
import { carryOverPlace, sendRequest } from './send-request';
import { helpTexts } from './texts';

const RESEND_MS = 2 * SECOND_MS;

export interface Submission extends Action<[]> {
  attempted: boolean;
  /** The last attempt got no answer from the server, which may or may not have saved it. */
  unconfirmed: boolean;
  /** The customer has an open request, and Tracking is taking over. */
  done: boolean;
}

/** Sends the draft until the server answers, and opens Tracking once there is a request, however it came. */
export function useSubmission(draft: Draft, pin: PinDraft, onNewKey: (key: string) => void): Submission {
  const say = useSay();
  const online = useOnline();
  const [attempted, setAttempted] = useState(false);
  const [sent, setSent] = useState<ServiceRequest | null>(null);
  const open = useOpenRequest().data;

  const submit = useAction(async () => {
    const { vehicleId, category, description, landmark } = draft;
    const place = await pin.confirm();
    if (!place || !vehicleId || !category || !checkLandmark(landmark).ok) return;
    setAttempted(true);
    const body = { ...place, vehicleId, category, description, landmark };
    try {
      let request = await sendRequest(body, draft.key);
      if (!request) {
        const key = newIdempotencyKey();
        onNewKey(key);
        request = await sendRequest(body, key);
      }
      setSent(request);
    } catch (thrown) {
      if (toApiError(thrown).code === 'not_covered') pin.recheck();
      throw thrown;
    }
  });

  const tracked = sent ?? open;
  const trackedId = tracked?.id;
  const { point, address } = pin;
  const track = useEffectEvent((requestId: string) => {
    if (!attempted) toast(say(helpTexts.alreadyOpen));
    else if (tracked && point) {
      const place = { ...point, address, landmark: draft.landmark };
      carryOverPlace(tracked, place).catch(() => toast(say(helpTexts.placeNotSent)));
    }
    void discardDraft();
    replace('tracking', { requestId });
  });
  useEffect(() => {
    if (trackedId) track(trackedId);
  }, [trackedId]);

  const resend = useEffectEvent(() => void submit.run());
  const lostReply =
    submit.error?.isNetwork || submit.error?.code === 'unavailable' ? submit.error : undefined;
  useEffect(() => {
    if (!lostReply || !online) return;
    const timer = setTimeout(resend, RESEND_MS);
    return () => clearTimeout(timer);
  }, [lostReply, online]);

  return { ...submit, attempted, unconfirmed: Boolean(lostReply), done: Boolean(tracked) };
}
