import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'alerts';

/** This device's own switch for alerts. Like the language, it outlasts a sign-in. */
export const useAlertSwitch = create<boolean>(() => true);

export async function setAlertSwitch(on: boolean): Promise<void> {
  useAlertSwitch.setState(on, true);
  await AsyncStorage.setItem(KEY, on ? 'on' : 'off');
}

export async function restoreAlertSwitch(): Promise<void> {
  useAlertSwitch.setState((await AsyncStorage.getItem(KEY).catch(() => null)) !== 'off', true);
}
