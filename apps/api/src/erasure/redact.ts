/** Stands where a text may not be empty. */
export const REMOVED = '—';

/** About 11 km. */
export const coarse = (degrees: number): number => Math.round(degrees * 10) / 10;

const REPLACEMENTS = new Map<string, string | null | undefined>([
  ['name', ''],
  ['note', ''],
  ['regNo', ''],
  ['label', REMOVED],
  ['devanagari', undefined],
  ['phone', null],
  ['invitedPhone', null],
]);

/**
 * A replacer for JSON.stringify that takes everyone's texts and positions out of a stored reply,
 * and leaves its shape, ids and outcome. An old reply does not say who typed what.
 */
export function redact(field: string, value: unknown): unknown {
  if (typeof value === 'number' && (field === 'lat' || field === 'lng')) return coarse(value);
  return typeof value === 'string' && REPLACEMENTS.has(field) ? REPLACEMENTS.get(field) : value;
}
