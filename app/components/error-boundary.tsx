import { phrases } from '@shared/phrase';
import { Component, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSay } from '@/hooks/use-say';
import { reportCrash, startCrashReports } from '@/lib/crash-reports';
import { EmptyState } from './ui/states';

const texts = phrases({
  title: { en: 'Something went wrong', mr: 'काहीतरी चुकले', hi: 'कुछ गड़बड़ हो गई' },
  message: {
    en: 'Any request that you have sent is safe. In an emergency, call 112.',
    mr: 'तुम्ही पाठवलेली विनंती सुरक्षित आहे. आणीबाणीत 112 वर कॉल करा.',
    hi: 'आपका भेजा हुआ अनुरोध सुरक्षित है। आपात स्थिति में 112 पर कॉल करें।',
  },
  back: { en: 'Back to the start', mr: 'सुरुवातीला परत जा', hi: 'शुरुआत पर लौटें' },
});

// On import, so that an error in the first render is reported too.
startCrashReports();

function Apology({ onBack }: { onBack: () => void }): ReactNode {
  const say = useSay();
  return (
    <ScrollView role="alert" contentContainerStyle={styles.page}>
      <EmptyState
        icon="error-outline"
        tone="red"
        title={say(texts.title)}
        message={say(texts.message)}
        action={{ label: say(texts.back), icon: 'home', onPress: onBack }}
      />
    </ScrollView>
  );
}

/** Reports a screen that fails to draw, and offers to start the screens afresh. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = (): { failed: boolean } => ({ failed: true });

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly startAfresh = (): void => {
    // The web app opens whatever its address names, which is the screen that failed.
    if (Platform.OS === 'web') window.history.replaceState(null, '', '/app/');
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    return this.state.failed ? <Apology onBack={this.startAfresh} /> : this.props.children;
  }
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });
