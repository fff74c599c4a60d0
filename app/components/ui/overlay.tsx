import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/tokens';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useSay } from '@/hooks/use-say';
import { useTheme } from '@/hooks/use-theme';
import { useWideScreen } from '@/hooks/use-wide-screen';
import { commonTexts } from '@/lib/common.texts';
import { IconButton } from './icon-button';
import { Inline, Stack } from './layout';
import { Text } from './text';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
  above?: ReactNode;
}

const CORNER = 24;

/** The panel that sheets and the confirm dialog share. */
export function Overlay({ title, onClose, children, footer, above }: OverlayProps): ReactNode {
  const say = useSay();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWideScreen();
  // On the web, a modal becomes a dialog and takes the focus only once its animation has ended.
  const still = useReducedMotion() || Platform.OS === 'web';
  const panel = {
    backgroundColor: colors.surface,
    marginTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={still ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: wide ? 'center' : 'flex-end' }}
      >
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
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
      {above}
    </Modal>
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
