import type { Fix } from '@shared/rules/fix';
import { distanceM } from '@shared/rules/geo';
import { SECOND_MS } from '@shared/rules/india-time';
import { stopAll } from '../signal';
import { onSocket, sendOnSocket } from '../socket';
import { useOwnPosition } from './own-position';

const MOVING_S = 3;
const STILL_S = 15;
/** Less than this is the wander of a receiver at rest. */
const MOVED_M = 10;

/** Sends the newest fix at a pace that suits the movement, until the returned function is called. */
export function sharePosition(): () => void {
  let sent: Fix | undefined;
  let secondsSince = 0;

  function tick(): void {
    secondsSince++;
    const { fix } = useOwnPosition.getState();
    if (!fix || fix === sent) return;
    if (sent && secondsSince < (distanceM(sent, fix) >= MOVED_M ? MOVING_S : STILL_S)) return;
    if (!sendOnSocket({ type: 'position', ...fix, at: new Date(fix.at).toISOString() })) return;
    sent = fix;
    secondsSince = 0;
  }

  // The last fix may have gone into a dead socket, or come before the server knew of the trip.
  const sendAgain = (): void => (sent = undefined);
  const timer = setInterval(tick, SECOND_MS);
  return stopAll(
    onSocket('ready', sendAgain),
    onSocket('request.status', ({ status }) => status === 'en_route' && sendAgain()),
    () => clearInterval(timer),
  );
}
