import {
  hasExactWeight,
  suggestedWeightKg,
  totalGrams,
  UNITS,
  type Unit,
} from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';
import fc from 'fast-check';
import { validateYupSchema, yupToFormErrors } from 'formik';
import { describe, expect, test } from 'vitest';
import {
  blankRow,
  eachText,
  rowKg,
  rowsOf,
  settled,
  typedGrams,
  withEach,
  withName,
  withQuantity,
  withRowAdded,
  withUnit,
  withWeight,
  type ItemRow,
} from '../../src/components/items/item-rows';
import { loadFor, loadSchema, wireItems } from '../../src/components/items/load-form';
import { unlikelyItems } from '../../src/components/items/unlikely-weight';

const filled = (quantity: string, unit: Unit = 'bag', row = blankRow()) =>
  withQuantity(withUnit(withName(row, 'Onion'), unit), quantity);
const item = (quantity: number, unit: Unit, weightKg: number): NewItem => ({
  name: 'Onion',
  quantity,
  unit,
  weightKg,
});
const sent = (items: ItemRow[]) => wireItems(loadSchema.cast({ items, note: '' }).items);
const errorsOf = (items: ItemRow[]) =>
  validateYupSchema({ items, note: '' }, loadSchema).then(() => ({}), yupToFormErrors);

describe('a row', () => {
  test.each([
    ['14', 'bag', 700],
    ['१४', 'bag', 700],
    ['14', 'crate', 280],
    ['2.5 ', 'quintal', 250],
    ['1,200', 'kg', 1200],
    ['0.07', 'quintal', 7],
    ['12,5', 'kg', null],
    ['', 'bag', null],
  ] as const)('"%s" of %s weighs %s kg, whichever is given first', (quantity, unit, kg) => {
    expect(rowKg(withQuantity(withUnit(blankRow(), unit), quantity))).toBe(kg);
    expect(rowKg(withUnit(withQuantity(blankRow(), quantity), unit))).toBe(kg);
  });

  test('20 bags of 45 kg weigh 900 kg, whichever is given first', () => {
    expect(sent([withEach(filled('20'), '45')])).toEqual([item(20, 'bag', 900)]);
    expect(sent([filled('20', 'bag', withEach(blankRow(), '४५'))])).toEqual([item(20, 'bag', 900)]);
  });

  test('a total shows, and teaches, what one bag weighs', () => {
    const weighed = withWeight(withEach(filled('14'), '60'), '630');
    expect(eachText(weighed)).toBe('45');
    expect(rowKg(withQuantity(withQuantity(weighed, ''), '20'))).toBe(900);
    expect(rowKg(withQuantity(withWeight(weighed, ''), '20'))).toBe(1000);
  });

  test('a total that was typed first waits for the whole quantity, and then follows it', () => {
    const row = withQuantity(filled('3', 'crate', withWeight(blankRow(), '640')), '32');
    expect([rowKg(row), eachText(row)]).toEqual([640, '20']);
    expect(rowKg(withQuantity(settled(row), '16'))).toBe(320);
  });

  test('her own weight of one goes from bags to crates, and never to quintals', () => {
    const row = withEach(filled('10'), '22');
    expect(rowKg(withUnit(row, 'crate'))).toBe(220);
    expect(rowKg(withUnit(row, 'quintal'))).toBe(1000);
    expect(rowKg(withUnit(withUnit(row, 'kg'), 'bag'))).toBe(500);
  });

  test('a weight of one that cannot be read leaves no total to send', async () => {
    const row = withEach(filled('10'), '12,5');
    expect(rowKg(withQuantity(row, '11'))).toBeNull();
    expect(await errorsOf([row])).toMatchObject({
      items: [{ typedEach: expect.stringContaining('comma') }],
    });
  });

  test('a new row never takes the key of one that is there', () => {
    const rows = [7, 2].map((key) => ({ ...blankRow(), key }));
    expect([7, 2]).not.toContain(blankRow(rows).key);
  });

  test('after any edits, what is sent is what was shown, and kg and quintals are exact', async () => {
    const text = fc.constantFrom('', '1', '14', '2.5', '45', '630', '12,5');
    const edit = fc.oneof(
      fc.tuple(fc.constantFrom(withQuantity, withEach, withWeight), text).map(
        ([typed, value]) =>
          (row: ItemRow) =>
            typed !== withQuantity && hasExactWeight(row.unit) ? row : typed(row, value),
      ),
      fc.constantFrom(...UNITS).map((unit) => (row: ItemRow) => withUnit(row, unit)),
      fc.constant(settled),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { maxLength: 8 }), async (edits) => {
        const row = edits.reduce((before, next) => next(before), filled('3'));
        fc.pre(!('items' in (await errorsOf([row]))));
        const [{ quantity, unit, weightKg }] = sent([row]) as [NewItem];
        expect(totalGrams([{ weightKg }])).toBe(typedGrams([row]));
        if (hasExactWeight(unit)) expect(weightKg).toBe(suggestedWeightKg(quantity, unit));
        else expect(Number(eachText(row))).toBeCloseTo(weightKg / quantity, 2);
      }),
      { seed: 14, numRuns: 500 },
    );
  });
});

