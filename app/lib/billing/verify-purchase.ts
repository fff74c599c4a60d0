import type { Purchase } from '@shared/api/billing';
import { readForAccount, writeForAccount } from '../account-storage';
import { api } from '../api';
import { toApiError } from '../api-error';
import { useOnline } from '../online';
import { stopAll } from '../signal';
import { eventsMissed } from '../socket';

const UNVERIFIED = 'unverified-purchase';

/** What was paid for but has not reached the server. It is sent again, never bought again. */
export const unverifiedPurchase = (): Promise<Purchase | undefined> => readForAccount(UNVERIFIED);

/** False when the server could not be asked, and the purchase is kept for later. Rejects when it is refused. */
export async function verifyPurchase(body: Purchase): Promise<boolean> {
  await writeForAccount(UNVERIFIED, body);
  const failure = await api('POST /subscriptions/verify', { body }).then(() => undefined, toApiError);
  if (failure?.isTransient) return false;
  await writeForAccount(UNVERIFIED, undefined);
  if (failure) throw failure;
  return true;
}

/** Resends on each connect, and when a failed call's spell offline ends with the socket still open. */
export function keepVerifyingPurchases(): () => void {
  const resend = (): void =>
    void unverifiedPurchase()
      .then((purchase) => purchase && verifyPurchase(purchase))
      .catch(() => undefined);
  return stopAll(
    eventsMissed.listen(resend),
    useOnline.subscribe((online) => online && resend()),
  );
}
