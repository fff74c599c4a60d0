import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { stopAll } from '@/lib/signal';

/** False while the caller's screen is covered or in another tab. Outside any screen it is always true. */
export function useOnScreen(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) =>
      navigation
        ? stopAll(navigation.addListener('focus', onChange), navigation.addListener('blur', onChange))
        : stopAll(),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
