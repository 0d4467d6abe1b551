import {
  LIMITS,
  parseNumber,
  suggestedWeightKg,
  toGrams,
  toKg,
  type Unit,
} from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';

/** One row of the load, as typed. */
export interface ItemRow {
  /** Stays with the row when one above it is removed. */
  key: number;
  name: string;
  quantity: string;
  unit: Unit;
  weightKg: string;
  /** The weight of one unit. Null keeps a weight that was typed before any quantity. */
  kgEach: number | null;
}

const DEFAULT_UNIT: Unit = 'bag';

export const usualKg = (unit: Unit): number => suggestedWeightKg(1, unit);

/** Bags and crates differ. A kg and a quintal do not. */
export const isGuessed = (unit: Unit): boolean => unit === 'bag' || unit === 'crate';

function positive(typed: string): number | null {
  const parsed = parseNumber(typed);
  return parsed.ok && parsed.value > 0 ? parsed.value : null;
}

export function blankRow(others: readonly ItemRow[] = []): ItemRow {
  const key = Math.max(0, ...others.map((row) => row.key)) + 1;
  const kgEach = usualKg(DEFAULT_UNIT);
  return { key, name: '', quantity: '', unit: DEFAULT_UNIT, weightKg: '', kgEach };
}

/** A weight alone may have come from the search. */
export const isBegun = ({ name, quantity }: ItemRow): boolean => name !== '' || quantity !== '';

export const withName = (row: ItemRow, name: string): ItemRow => ({ ...row, name });

export function withQuantity(row: ItemRow, quantity: string): ItemRow {
  if (row.kgEach === null) return { ...row, quantity };
  const count = positive(quantity);
  const weightKg = count === null ? '' : String(toKg(toGrams(count * row.kgEach)));
  return { ...row, quantity, weightKg };
}

export function withUnit(row: ItemRow, unit: Unit): ItemRow {
  if (unit === row.unit) return row;
  const kgEach = row.kgEach === null && isGuessed(unit) ? null : usualKg(unit);
  const changed = { ...row, unit, kgEach };
  return row.quantity === '' ? changed : withQuantity(changed, row.quantity);
}

/** A farmer whose 14 bags weigh 630 kg has 45 kg bags, so 20 of them then suggest 900. */
export function withWeight(row: ItemRow, weightKg: string): ItemRow {
  const [count, kg] = [positive(row.quantity), positive(weightKg)];
  if (kg === null || !isGuessed(row.unit)) return { ...row, weightKg, kgEach: usualKg(row.unit) };
  return { ...row, weightKg, kgEach: count === null ? null : kg / count };
}

export function rowsOf(items: readonly NewItem[]): ItemRow[] {
  return items.map(({ name, quantity, unit, weightKg }, key) =>
    withWeight({ ...blankRow(), key, name, unit, quantity: String(quantity) }, String(weightKg)),
  );
}

/** The weight so far. A weight that cannot be read or is out of range counts as none. */
export function typedGrams(rows: readonly ItemRow[]): number {
  return rows.reduce((grams, { weightKg }) => {
    const kg = positive(weightKg) ?? 0;
    return grams + (kg <= LIMITS.maxItemKg ? toGrams(kg) : 0);
  }, 0);
}
