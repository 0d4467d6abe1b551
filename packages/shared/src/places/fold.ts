import { toLatinDigits } from '../typed-input';
import { romanise } from './romanise';

const IS_ASCII = /^[ -~]*$/;

/** Abbreviations that tell twin villages apart. */
const SHORT_WORDS = new Map([
  ['bk', 'budruk'],
  ['kd', 'khurd'],
]);

export function withoutAccents(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** The words of a name in small Latin letters and digits. Signs and markup only part words. */
export function wordsOf(name: string): string[] {
  const latin = IS_ASCII.test(name) ? name : romanise(withoutAccents(toLatinDigits(name)));
  const words = latin.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return words.map((word, index) => (index > 0 && SHORT_WORDS.get(word)) || word);
}

type Rewrite = readonly [from: RegExp, to: string];

const SAME_SOUND: readonly Rewrite[] = [
  [/x/g, 'ks'],
  [/q|ck|c(?![ch]|$)/g, 'k'],
  [/z/g, 'j'],
  [/w/g, 'v'],
  [/f/g, 'p'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/a+[iy](?![aeiou])|ei|ey(?![aeiou])/g, 'e'],
  [/a+[ou]|ou/g, 'o'],
  [/([^aeiou])y(?![aeiou])/g, '$1i'],
  [/iy/g, 'i'],
  [/([^aeiou])y/g, '$1i'],
];

const SAME_CONSONANTS: readonly Rewrite[] = [
  [/(.)h+/g, '$1'],
  [/m(?=[bp])/g, 'n'],
  [/g(?:a?n?v|o)n?/g, 'go'],
  [/(.)\1+/g, '$1'],
];

const rewrite = (text: string, rules: readonly Rewrite[]): string =>
  rules.reduce((result, [from, to]) => result.replace(from, to), text);

/**
 * One key for the usual spellings of a name. The key of a name's first letters starts the key of
 * the whole name. The database stores these keys, so a change here needs a fresh import.
 */
export function keyOf(words: readonly string[]): string {
  const sounds = rewrite(words.join(''), SAME_SOUND);
  // Only the first syllable's "a" is spelt reliably: Lasalgaon, Lasalagaon, लासलगाव.
  const head = sounds.search(/[aeiou]/) + 1;
  return rewrite(sounds.slice(0, head) + sounds.slice(head).replace(/a/g, ''), SAME_CONSONANTS);
}

export function nameKey(name: string): string {
  return keyOf(wordsOf(name));
}

const LOOSE: readonly Rewrite[] = [
  [/^[aeiou]/, '_'],
  [/b/g, 'v'],
  [/(.)[aeiouvy]+/g, '$1'],
  [/(.)d/g, '$1r'],
  [/(.)\1+/g, '$1'],
];

/** What is left of a key without its vowels, and without telling b from v or d from r. */
export function looseKey(key: string): string {
  return rewrite(key, LOOSE);
}
