import { expect, test } from 'vitest';
import {
  choiceRule,
  numberRule,
  optionalNumberRule,
  phoneRule,
  regNoRule,
  rupeesRule,
  textRule,
} from '../../src/components/form/rules';

const weight = numberRule({ min: 0.1, max: 200_000 });

test.each([
  ['1,200', 1200],
  ['1,20,000', 120_000],
  ['१४', 14],
  ['12.5 ', 12.5],
])('%s is the number meant', (typed, meant) => {
  expect(weight.validateSync(typed)).toBe(meant);
});

test.each([
  ['12,5', 'The comma is unclear'],
  ['5 0', 'Write a number'],
  ['Infinity', 'Write a number'],
  [' ', 'Fill this in.'],
  ['0', 'at least 0.1'],
  ['200001', 'at most 2,00,000'],
])('"%s" is asked about', (typed, message) => {
  expect(() => weight.validateSync(typed)).toThrow(message);
});

test('the other rules cast to what the API stores', () => {
  expect(optionalNumberRule({ min: 1, max: 9 }).validateSync('')).toBeUndefined();
  expect(rupeesRule().validateSync('₹1,500/-')).toBe(1500);
  expect(() => rupeesRule().validateSync('1.005')).toThrow('at most 2 digits');
  expect(phoneRule.validateSync('98765 43210')).toBe('+919876543210');
  expect(regNoRule.validateSync('mh-15 ab 1234')).toBe('MH15AB1234');
  expect(textRule(2).validateSync(' कांदा ')).toBe('कांदा');
  expect(() => textRule(2).validateSync('abc')).toThrow('at most 2 characters');
  expect(() => choiceRule().validateSync('')).toThrow('Choose one.');
});
