import { SECOND_MS } from '@shared/rules/india-time';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, Vibration, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { commonTexts } from '@/lib/common.texts';
import { navigationRef } from '@/lib/navigation';
import { localPush } from '@/lib/push/local-push';
import { openNotification } from '@/lib/push/open-notification';
import type { PushMessage } from '@/lib/push/push-gateway';
import { IconButton } from './ui/icon-button';
import { Inline } from './ui/layout';
import { RowContent } from './ui/row';
import { Touchable } from './ui/touchable';
import { useLargeText } from './ui/use-large-text';

const SHOWN_MS = 6 * SECOND_MS;
const VIBRATION_MS = 200;
// Back and SOS must stay in reach while an alert shows.
const BELOW_HEADER = size.header + space.md;
const ABOVE_FOOTER = size.button + 3 * space.md;

/** Shows the newest notification over any screen. It replaces an older one, which stays in the inbox. */
export function AlertHost(): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLarge = useLargeText();
  const [message, setMessage] = useState<PushMessage>();
  const dismiss = (): void => setMessage(undefined);

  useEffect(() => localPush.onMessage(setMessage), []);
  useEffect(() => {
    if (!message) return;
    Vibration.vibrate(VIBRATION_MS);
    // Phones need the announcement; browsers ignore it and speak the alert role.
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  // Tracking leads with the very status that the alert is about, and large text makes every header taller.
  const place =
    isLarge || navigationRef.getCurrentRoute()?.name === 'tracking'
      ? { bottom: insets.bottom + ABOVE_FOOTER }
      : { top: insets.top + BELOW_HEADER };
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.brand,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  };
  return (
    <View style={[styles.host, place]}>
      <Inline key={message.id} role="alert" gap="none" style={[styles.alert, look]}>
        <Touchable
          style={styles.words}
          onPress={() => {
            dismiss();
            openNotification(message);
          }}
        >
          <RowContent icon="notifications-active" title={message.title} subtitle={message.body} lines={3} />
        </Touchable>
        <IconButton icon="close" label={say(commonTexts.close)} onPress={dismiss} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  alert: { width: '100%', maxWidth: size.readableWidth, borderRadius: radius.card, borderWidth: 1 },
  words: { flex: 1 },
});
