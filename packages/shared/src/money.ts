export function toPaise(rupees: number): number {
  return Math.round(rupees * 100);
}

export function toRupees(paise: number): number {
  return paise / 100;
}

export function isWholePaise(rupees: number): boolean {
  return Math.abs(rupees * 100 - toPaise(rupees)) < 1e-6;
}

export function sharedFarePaise(paisePerKg: number, grams: number): number {
  return Math.round((paisePerKg * grams) / 1000);
}

/** The same in the wire's rupees, as the app shows it and sends it back. */
export function sharedFare(ratePerKg: number, grams: number): number {
  return toRupees(sharedFarePaise(toPaise(ratePerKg), grams));
}

interface PresetRates {
  paisePerKm: number;
  paisePerKg: number;
}

export function presetFarePaise(rates: PresetRates, roadKm: number, grams: number): number {
  const metres = Math.round(roadKm * 1000);
  return Math.round((rates.paisePerKm * metres + rates.paisePerKg * grams) / 1000);
}

/** The tax that a total already includes. */
export function includedTaxPaise(totalPaise: number, taxPercent: number): number {
  return Math.round((totalPaise * taxPercent) / (100 + taxPercent));
}

/** Lakh grouping, written out because a phone's locale data may lack it: 1,20,000.5 */
export function groupDigits(decimal: string): string {
  return decimal.replace(/\d+/, (whole) => whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,'));
}

/** ₹2,400, or ₹2,400.50 when there are paise. */
export function formatRupees(rupees: number): string {
  const paise = Math.abs(toPaise(rupees));
  const digits = groupDigits(toRupees(paise).toFixed(paise % 100 === 0 ? 0 : 2));
  return `${rupees < 0 && paise > 0 ? '-' : ''}₹${digits}`;
}
