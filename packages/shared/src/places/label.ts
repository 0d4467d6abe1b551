import type { Language } from '../vocabulary';

/** A name in the reader's script, where the list has it in that script. */
export function placeLabel(
  place: { label: string; devanagari?: string | undefined },
  language: Language,
): string {
  return language === 'en' ? place.label : (place.devanagari ?? place.label);
}
