import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/error-boundary';
import { DialogHost } from '@/components/ui/sheet';
import { usePageLanguage } from '@/hooks/use-page-language';
import { useTheme } from '@/hooks/use-theme';
import { restoreLanguage } from '@/lib/language';
import { startSession, useSession } from '@/lib/session';
import { RootNavigator } from '@/navigation/root-navigator';

export function App(): ReactNode {
  const { colors } = useTheme();
  const [languageKnown, setLanguageKnown] = useState(false);
  const sessionKnown = useSession(({ status }) => status !== 'restoring');
  usePageLanguage();
  useEffect(() => {
    const proceed = (): void => setLanguageKnown(true);
    restoreLanguage().then(proceed, proceed);
    return startSession();
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <View style={{ flex: 1, backgroundColor: colors.background }}>
        <StatusBar style="auto" />
        <ErrorBoundary>{languageKnown && sessionKnown && <RootNavigator />}</ErrorBoundary>
        <DialogHost />
      </View>
    </SafeAreaProvider>
  );
}
