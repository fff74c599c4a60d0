import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '@/constants/tokens';

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? darkTheme : lightTheme);
