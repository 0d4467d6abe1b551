import type { Language, Role } from '@rural-cargo/shared';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { persistedAs } from './persisted';

interface Settings {
  language: Language;
  /** The language was chosen while signed out, so the next account to sign in takes it. */
  languageJustChosen: boolean;
  /** The role on screen. Null until one is chosen. */
  role: Role | null;
}

export const useSettings = create(
  persist(
    (): Settings => ({ language: 'en', languageJustChosen: false, role: null }),
    persistedAs('settings'),
  ),
);

export function setRole(role: Role): void {
  useSettings.setState({ role });
}
