import type { Language } from '@rural-cargo/shared';

/** A phone keeps the app's files by itself; see the web sibling. */
export function keepForOffline(): void {}

export function declareLanguage(_language: Language): void {}

export function forgetAddress(): void {}
