import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { PushPermission } from './push-gateway';

const KEY = 'alerts';

/** This device's own switch for alerts, or null until it is touched. Like the language, it outlasts a sign-in. */
export const useAlertSwitch = create<boolean | null>(() => null);

/** A browser's refusal silences alerts until its user switches them on, for inside the app. */
export const areAlertsOn = (switchedOn: boolean | null, permission: PushPermission): boolean =>
  switchedOn ?? permission !== 'denied';

export async function setAlertSwitch(on: boolean): Promise<void> {
  useAlertSwitch.setState(on, true);
  await AsyncStorage.setItem(KEY, on ? 'on' : 'off');
}

export async function restoreAlertSwitch(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  useAlertSwitch.setState(stored ? stored === 'on' : null, true);
}
