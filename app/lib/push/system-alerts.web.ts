import type { PushMessage, PushPermission } from './push-gateway';

// Safari on an iPhone has no Notification, so there the app alerts as it does on a phone.
const isSupported = 'Notification' in window;

export function systemPermission(): PushPermission {
  if (!isSupported) return 'granted';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

export async function requestSystemPermission(): Promise<PushPermission> {
  if (isSupported) await Notification.requestPermission();
  return systemPermission();
}

export function showSystemAlert({ id, title, body }: PushMessage, onPress: () => void): boolean {
  if (systemPermission() !== 'granted') return false;
  try {
    // The tag makes two tabs of one account show one alert.
    const alert = new Notification(title, { body, tag: id });
    alert.onclick = () => {
      window.focus();
      onPress();
    };
    return true;
  } catch {
    // Chrome on Android lets only a service worker show one.
    return false;
  }
}
