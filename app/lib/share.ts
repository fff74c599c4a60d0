import { phrases, say } from '@shared/phrase';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { useLanguage } from './language';
import { toast } from './toast';

const texts = phrases({
  copied: { en: 'Copied', mr: 'कॉपी केले', hi: 'कॉपी हो गया' },
  notCopied: { en: 'Could not copy', mr: 'कॉपी करता आले नाही', hi: 'कॉपी नहीं हो सका' },
});

export async function copy(text: string): Promise<void> {
  const copied = await setStringAsync(text);
  toast(say(useLanguage.getState(), copied ? texts.copied : texts.notCopied));
}

/** Opens the share sheet, or copies where there is none, as in most desktop browsers. */
export async function shareOrCopy(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) await copy(message);
  }
}
