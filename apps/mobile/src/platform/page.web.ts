import type { Language } from '@rural-cargo/shared';

/** Browsers offer service workers only over HTTPS and on localhost. */
export function keepForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // With no network the worker that is already there keeps serving.
  navigator.serviceWorker.register('/app/sw.js').catch(() => undefined);
}

/** Lets a screen reader choose its voice, and the font its Marathi letter forms. */
export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}

/** So that the next person starts at home, and not on the last one's screen. */
export function forgetAddress(): void {
  history.replaceState(null, '', '/app/');
}
