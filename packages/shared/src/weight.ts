import type { Unit } from './vocabulary';

export function toGrams(kg: number): number {
  return Math.round(kg * 1000);
}

export function toKg(grams: number): number {
  return grams / 1000;
}

export function totalGrams(items: readonly { weightKg: number }[]): number {
  return items.reduce((sum, item) => sum + toGrams(item.weightKg), 0);
}

/** Exact for kg and quintal; the usual weight for a bag or a crate. */
const KG_PER_UNIT: Record<Unit, number> = { kg: 1, quintal: 100, bag: 50, crate: 20 };

export function suggestedWeightKg(quantity: number, unit: Unit): number {
  return toKg(toGrams(quantity * KG_PER_UNIT[unit]));
}

/** A kg or a quintal always weighs the same. A bag or a crate weighs what its owner says. */
export function hasExactWeight(unit: Unit): unit is 'kg' | 'quintal' {
  return unit === 'kg' || unit === 'quintal';
}
