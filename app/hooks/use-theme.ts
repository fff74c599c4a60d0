import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkTheme, lightTheme, type Theme } from '@/constants/tokens';

const systemTheme = (): Theme => (Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme);

/** One copy serves all. With `useColorScheme` each part holds its own, and they can end up in different themes. */
export const useTheme = create<Theme>((set) => {
  Appearance.addChangeListener(() => set(systemTheme(), true));
  return systemTheme();
});
