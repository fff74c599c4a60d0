import { useWindowDimensions } from 'react-native';
import { size } from '@/constants/tokens';

export const useWideScreen = (): boolean => useWindowDimensions().width >= size.wideScreen;
