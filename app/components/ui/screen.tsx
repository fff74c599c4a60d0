import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/offline-banner';
import { FieldScrollView } from '@/components/phone/field-scroll-view';
import { KeyboardRoom } from '@/components/phone/keyboard-room';
import { size, space } from '@/constants/tokens';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTheme } from '@/hooks/use-theme';
import { ScreenFooter } from './screen-footer';
import { BackHeader, TitleHeader, type HeaderProps } from './screen-header';
import { useBrowserBack } from './use-browser-back';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Pinned to the bottom, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** False when the children fill the screen and scroll by themselves, as a list or a map does. */
  scroll?: boolean;
  /** False takes away the gutters and gaps. */
  padded?: boolean;
  /** Uses the whole window, in place of a readable column. */
  wide?: boolean;
  /** In place of going back, such as to a wizard's earlier step. */
  onBack?: () => void;
  /** Pull to refresh. */
  refresh?: { refreshing: boolean; onRefresh: () => void };
}

/** The frame of every screen. A tab or a stack's first screen gets a large title, any other a Back button. */
export function Screen(props: ScreenProps): ReactNode {
  const { children, footer, scroll = true, padded = true, wide, onBack, refresh, ...header } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const focused = useIsFocused();
  useHardwareBack(onBack);
  useBrowserBack(onBack);

  const navigator = navigation.getState();
  const isTab = navigator?.type === 'tab';
  const isFirst = isTab || navigator?.routes[0]?.key === route.key;
  const column = !wide && styles.column;
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={[styles.fill, frame]}>
      <KeyboardRoom style={styles.fill}>
        <View style={column}>
          {isFirst && !onBack ? (
            <TitleHeader {...header} />
          ) : (
            <BackHeader {...header} onBack={onBack ?? navigation.goBack} />
          )}
          {focused && <OfflineBanner />}
        </View>
        {scroll ? (
          <FieldScrollView
            tabIndex={0}
            style={styles.fill}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl {...refresh} tintColor={colors.muted} />}
            contentContainerStyle={[styles.scrolled, column, padded && [styles.padded, styles.end]]}
          >
            {children}
          </FieldScrollView>
        ) : (
          <View style={[styles.fill, column, padded && styles.padded]}>{children}</View>
        )}
        {footer && <ScreenFooter style={column}>{footer}</ScreenFooter>}
      </KeyboardRoom>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  scrolled: { flexGrow: 1 },
  padded: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  end: { paddingBottom: space.xl },
});
