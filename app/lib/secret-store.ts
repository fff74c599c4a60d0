import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// iOS's keychain outlasts the app, so a secret counts only while this installation holds a mark of it.
const markOf = (key: string): string => `holds:${key}`;

/** A renewed token may arrive just after the phone is locked, and must never pass to another phone. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const { deleteItemAsync } = SecureStore;

export const getItemAsync = async (key: string): Promise<string | null> =>
  (await AsyncStorage.getItem(markOf(key))) ? SecureStore.getItemAsync(key) : null;

export async function setItemAsync(key: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(key, value, options);
  await AsyncStorage.setItem(markOf(key), 'yes');
}
