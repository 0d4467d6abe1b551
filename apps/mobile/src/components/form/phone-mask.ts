import { parsePhone, toLatinDigits } from '@rural-cargo/shared';
import { formatWithMask } from 'react-native-mask-input';

const FIVE_DIGITS = Array<RegExp>(5).fill(/\d/);
const MASK = [...FIVE_DIGITS, ' ', ...FIVE_DIGITS];

/**
 * The box's text after a key or a paste. The mask would cut 919876543210 to its first ten digits,
 * so it gets a number only once the prefix is known; anything longer stays as typed until it is.
 */
export function maskPhone(typed: string): string {
  const text = toLatinDigits(typed).replace(/[^\d+]/g, '');
  const digits = parsePhone(text)?.slice(-10) ?? text;
  return /^\d{0,10}$/.test(digits) ? formatWithMask({ text: digits, mask: MASK }).masked : text;
}
