import { api } from './api';
import { useOnline } from './online';
import { deleteItemAsync, getItemAsync, setItemAsync } from './secret-store';

// Until the server hears of a sign-out, the sign-in stays good and a mechanic stays on duty. One token is enough
// to keep, since signing in again takes a connection.
const KEY = 'unsent-sign-out';

async function send(refreshToken: string | null): Promise<void> {
  if (!refreshToken) return;
  await api('POST /auth/sign-out', { body: { refreshToken } });
  await deleteItemAsync(KEY);
}

export function tellServerOfSignOut(refreshToken: string): void {
  void setItemAsync(KEY, refreshToken)
    .catch(() => undefined)
    .then(() => send(refreshToken))
    .catch(() => undefined);
}

/** Sends one that is still owed, at the start and whenever the connection returns. */
export function retrySignOut(): () => void {
  const retry = (): void =>
    void getItemAsync(KEY)
      .then(send)
      .catch(() => undefined);
  retry();
  return useOnline.subscribe((online) => online && retry());
}
