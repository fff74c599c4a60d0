import { statuses } from '@shared/rules/status';
import { readForAccount, writeForAccount } from '../account-storage';
import { api } from '../api';
import { toApiError, type ApiError } from '../api-error';
import { backoffMs } from '../backoff';
import { useOnline } from '../online';
import { stopAll } from '../signal';
import { eventsMissed } from '../socket';
import { NO_TAPS, useTaps, type Refusal, type Tap, type Taps } from './taps';

const NAME = 'taps';

/** An expired token is the session's to mend, and says nothing about the tap. */
const mayPassLater = (error: ApiError): boolean => error.isTransient || error.status === 401;

/** Why a tap was refused, or nothing when the job is already where the tap wanted it. */
async function causeOfRefusal({ requestId: id, step }: Tap): Promise<Refusal['cause'] | undefined> {
  try {
    const { status } = await api('GET /requests/:id', { params: { id } });
    if (status === 'cancelled') return 'cancelled';
    if (step === 'acknowledged') return undefined;
    return step !== 'requested' && statuses.indexOf(status) >= statuses.indexOf(step) ? undefined : 'other';
  } catch (thrown) {
    if (mayPassLater(toApiError(thrown))) throw thrown;
    return step === 'requested' ? undefined : 'taken';
  }
}

/** Rejects only when the tap should be sent again. */
async function deliver(tap: Tap): Promise<Refusal | undefined> {
  const { requestId, ref, step, ...details } = tap;
  const params = { id: requestId };
  try {
    if (step === 'acknowledged') await api('POST /requests/:id/acknowledge', { params });
    else await api('POST /requests/:id/status', { params, body: { status: step, ...details } });
    return undefined;
  } catch (thrown) {
    const error = toApiError(thrown);
    if (mayPassLater(error)) throw error;
    const cause = await causeOfRefusal(tap);
    return cause && { requestId, ref, cause, message: error.message };
  }
}

/** A refused tap takes the job's later ones with it, since they build on it. */
function settle(tap: Tap, refusal: Refusal | undefined): void {
  const isOtherJob = ({ requestId }: Tap | Refusal): boolean => requestId !== tap.requestId;
  useTaps.setState(({ waiting, refusals }) => ({
    waiting: waiting.filter(refusal ? isOtherJob : (other) => other !== tap),
    refusals: [...refusals.filter(isOtherJob), ...(refusal ? [refusal] : [])],
  }));
}

/** Keeps the mechanic's taps on the device and sends them one by one, until the returned function is called. */
export function keepSendingTaps(): () => void {
  let state: 'restoring' | 'idle' | 'sending' | 'stopped' = 'restoring';
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function sendNext(): void {
    const [tap] = useTaps.getState().waiting;
    if (state !== 'idle' || !tap) return;
    state = 'sending';
    clearTimeout(retry);
    deliver(tap).then(
      (refusal) => {
        if (state === 'stopped') return;
        state = 'idle';
        failures = 0;
        settle(tap, refusal);
      },
      () => {
        if (state === 'stopped') return;
        state = 'idle';
        retry = setTimeout(sendNext, backoffMs(failures++));
      },
    );
  }

  void readForAccount<Taps>(NAME).then((stored = NO_TAPS) => {
    if (state === 'stopped') return;
    state = 'idle';
    useTaps.setState(({ waiting }) => ({ ...stored, waiting: [...stored.waiting, ...waiting] }));
  });

  return stopAll(
    useTaps.subscribe((taps) => {
      if (state !== 'restoring') void writeForAccount(NAME, taps);
      sendNext();
    }),
    useOnline.subscribe((online) => online && sendNext()),
    eventsMissed.listen(sendNext),
    () => {
      state = 'stopped';
      clearTimeout(retry);
      useTaps.setState(NO_TAPS);
    },
  );
}
