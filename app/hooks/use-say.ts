import { say, type Blanks, type Phrase } from '@shared/phrase';
import { useCallback } from 'react';
import { useLanguage } from '@/lib/language';

export type Say = <P extends Phrase>(phrase: P, ...blanks: Blanks<P>) => string;

export function useSay(): Say {
  const language = useLanguage();
  return useCallback<Say>((phrase, ...blanks) => say(language, phrase, ...blanks), [language]);
}
