import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatRupees,
  includedTaxPaise,
  isWholePaise,
  LIMITS,
  parseNumber,
  presetFarePaise,
  sharedFarePaise,
  toPaise,
  toRupees,
  totalGrams,
} from '../src';

const SEEDED = { seed: 2027, numRuns: 2000 };
const paise = fc.integer({ min: 0, max: LIMITS.amount * 100 });
const grams = fc.integer({ min: 100, max: LIMITS.capacityKg * 1000 });
const rate = (most: number) => fc.integer({ min: 0, max: most * 100 });
const thousandthsRounded = (exact: bigint) => Number((exact + 500n) / 1000n);

test('paise survive the wire and the screen', () => {
  fc.assert(
    fc.property(paise, (amount) => {
      const rupees = JSON.parse(JSON.stringify(toRupees(amount)));
      expect(isWholePaise(rupees)).toBe(true);
      expect(toPaise(rupees)).toBe(amount);
      expect(parseNumber(formatRupees(rupees))).toEqual({ ok: true, value: rupees });
    }),
    SEEDED,
  );
});

test('a fare is the exact product, rounded once', () => {
  const metres = fc.integer({ min: 1, max: 60_000 }).map((tenths) => tenths * 100);
  fc.assert(
    fc.property(
      rate(LIMITS.ratePerKm),
      rate(LIMITS.ratePerKg),
      metres,
      grams,
      (paisePerKm, paisePerKg, road, load) => {
        const byWeight = BigInt(paisePerKg) * BigInt(load);
        expect(sharedFarePaise(paisePerKg, load)).toBe(thousandthsRounded(byWeight));
        expect(presetFarePaise({ paisePerKm, paisePerKg }, road / 1000, load)).toBe(
          thousandthsRounded(byWeight + BigInt(paisePerKm) * BigInt(road)),
        );
      },
    ),
    SEEDED,
  );
});

test('tax is carved out of the total', () => {
  expect(includedTaxPaise(210_000, 5)).toBe(10_000);
  fc.assert(
    fc.property(paise, fc.integer({ min: 0, max: 50 }), (total, percent) => {
      const tax = includedTaxPaise(total, percent);
      expect(Math.abs(((total - tax) * percent) / 100 - tax)).toBeLessThan(1);
    }),
    SEEDED,
  );
});

test('weights add up without drift', () => {
  expect(totalGrams([{ weightKg: 0.1 }, { weightKg: 0.2 }])).toBe(300);
});

test.each([
  [2400, '₹2,400'],
  [120_000.5, '₹1,20,000.50'],
  [12_345_678, '₹1,23,45,678'],
  [-150, '-₹150'],
])('%d is shown as %s', (rupees, shown) => expect(formatRupees(rupees)).toBe(shown));

test('a third decimal is not money', () => expect(isWholePaise(1.255)).toBe(false));
