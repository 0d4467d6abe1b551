import { useMemo } from 'react';
import { serverNow } from '../store/clock.store';
import { createFormats, type Formats } from './format';
import { useLanguage } from './index';

export function useFormat(): Formats {
  const language = useLanguage();
  return useMemo(() => createFormats(language, serverNow), [language]);
}
