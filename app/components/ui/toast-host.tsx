import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '@/constants/tokens';
import { useTheme } from '@/hooks/use-theme';
import { useToast } from '@/lib/toast';
import { Text } from './text';

const SHOWN_MS = 4000;
const ABOVE_FOOTER = 88;

export function ToastHost(): ReactNode {
  const toast = useToast();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState(null, true), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, { bottom: bottom + ABOVE_FOOTER }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Text bold center color="background">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.row,
  },
});
