import {
  hasExactWeight,
  parseNumber,
  suggestedWeightKg,
  toGrams,
  toKg,
  type Unit,
} from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';

/** One row of the load, as typed. Drafts and queued forms store it on phones. */
export interface ItemRow {
  /** Stays with the row when one above it is removed. */
  key: number;
  name: string;
  quantity: string;
  unit: Unit;
  /** The row's total. Read it with `rowKg`, since kg and quintals go by their quantity. */
  weightKg: string;
  /** The weight of one unit. While it is null, a new quantity leaves the total as it was typed. */
  kgEach: number | null;
  /** Set while the weight of one was typed later than the total. */
  typedEach?: string;
}

const DEFAULT_UNIT: Unit = 'bag';

export const usualKg = (unit: Unit): number => suggestedWeightKg(1, unit);

function positive(typed: string | undefined): number | null {
  const parsed = parseNumber(typed ?? '');
  return parsed.ok && parsed.value > 0 ? parsed.value : null;
}

export function blankRow(others: readonly ItemRow[] = []): ItemRow {
  const key = Math.max(0, ...others.map((row) => row.key)) + 1;
  const kgEach = usualKg(DEFAULT_UNIT);
  return { key, name: '', quantity: '', unit: DEFAULT_UNIT, weightKg: '', kgEach };
}

/** A weight that came from the search does not begin a row. One that was typed does. */
export function isBegun({ name, quantity, weightKg, kgEach }: ItemRow): boolean {
  return !!name?.trim() || !!quantity?.trim() || (!!weightKg && kgEach === null);
}

/** A row that was never begun is ignored, unless the load would then have none. */
export function rowsInUse(rows: readonly ItemRow[]): boolean[] {
  const begun = rows.map(isBegun);
  return begun.includes(true) ? begun : rows.map((_, index) => index === 0);
}

/** Null while it cannot be read. */
export function rowKg({ quantity, unit, weightKg }: ItemRow): number | null {
  if (!quantity || !hasExactWeight(unit)) return positive(weightKg);
  const count = positive(quantity);
  return count && suggestedWeightKg(count, unit);
}

function shareOfTotal({ quantity, weightKg }: ItemRow): number | null {
  const [count, kg] = [positive(quantity), positive(weightKg)];
  return count && kg && kg / count;
}

/** What the box for the weight of one bag or crate shows. */
export function eachText(row: ItemRow): string {
  const kg = row.kgEach ?? shareOfTotal(row);
  return row.typedEach ?? (kg === null ? '' : String(toKg(toGrams(kg))));
}

function withTotal(row: ItemRow): ItemRow {
  const count = positive(row.quantity);
  const weightKg = count && row.kgEach ? String(toKg(toGrams(count * row.kgEach))) : '';
  return { ...row, weightKg };
}

export const withName = (row: ItemRow, name: string): ItemRow => ({ ...row, name });

export function withQuantity(row: ItemRow, quantity: string): ItemRow {
  const keepsTotal = row.kgEach === null && !hasExactWeight(row.unit);
  return keepsTotal ? { ...row, quantity } : withTotal({ ...row, quantity });
}

/** A weight of her own goes with her from bags to crates. A usual one changes with the unit. */
export function withUnit(row: ItemRow, unit: Unit): ItemRow {
  const isHerOwn = row.kgEach !== usualKg(row.unit) || row.typedEach !== undefined;
  if (isHerOwn && !hasExactWeight(row.unit) && !hasExactWeight(unit)) return { ...row, unit };
  const changed = { ...row, unit, kgEach: usualKg(unit), typedEach: undefined };
  return row.quantity === '' ? changed : withTotal(changed);
}

export function withEach(row: ItemRow, typedEach: string): ItemRow {
  return withTotal({ ...row, typedEach, kgEach: positive(typedEach) });
}

/** A farmer whose 14 bags weigh 630 kg has 45 kg bags, so 20 of them then weigh 900. */
export function withWeight(row: ItemRow, weightKg: string): ItemRow {
  const weighed = { ...row, weightKg, typedEach: undefined };
  return { ...weighed, kgEach: weightKg === '' ? usualKg(row.unit) : shareOfTotal(weighed) };
}

/** A total that was typed first waits for the whole quantity, and follows it from then on. */
export function settled(row: ItemRow): ItemRow {
  const kgEach = row.kgEach ?? shareOfTotal(row);
  return kgEach === row.kgEach ? row : { ...row, kgEach };
}

/** The weight that was searched for stands only until a quantity, or another row, says better. */
export function withRowAdded(rows: readonly ItemRow[]): ItemRow[] {
  const typed = rows.map((row) =>
    row.quantity === '' && row.kgEach !== null ? withTotal(row) : row,
  );
  return [...typed, blankRow(rows)];
}

export function rowsOf(items: readonly NewItem[]): ItemRow[] {
  return items.map(({ name, quantity, unit, weightKg }, key) => {
    const row = withQuantity(withUnit({ ...blankRow(), key, name }, unit), String(quantity));
    return hasExactWeight(unit) ? row : withWeight(row, String(weightKg));
  });
}

/** The weight so far, however far over a limit. A weight that cannot be read counts as none. */
export function typedGrams(rows: readonly ItemRow[]): number {
  return rows.reduce((grams, row) => grams + toGrams(rowKg(row) ?? 0), 0);
}
