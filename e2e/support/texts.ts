import type { Language } from '@rural-cargo/shared';
import { i18n } from '../../apps/mobile/src/i18n';

/** The app's own texts, so that one test can run in any language. */
export function createTexts(language: Language) {
  return i18n.getFixedT(language);
}

const TOPICS = Object.keys(i18n.getResourceBundle('en', 'translation')).join('|');

/** A key, a placeholder or a JavaScript value where words should be. */
export const RAW_TEXT = new RegExp(
  `\\b(${TOPICS})\\.[a-z]\\w+|\\{\\{|\\b(undefined|NaN|null)\\b|\\[object `,
);
