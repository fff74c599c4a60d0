import { AppState } from 'react-native';
import { onSocket, sendOnSocket } from '../socket';
import { setAlertSwitch, useAlertSwitch } from './alert-switch';
import { openNotification } from './open-notification';
import type { PushGateway, PushMessage } from './push-gateway';
import { requestSystemPermission, showSystemAlert, systemPermission } from './system-alerts';

const alertsAllowed = (): boolean => useAlertSwitch.getState() && systemPermission() !== 'denied';

/** Returns whether the user has had the chance to see it. With alerts off, the screen and its badge tell them. */
function present(message: PushMessage, showInApp: (message: PushMessage) => void): boolean {
  if (AppState.currentState === 'background') {
    return alertsAllowed() && showSystemAlert(message, () => openNotification(message));
  }
  if (alertsAllowed()) showInApp(message);
  return true;
}

/**
 * Turns the socket's notifications into alerts. What is not acknowledged here, the server sends again on the
 * next connect, and by text if it is a key one.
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
    return onSocket('notification', (message) => {
      if (!presented.has(message.id) && !present(message, callback)) return;
      presented.add(message.id);
      sendOnSocket({ type: 'ack', id: message.id });
    });
  },
};
