import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';

/** Takes half the screen at most. When a notice in large text needs more, the button at its end stays in view. */
export function ScreenFooter({
  children,
  style,
}: {
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const showEnd = (): void => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      bounces={false}
      keyboardShouldPersistTaps="always"
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      style={[style, styles.footer, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, maxHeight: '50%', borderTopWidth: 1 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
