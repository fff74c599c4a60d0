import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { phrases } from '@shared/phrase';
import { useRef } from 'react';
import { confirm } from '@/lib/confirm';
import { useSay } from './use-say';

const texts = phrases({
  title: { en: 'Discard your changes?', mr: 'बदल टाकून द्यायचे?', hi: 'बदलाव छोड़ दें?' },
  message: { en: 'They have not been saved.', mr: 'ते जतन केलेले नाहीत.', hi: 'ये सहेजे नहीं गए हैं।' },
  discard: { en: 'Discard', mr: 'टाकून द्या', hi: 'छोड़ दें' },
  stay: { en: 'Keep editing', mr: 'बदल सुरू ठेवा', hi: 'बदलाव जारी रखें' },
});

/** Asks before Back loses what was typed. Call the function that it returns before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const say = useSay();
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const leaves =
      saved.current ||
      (await confirm({
        title: say(texts.title),
        message: say(texts.message),
        confirmLabel: say(texts.discard),
        cancelLabel: say(texts.stay),
        destructive: true,
      }));
    if (leaves) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
