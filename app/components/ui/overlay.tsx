import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScrollView } from '@/components/phone/field-scroll-view';
import { KeyboardRoom } from '@/components/phone/keyboard-room';
import { ModalLayer } from '@/components/phone/modal-layer';
import { space } from '@/constants/tokens';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { commonTexts } from '@/lib/common.texts';
import { IconButton } from './icon-button';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { useCloseOnBrowserBack } from './use-browser-back';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  /** Stays in view under the title. */
  notice?: ReactNode;
  above?: ReactNode;
}

const CORNER = 24;

/** The panel that sheets and the confirm dialog share. */
export function Overlay({ title, onClose, children, footer, notice, above }: OverlayProps): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWideScreen();
  useCloseOnBrowserBack(onClose);
  const panel = {
    backgroundColor: colors.surface,
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.lg,
  };
  return (
    <ModalLayer label={title} onClose={onClose} above={above}>
      <KeyboardRoom style={{ flex: 1, justifyContent: wide ? 'center' : 'flex-end' }}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View onAccessibilityEscape={onClose} style={[styles.panel, panel, wide && styles.floating]}>
          <Inline style={styles.heading}>
            <Text variant="header" role="heading" aria-level={2} style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon="close" label={say(commonTexts.close)} onPress={onClose} />
          </Inline>
          {notice}
          <FieldScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </FieldScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardRoom>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
  },
  floating: { borderRadius: CORNER, marginBottom: space.xl },
  heading: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
