const pairs = (letters: string, sounds: string): [string, string][] =>
  sounds.split(' ').map((sound, index) => [letters.charAt(index), sound]);

const CONSONANTS = new Map(
  pairs(
    'कखगघङचछजझञटठडढणतथदधनऩपफबभमयरऱलळऴवशषसह',
    'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l l v sh sh s h',
  ),
);
const VOWELS = new Map(pairs('अआइईउऊऋऍऎएऐऑऒओऔॲ', 'a a i i u u ri e e e ai o o o au a'));
const VOWEL_SIGNS = new Map([...pairs('ािीुूृॅॆेैॉॊोौ', 'a i i u u ri e e e ai o o o au'), ['्', '']]);
const NASAL_SIGNS = 'ँं';
const NUKTA = '़';
/** A consonant's own "a" sounds before another letter. At the end, a vowel sign may yet be typed. */
const FOLLOWS_A = /[\u0901-\u0939]/;

/** The other Indian scripts repeat Devanagari's layout, 128 code points apart. */
function toDevanagari(text: string): string {
  return text.replace(/[\u0980-\u0d7f]/g, (letter) =>
    String.fromCharCode(0x900 + (letter.charCodeAt(0) % 0x80)),
  );
}

/** Spells Indian scripts in Latin letters. Other text passes through. */
export function romanise(text: string): string {
  const letters = toDevanagari(text)
    // Latin spellings write these two flaps as r: Rewari, Aligarh.
    .replace(/[डढ]़/g, 'र')
    .replaceAll(NUKTA, '')
    .replace(/ज्ञ/g, 'द्न्य')
    // A nasal vowel that ends a word or stands before v is rarely spelt: गाँव, Gaon, Gav.
    .replace(/[ँं](?=व|\s|$)/g, '');
  let latin = '';
  for (let index = 0; index < letters.length; index += 1) {
    const letter = letters.charAt(index);
    const consonant = CONSONANTS.get(letter);
    if (consonant) latin += FOLLOWS_A.test(letters.charAt(index + 1)) ? `${consonant}a` : consonant;
    else if (NASAL_SIGNS.includes(letter)) latin += 'n';
    else latin += VOWEL_SIGNS.get(letter) ?? VOWELS.get(letter) ?? letter;
  }
  return latin;
}
