import { toGrams, toKg, type Unit } from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';

/**
 * Outside `least` to `most` for one, or under `leastTotal` for several, the weight of one was most
 * likely given for the total, or the reverse.
 */
const LIKELY_KG: Partial<Record<Unit, { least: number; most: number; leastTotal: number }>> = {
  bag: { least: 10, most: 120, leastTotal: 70 },
  crate: { least: 4, most: 50, leastTotal: 30 },
};

export const kgOfOne = ({ weightKg, quantity }: NewItem): number =>
  toKg(toGrams(weightKg / quantity));

function isUnlikely(item: NewItem): boolean {
  const likely = LIKELY_KG[item.unit];
  if (!likely) return false;
  const isWeightOfOne = item.quantity >= 2 && item.weightKg < likely.leastTotal;
  return isWeightOfOne || kgOfOne(item) < likely.least || kgOfOne(item) > likely.most;
}

/** The items to ask about. Bags like those that she has stood by before are not among them. */
export function unlikelyItems(items: readonly NewItem[], vouched: readonly NewItem[]): NewItem[] {
  const isVouched = (item: NewItem): boolean =>
    vouched.some(
      (known) =>
        known.name === item.name && known.unit === item.unit && kgOfOne(known) === kgOfOne(item),
    );
  return items.filter((item) => isUnlikely(item) && !isVouched(item));
}