describe('a load', () => {
  test('quantities win over the weight that was searched for', () => {
    expect(typedGrams(loadFor(1000).items)).toBe(1_000_000);
    expect(typedGrams([filled('30', 'bag', loadFor(1000).items[0])])).toBe(1_500_000);
    const rows = [filled('6', 'bag', loadFor(730).items[0]), filled('4', 'crate')];
    expect(totalGrams(sent([...rows, filled('1.5', 'quintal')]))).toBe(530_000);
    expect(typedGrams(withRowAdded(loadFor(730).items))).toBe(0);
  });

  test('500 bags show their true weight and the limit', async () => {
    expect(typedGrams([filled('500')])).toBe(25_000_000);
    for (const row of [filled('500'), filled('250', 'quintal')]) {
      expect(await errorsOf([row])).toEqual({
        items: [{ weightKg: expect.stringContaining('One item can weigh at most 20,000 kg') }],
      });
    }
  });

  test('an unused row is ignored, and a half-written one is not', async () => {
    const rows = [blankRow(), filled('2'), withUnit(withName(blankRow(), ' '), 'kg')];
    expect(await errorsOf(rows)).toEqual({});
    expect(sent(rows)).toEqual([item(2, 'bag', 100)]);

    const needsName = expect.objectContaining({ name: 'Fill this in.' });
    expect(await errorsOf([blankRow(), blankRow()])).toEqual({ items: [needsName] });
    expect(await errorsOf([blankRow(), filled('2'), withWeight(blankRow(), '300')])).toEqual({
      items: [undefined, undefined, needsName],
    });
  });

  test('a draft fills the form only if it is the load that was searched for', () => {
    const draft = { items: [filled('2.7', 'quintal')], note: 'At the temple' };
    expect([loadFor(270, draft), loadFor(undefined, draft)]).toEqual([draft, draft]);

    const searched = loadFor(2000, draft);
    expect(searched).toEqual({ ...loadFor(2000), setAside: draft });
    expect(loadFor(900, searched).setAside).toEqual(draft);
    expect(loadFor(270, searched)).toEqual(draft);
    expect(loadFor(270, { items: [filled('1')] }, draft)).toEqual(draft);
  });

  test('a few bags or crates whose total is the weight of one are asked about', () => {
    const odd = [item(2, 'bag', 45), item(4, 'bag', 60), item(4, 'crate', 22)];
    const usual = [item(1, 'bag', 45), item(2, 'bag', 90), item(2, 'crate', 40)];
    expect(unlikelyItems([...usual, ...odd], [])).toEqual(odd);
  });

  test('an unlikely bag or crate is asked about, until she has stood by it', () => {
    const odd = [item(20, 'bag', 45), item(2, 'bag', 1800), item(10, 'crate', 20)];
    const usual = [item(20, 'bag', 900), item(10, 'crate', 50), item(1, 'kg', 1)];
    expect(unlikelyItems([...usual, ...odd], [])).toEqual(odd);
    expect(unlikelyItems(odd, [item(40, 'bag', 90)])).toEqual(odd.slice(1));
  });
});

describe('what the first release stored', () => {
  test.each([
    [{ quantity: '14', unit: 'bag', weightKg: '630', kgEach: 45 }, 630, '45'],
    [{ quantity: '32', unit: 'crate', weightKg: '640', kgEach: null }, 640, '20'],
    [{ quantity: '10', unit: 'quintal', weightKg: '10', kgEach: 100 }, 1000, '100'],
    [{ quantity: '500', unit: 'kg', weightKg: '5', kgEach: 1 }, 500, '1'],
  ] as const)('the row %j weighs %d kg', async (stored, kg, each) => {
    const row = { key: 1, name: 'Onion', ...stored };
    expect([typedGrams([row]), eachText(row)]).toEqual([kg * 1000, each]);
    expect(await errorsOf([row])).toEqual({});
    expect(sent([row])).toEqual([item(Number(stored.quantity), stored.unit, kg)]);
  });

  test('a remembered load is sent as it was, but for kg and quintals that were not exact', () => {
    const remembered = fc.record({
      name: fc.constant('Onion'),
      unit: fc.constantFrom(...UNITS),
      quantity: fc.integer({ min: 1, max: 200 }),
      weightKg: fc.integer({ min: 100, max: 20_000_000 }).map((grams) => grams / 1000),
    });
    fc.assert(
      fc.property(fc.array(remembered, { maxLength: 50 }), (items) => {
        const right = items.map(({ quantity, unit, weightKg }) =>
          item(quantity, unit, { kg: quantity, quintal: quantity * 100 }[unit as 'kg'] ?? weightKg),
        );
        expect(sent(rowsOf(items))).toEqual(right);
        expect(typedGrams(rowsOf(items))).toBe(totalGrams(right));
      }),
      { seed: 14 },
    );
  });
});
