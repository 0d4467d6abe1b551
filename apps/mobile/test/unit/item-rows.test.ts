import { totalGrams, UNITS } from '@rural-cargo/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  blankRow,
  rowsOf,
  typedGrams,
  withQuantity,
  withUnit,
  withWeight,
} from '../../src/components/items/item-rows';

test.each([
  ['14', 'bag', '700'],
  ['१४', 'bag', '700'],
  ['14', 'crate', '280'],
  ['2.5 ', 'quintal', '250'],
  ['1,200', 'kg', '1200'],
  ['0.07', 'quintal', '7'],
  ['12,5', 'kg', ''],
  ['', 'bag', ''],
] as const)('"%s" of %s suggests "%s" kg, whichever is given first', (quantity, unit, weightKg) => {
  expect(withQuantity(withUnit(blankRow(), unit), quantity).weightKg).toBe(weightKg);
  expect(withUnit(withQuantity(blankRow(), quantity), unit).weightKg).toBe(weightKg);
});

test("a corrected weight teaches the row what the farmer's bags weigh", () => {
  const weighed = withWeight(withQuantity(blankRow(), '14'), '630');
  expect(withQuantity(withQuantity(weighed, ''), '20').weightKg).toBe('900');
  expect(withQuantity(withWeight(weighed, ''), '20').weightKg).toBe('1000');
});

test('a weight that was typed first is not written over by a guess', () => {
  const weighed = withWeight(blankRow(), '640');
  expect(withQuantity(withUnit(weighed, 'crate'), '30').weightKg).toBe('640');
  expect(withQuantity(withUnit(weighed, 'quintal'), '6').weightKg).toBe('600');
});

test('a new row never takes the key of one that is there', () => {
  const rows = [7, 2].map((key) => ({ ...blankRow(), key }));
  expect([7, 2]).not.toContain(blankRow(rows).key);
});

test('a remembered load weighs in the form what it weighed on the server', () => {
  const item = fc.record({
    name: fc.constant('Onion'),
    unit: fc.constantFrom(...UNITS),
    quantity: fc.integer({ min: 1, max: 1000 }),
    weightKg: fc.integer({ min: 100, max: 20_000_000 }).map((grams) => grams / 1000),
  });
  fc.assert(
    fc.property(fc.array(item, { maxLength: 50 }), (items) => {
      expect(typedGrams(rowsOf(items))).toBe(totalGrams(items));
    }),
    { seed: 14 },
  );
});
