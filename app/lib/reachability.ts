import { api, replies } from './api';
import type { Service } from '@shared/api/service';
import { backoffMs } from './backoff';
import { setServerTime } from './clock';
import { useOnline } from './online';
import { stopAll } from './signal';
import { onWake } from './wake';

/** Asks the server for its time. The call itself settles the online state and sets the clock. */
export const checkConnection = (): Promise<boolean> =>
  api('GET /service').then(
    () => true,
    () => false,
  );

/** While offline, keeps asking until the server answers. */
export function watchReachability(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let watching = true;

  function probeLater(failures: number): void {
    clearTimeout(timer);
    if (!watching || useOnline.getState()) return;
    timer = setTimeout(
      () => void checkConnection().then(() => probeLater(failures + 1)),
      backoffMs(failures),
    );
  }

  return stopAll(
    useOnline.subscribe(() => probeLater(1)),
    onWake(() => void checkConnection()),
    replies.listen(({ route, reply }) => route === 'GET /service' && setServerTime((reply as Service).now)),
    () => {
      watching = false;
      clearTimeout(timer);
    },
  );
}
