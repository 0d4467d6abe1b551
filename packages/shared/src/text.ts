import { countGraphemes } from 'unicode-segmenter/grapheme';

/** No real character takes more code units than this, so longer text is refused uncounted. */
const CODE_UNITS_PER_CHARACTER = 16;

/** Counts characters as a reader sees them: कांदा is two. */
export function fitsCharacters(text: string, most: number): boolean {
  if (text.length <= most) return true;
  return text.length <= most * CODE_UNITS_PER_CHARACTER && countGraphemes(text) <= most;
}
