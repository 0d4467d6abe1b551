import { useTranslation } from 'react-i18next';
import { produceName } from './produce';

const NAMES_SHOWN = 2;

/** Onion, Tomato +2 */
export function useItemSummary(): (items: readonly { name: string }[]) => string {
  // The names are translated, so the caller must redraw when the language changes.
  useTranslation();
  return (items) => {
    const names = [...new Set(items.map(({ name }) => produceName(name)))];
    const shown = names.slice(0, NAMES_SHOWN).join(', ');
    return names.length > NAMES_SHOWN ? `${shown} +${names.length - NAMES_SHOWN}` : shown;
  };
}
