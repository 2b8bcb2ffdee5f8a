import { use, useEffect } from 'react';

import { WordingContext } from '@/src/i18n/use-text.hook';

export function usePageLanguage(): void {
  const { language } = use(WordingContext);
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
