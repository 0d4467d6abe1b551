/** The zero of each Indian script, then of Urdu, Arabic and full-width digits. */
const ZEROS = [0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x6f0, 0x660, 0xff10];

/** Direction marks and joiners that ride along when a number is pasted from contacts or a chat. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export function toLatinDigits(text: string): string {
  return text.replace(INVISIBLE, '').replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

/** An Indian mobile number as +91 and ten digits, or null. */
export function parsePhone(typed: string): string | null {
  const compact = toLatinDigits(typed).replace(/[\s().\u2010-\u2015-]/g, '');
  // After a plus the 91 is the country's, so +91 and eight digits is not a number.
  const digits = /^(?:(?:\+|00|0)?910?|0)?([6-9]\d{9})$/.exec(compact)?.[1];
  return digits ? `+91${digits}` : null;
}

export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}

type TypedNumber =
  { ok: true; value: number } | { ok: false; reason: 'empty' | 'ambiguous_comma' | 'not_a_number' };

const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d\d)+,\d{3})(\.\d*)?$/;

/** Reads 1,200 and 1,20,000 and १४ and ₹500/-. A comma that groups nothing, as in 12,5, is asked about. */
export function parseNumber(typed: string): TypedNumber {
  const text = toLatinDigits(typed)
    .trim()
    .replace(/^(₹|rs\.?)|\/-$/gi, '')
    .trim();
  if (text === '') return { ok: false, reason: 'empty' };
  if (PLAIN_NUMBER.test(text) || GROUPED_NUMBER.test(text)) {
    return { ok: true, value: Number(text.replace(/,/g, '')) };
  }
  return { ok: false, reason: /^[\d.]*,[\d,.]*$/.test(text) ? 'ambiguous_comma' : 'not_a_number' };
}

const STATE_PLATE = /^([A-Z]{2}) ?(\d{1,2}) ?((?:[A-Z] ?){0,3})(\d{1,4})$/;
const BHARAT_PLATE = /^\d\dBH\d{4}[A-Z]{1,2}$/;
/** Issued before 1989, and still on the road. */
const THREE_LETTER_PLATE = /^([A-Z]{3})(\d{1,4})$/;

/** A registration number in capitals, with no gaps and its numbers padded (MH05AB0123), or null. */
export function parseRegNo(typed: string): string | null {
  const spaced = toLatinDigits(typed)
    .toUpperCase()
    .replace(/[\s./\u2010-\u2015-]+/g, ' ')
    .trim();
  const compact = spaced.replace(/ /g, '');
  if (BHARAT_PLATE.test(compact)) return compact;
  const [, letters, digits] = THREE_LETTER_PLATE.exec(compact) ?? [];
  if (letters && digits) return letters + digits.padStart(4, '0');
  const [, state, office, series = '', number] =
    STATE_PLATE.exec(spaced) ?? STATE_PLATE.exec(compact) ?? [];
  if (!state || !office || !number) return null;
  // With neither letters nor gaps, only a full-length plate shows where the office number ends.
  if (series === '' && !/\d \d/.test(spaced) && compact.length !== 8) return null;
  // Delhi writes its offices without a leading zero.
  const officeCode = state === 'DL' ? String(Number(office)) : office.padStart(2, '0');
  return `${state}${officeCode}${series.replace(/ /g, '')}${number.padStart(4, '0')}`;
}

export function formatRegNo(regNo: string): string {
  const groups = /^(\d\d)(BH)(\d{4})(\D+)$/.exec(regNo) ?? /^(\D+)(\d*)(\D*)(\d{4})$/.exec(regNo);
  return groups ? groups.slice(1).filter(Boolean).join(' ') : regNo;
}
