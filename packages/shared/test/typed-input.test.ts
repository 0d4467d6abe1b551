import { expect, test } from 'vitest';
import { fitsCharacters, formatRegNo, parseNumber, parsePhone, parseRegNo } from '../src';

test.each([
  '+91 98765 43210',
  '098765-43210',
  '919876543210',
  '९८७६५४३२१०',
  '0091 (98765) 43210',
  '\u202a+91 98765\u00a043210\u202c',
])('%s is one mobile number', (typed) => expect(parsePhone(typed)).toBe('+919876543210'));

test('a number that begins with 91 keeps those digits', () => {
  expect(parsePhone('9198765432')).toBe('+919198765432');
});

test.each(['+91 98765 432', '98765 4321', '12345 67890', '+44 7700 900123', ''])(
  '"%s" is no mobile number',
  (typed) => expect(parsePhone(typed)).toBeNull(),
);

test.each([
  ['1,200', 1200],
  ['1,20,000', 120_000],
  ['१४', 14],
  ['12.5 ', 12.5],
  ['Rs. 500/-', 500],
])('"%s" means %d', (typed, value) => expect(parseNumber(typed)).toEqual({ ok: true, value }));

test.each([
  ['12,5', 'ambiguous_comma'],
  ['0,500', 'ambiguous_comma'],
  ['5 0', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['Infinity', 'not_a_number'],
  [' ', 'empty'],
])('"%s" is refused as %s', (typed, reason) =>
  expect(parseNumber(typed)).toEqual({ ok: false, reason }),
);

test.each([
  ['mh-15 ab 1234', 'MH15AB1234', 'MH 15 AB 1234'],
  ['MH 5 AB 123', 'MH05AB0123', 'MH 05 AB 0123'],
  ['DL 1C AA 1111', 'DL1CAA1111', 'DL 1 CAA 1111'],
  ['dl01caa1111', 'DL1CAA1111', 'DL 1 CAA 1111'],
  ['22 BH 1234 AB', '22BH1234AB', '22 BH 1234 AB'],
  ['MH 15 1234', 'MH151234', 'MH 15 1234'],
  ['MTV 4521', 'MTV4521', 'MTV 4521'],
  ['m.t.v.-४५२', 'MTV0452', 'MTV 0452'],
])('plate %s is stored as %s', (typed, stored, shown) => {
  expect(parseRegNo(typed)).toBe(stored);
  expect(formatRegNo(stored)).toBe(shown);
  expect(parseRegNo(shown)).toBe(stored);
});

test.each(['tempo', 'MH15', 'MH15123', 'MTV 45210', '1234'])('"%s" is no plate', (typed) =>
  expect(parseRegNo(typed)).toBeNull(),
);

test('length counts characters as a reader sees them', () => {
  expect(fitsCharacters('कांदा'.repeat(20), 40)).toBe(true);
  expect(fitsCharacters(`${'कांदा'.repeat(20)}क`, 40)).toBe(false);
});
