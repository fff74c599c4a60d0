import { useEffect } from 'react';
import { useLanguage } from '@/lib/language';

/** Screen readers choose their voice, and browsers their Marathi or Hindi letter forms, by the page's language. */
export function usePageLanguage(): void {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
