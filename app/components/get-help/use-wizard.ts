import type { ServiceRequest } from '@shared/api/requests';
import type { Vehicle } from '@shared/api/vehicles';
import { SECOND_MS } from '@shared/rules/india-time';
import { checkDescription, checkLandmark } from '@shared/rules/request';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePinDraft, type PinDraft } from '@/components/pin-picker';
import { useAction, type Action } from '@/hooks/use-action';
import { useOpenRequest } from '@/hooks/use-open-request';
import type { PagedResource } from '@/hooks/use-resource';
import { useSay } from '@/hooks/use-say';
import { useVehicles } from '@/hooks/use-vehicles';
import { newIdempotencyKey } from '@/lib/api';
import { toApiError } from '@/lib/api-error';
import { replace } from '@/lib/navigation';
import { useOnline } from '@/lib/online';
import { toast } from '@/lib/toast';
import { discardDraft, saveDraft, type Draft, type Step } from './draft';
import { carryOverPlace, sendRequest } from './send-request';
import { helpTexts } from './texts';

const RESEND_MS = 2 * SECOND_MS;

export interface Wizard {
  draft: Draft;
  step: Step;
  vehicles: PagedResource<Vehicle>;
  vehicle: Vehicle | undefined;
  pin: PinDraft;
  /** Continue was tapped with an answer missing, so the step shows what it lacks. */
  incomplete: boolean;
  change: (change: Partial<Draft>) => void;
  proceed: () => void;
  submit: Action<[]>;
  /** The last submit got no answer from the server, which may or may not have saved it. */
  unconfirmed: boolean;
}

export function useWizard(start: Draft): Wizard {
  const say = useSay();
  const online = useOnline();
  const vehicles = useVehicles();
  const pin = usePinDraft(start.pin ?? 'device');
  const [draft, setDraft] = useState(start);
  const [incomplete, setIncomplete] = useState(false);
  const [attempted, setAttempted] = useState(false);
  const [sent, setSent] = useState<ServiceRequest | null>(null);
  const open = useOpenRequest().data;

  // The list may lag behind a vehicle that was just added, so only a restored choice is doubted.
  const chosen = vehicles.items.find(({ id }) => id === draft.vehicleId);
  const isGone = vehicles.data && !chosen && draft.vehicleId === start.vehicleId;
  const step = isGone ? 'vehicle' : draft.step;
  const vehicle =
    chosen ?? (vehicles.items.length === 1 && step === 'vehicle' ? vehicles.items[0] : undefined);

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
        setDraft((held) => ({ ...held, key }));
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
  const keepsPin = pin.touched || attempted;
  useEffect(() => {
    if (trackedId || (draft === start && !keepsPin)) return;
    void saveDraft({ ...draft, pin: keepsPin && point ? { ...point, address } : draft.pin });
  }, [draft, start, keepsPin, point, address, trackedId]);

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

  function change(next: Partial<Draft>): void {
    setDraft((held) => ({ ...held, ...next }));
    if (!next.step) return;
    setIncomplete(false);
    submit.reset();
  }

  function proceed(): void {
    if (step === 'vehicle' && vehicle) change({ vehicleId: vehicle.id, step: 'problem' });
    else if (step === 'problem' && draft.category && checkDescription(draft.description).ok)
      change({ step: 'place' });
    else setIncomplete(true);
  }

  return {
    draft,
    step,
    vehicles,
    vehicle,
    pin,
    incomplete,
    change,
    proceed,
    submit,
    unconfirmed: Boolean(lostReply),
  };
}
