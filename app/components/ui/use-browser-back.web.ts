import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** How to close each open sheet or dialog, the topmost last. */
const closers: (() => void)[] = [];

export function useCloseOnBrowserBack(onClose: () => void): void {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const closer = (): void => close();
    closers.push(closer);
    return () => void closers.splice(closers.indexOf(closer), 1);
  }, []);
}

/** Has a browser's Back button do as Android's does: close a sheet, else call `onBack`, else leave the screen. */
export function useBrowserBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const stepBack = closers.at(-1) ?? onBack;
        // The app's own ways back dispatch the same action, and only the event under way tells them apart.
        if (!stepBack || window.event?.type !== 'popstate' || !navigation.isFocused()) return;
        event.preventDefault();
        stepBack();
      }),
    [navigation, onBack],
  );
}
