import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useOnScreen } from './use-on-screen';

/** Gives Android's Back button to `onBack` while the caller's screen is shown. Without it, Back closes the screen. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const listens = useOnScreen() && onBack !== undefined && Platform.OS === 'android';
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!listens) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handle);
    return () => subscription.remove();
  }, [listens]);
}
