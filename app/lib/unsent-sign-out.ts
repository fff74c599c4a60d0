import { SECOND_MS } from '@shared/rules/india-time';
import { api } from './api';
import { useOnline } from './online';
import { seal, unseal } from './sealed';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secret-store';

// Until the server hears of a sign-out, the sign-in stays good and a mechanic stays on duty. One is enough to
// keep, since signing in again takes a connection.
const KEY = 'unsent-sign-out';

interface SignOut {
  refreshToken: string;
  /** On this device's clock. */
  at: number;
}

async function send(signOut: SignOut | undefined): Promise<void> {
  if (!signOut) return;
  const secondsAgo = Math.max(0, Math.floor((Date.now() - signOut.at) / SECOND_MS));
  await api('POST /auth/sign-out', { body: { refreshToken: signOut.refreshToken, secondsAgo } });
  await deleteItemAsync(KEY);
}

export function tellServerOfSignOut(refreshToken: string): void {
  const signOut = { refreshToken, at: Date.now() };
  void setItemAsync(KEY, seal(signOut))
    .catch(() => undefined)
    .then(() => send(signOut))
    .catch(() => undefined);
}

/** Sends one that is still owed, at the start and whenever the connection returns. */
export function retrySignOut(): () => void {
  const retry = (): void =>
    void getItemAsync(KEY)
      .then((stored) => send(unseal<SignOut>(stored)))
      .catch(() => undefined);
  retry();
  return useOnline.subscribe((online) => online && retry());
}
