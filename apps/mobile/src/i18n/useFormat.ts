import { useMemo } from 'react';
import { createFormats, type Formats } from './format';
import { useLanguage } from './index';

export function useFormat(): Formats {
  const language = useLanguage();
  return useMemo(() => createFormats(language, Date.now), [language]);
}
