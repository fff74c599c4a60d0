import AsyncStorage from '@react-native-async-storage/async-storage';
import { languageOf, type Language } from '@shared/phrase';
import { create } from 'zustand';

const STORAGE_KEY = 'language';

// A browser's `Intl` follows its menus and not its user's choice of language; a phone has only `Intl`.
const deviceLocale = globalThis.navigator?.language ?? Intl.DateTimeFormat().resolvedOptions().locale;

/** The language on screen. Outside React, read it with `useLanguage.getState()`. */
export const useLanguage = create<Language>(() => languageOf(deviceLocale));

export async function chooseLanguage(language: Language): Promise<void> {
  useLanguage.setState(language, true);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

/** Until a choice is remembered, the app follows the phone. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(STORAGE_KEY);
  if (chosen) useLanguage.setState(languageOf(chosen), true);
}
