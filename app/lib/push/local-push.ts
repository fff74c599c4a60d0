import { AppState } from 'react-native';
import { api } from '../api';
import { stopAll } from '../signal';
import { eventsMissed, onSocket, sendOnSocket, useSocketReady } from '../socket';
import { areAlertsOn, setAlertSwitch, useAlertSwitch } from './alert-switch';
import { openNotification } from './open-notification';
import type { PushGateway, PushMessage } from './push-gateway';
import { requestSystemPermission, showSystemAlert, systemPermission } from './system-alerts';

const alertsAllowed = (): boolean => areAlertsOn(useAlertSwitch.getState(), systemPermission());

/** Returns whether the user has had the chance to see it. With alerts off, the screen and its badge tell them. */
function present(message: PushMessage, showInApp: (message: PushMessage) => void): boolean {
  if (AppState.currentState === 'background') {
    return alertsAllowed() && showSystemAlert(message, () => openNotification(message));
  }
  if (alertsAllowed()) showInApp(message);
  return true;
}

/**
 * Turns the socket's notifications into alerts. What is not acknowledged here is caught up on the next
 * connect, and sent by text if it is a key one.
 */
export const localPush: PushGateway = {
  async register() {
    // A browser prompts only in direct answer to a tap, so this comes before any wait.
    const permission = requestSystemPermission();
    await setAlertSwitch(true);
    return permission;
  },

  onMessage(callback) {
    const presented = new Set<string>();
    let listening = true;

    function receive(message: PushMessage): void {
      if (!listening || (!presented.has(message.id) && !present(message, callback))) return;
      presented.add(message.id);
      sendOnSocket({ type: 'ack', id: message.id });
    }

    // After a failure they are still missed, and the next connect asks again.
    const catchUp = (): Promise<void> =>
      api('GET /notifications/missed').then(
        ({ items }) => items.forEach(receive),
        () => undefined,
      );

    if (useSocketReady.getState()) void catchUp();
    return stopAll(
      onSocket('notification', receive),
      eventsMissed.listen(catchUp),
      () => (listening = false),
    );
  },
};
