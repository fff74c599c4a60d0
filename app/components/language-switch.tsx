import { languages, phrases, type Language } from '@shared/phrase';
import type { ReactNode } from 'react';
import { useSay } from '@/hooks/use-say';
import { chooseLanguage, useLanguage } from '@/lib/language';
import { Segments } from './ui/segments';

export const languageTexts = phrases({ language: { en: 'Language', mr: 'भाषा', hi: 'भाषा' } });

// Each is named in itself, so that it can be found from a language that one cannot read.
const names: Record<Language, string> = { en: 'English', mr: 'मराठी', hi: 'हिन्दी' };

export function LanguageSwitch(): ReactNode {
  const say = useSay();
  return (
    <Segments
      field
      label={say(languageTexts.language)}
      options={languages.map((value) => ({ value, label: names[value] }))}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
