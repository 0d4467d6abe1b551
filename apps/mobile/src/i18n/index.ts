import type { Language } from '@rural-cargo/shared';
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from './locales/en';
import { hi } from './locales/hi';
import { mr } from './locales/mr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

/** Each language in its own script, so that its readers can find it whichever is on. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', mr: 'मराठी' };

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. For a code with no region i18next then takes 1 as "one" and
// the rest as "other", which are the only forms that these three languages have.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi }, mr: { translation: mr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
