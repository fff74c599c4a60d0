import { AppState } from 'react-native';

/** Calls back when the connection may have changed unseen: on a phone, on return to the foreground. */
export function onWake(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
