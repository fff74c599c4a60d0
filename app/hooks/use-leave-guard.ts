import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { phrases, say } from '@shared/phrase';
import { useRef } from 'react';
import { confirm } from '@/lib/confirm';
import { useLanguage } from '@/lib/language';
import { useUnloadGuard } from './use-unload-guard';

const texts = phrases({
  title: { en: 'Discard your changes?', mr: 'बदल टाकून द्यायचे?', hi: 'बदलाव छोड़ दें?' },
  message: { en: 'They have not been saved.', mr: 'ते जतन केलेले नाहीत.', hi: 'ये सहेजे नहीं गए हैं।' },
  discard: { en: 'Discard', mr: 'टाकून द्या', hi: 'छोड़ दें' },
  stay: { en: 'Keep editing', mr: 'बदल सुरू ठेवा', hi: 'बदलाव जारी रखें' },
});

export function confirmDiscard(): Promise<boolean> {
  const language = useLanguage.getState();
  return confirm({
    title: say(language, texts.title),
    message: say(language, texts.message),
    confirmLabel: say(language, texts.discard),
    cancelLabel: say(language, texts.stay),
    destructive: true,
  });
}

/** Asks before Back or a reload loses what was typed. Call the function that it returns before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
