/** Any joined consonants, the letter that they lean on, and its vowel signs. */
const FIRST_SYLLABLE =
  /^(?:[\u0915-\u0939]\u093c?\u094d)*[\u0904-\u0939][\u0900-\u0903\u093a-\u094c]*/;

/** A Devanagari name gives one whole syllable, since two bare letters read as some other word. */
export function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/, 2);
  const syllable = FIRST_SYLLABLE.exec(name.trim())?.[0];
  return syllable ?? words.map(([first = '']) => first.toUpperCase()).join('');
}
