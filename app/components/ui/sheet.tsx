import { useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';
import { OfflineBanner } from '@/components/offline-banner';
import { useOnScreen } from '@/hooks/use-on-screen';
import { useSay } from '@/hooks/use-say';
import { commonTexts } from '@/lib/common.texts';
import { useQuestion } from '@/lib/confirm';
import { Button } from './button';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';
import { ToastHost } from './toast-host';

// iOS presents a modal only from the topmost one, so every open sheet hosts the dialog and the newest host shows it.
const useHosts = create<string[]>(() => []);

/** Shows what `confirm` asks and what `toast` says, above everything else. */
export function DialogHost(): ReactNode {
  const say = useSay();
  const id = useId();
  const question = useQuestion();
  const topmost = useHosts((hosts) => hosts.at(-1) === id);
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);

  if (!topmost) return null;
  if (!question) return <ToastHost />;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = say(commonTexts.cancel),
    destructive,
    answer,
  } = question;
  const buttons = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} />
    </>
  );
  return (
    <Overlay title={title} onClose={() => answer(false)} footer={buttons}>
      {message ? (
        <Text variant="large" color="muted">
          {message}
        </Text>
      ) : null}
    </Overlay>
  );
}

/** Rises from the bottom of a phone, and sits in the middle of a wide screen. */
export function Sheet({
  visible,
  ...props
}: Omit<OverlayProps, 'above' | 'notice'> & { visible: boolean }): ReactNode {
  // A browser's Back button can leave a tab while its sheet is open.
  const onScreen = useOnScreen();
  if (!visible || !onScreen) return null;
  // It covers the screen's own banner, which would explain a disabled button in its footer.
  return <Overlay {...props} notice={props.footer && <OfflineBanner />} above={<DialogHost />} />;
}
