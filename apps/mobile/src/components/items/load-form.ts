import { groupDigits, hasExactWeight, LIMITS, toGrams, type Unit } from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';
import { array, object } from 'yup';
import { i18n } from '../../i18n';
import {
  choiceRule,
  numberRule,
  optionalNumberRule,
  optionalTextRule,
  textRule,
} from '../form/rules';
import { blankRow, isBegun, rowKg, rowsInUse, typedGrams, type ItemRow } from './item-rows';

export interface Load {
  items: ItemRow[];
  note: string;
}

/** The part that the forms of both kinds of hire share. */
export interface LoadForm extends Load {
  /** A half-written load that gave way to this one, and is still on offer. */
  setAside?: Load;
}

export const SHARED_LOAD_DRAFT = 'shared-load';

export const EMPTY_LOAD: LoadForm = { items: [blankRow()], note: '' };

/**
 * The load for a search: the first half-written one that weighs what was searched for. If none
 * does, it starts from that weight, with the first set aside.
 */
export function loadFor(
  searchedKg: number | undefined,
  ...drafts: (Partial<LoadForm> | undefined)[]
): LoadForm {
  const begun = drafts
    .flatMap((draft) => [draft, draft?.setAside])
    .map((load): Load => ({ items: load?.items ?? EMPTY_LOAD.items, note: load?.note ?? '' }))
    .filter(({ items, note }) => items.some(isBegun) || note !== '');
  if (!searchedKg) return begun[0] ?? EMPTY_LOAD;

  const fresh = { items: [{ ...blankRow(), weightKg: String(searchedKg) }], note: '' };
  const same = begun.find(({ items }) => typedGrams(items) === toGrams(searchedKg));
  return same ?? (begun[0] ? { ...fresh, setAside: begun[0] } : fresh);
}

const LEAST_QUANTITY = 0.001;

export const rowSchema = object({
  name: textRule(LIMITS.itemNameChars),
  quantity: numberRule({ min: LEAST_QUANTITY, max: LIMITS.itemQuantity }),
  unit: choiceRule<Unit>(),
  typedEach: optionalNumberRule({ min: LEAST_QUANTITY, max: LIMITS.maxItemKg }),
  weightKg: numberRule({ min: LIMITS.minItemKg, max: LIMITS.maxItemKg }).max(LIMITS.maxItemKg, () =>
    i18n.t('load.items.rowLimit', { most: groupDigits(String(LIMITS.maxItemKg)) }),
  ),
}).transform((row: ItemRow | undefined) =>
  row && hasExactWeight(row.unit) ? { ...row, weightKg: rowKg(row) ?? undefined } : row,
);

export const loadSchema = object({
  // An unused row leaves a gap, so that each error keeps the place of its row.
  items: array(rowSchema.optional().default(undefined))
    .required()
    .transform((rows: ItemRow[]) =>
      rowsInUse(rows).map((inUse, index) => (inUse ? rows[index] : undefined)),
    ),
  note: optionalTextRule(LIMITS.noteChars),
});

/** Leaves out the unused rows, and what only the form needs. */
export function wireItems(rows: readonly (NewItem | undefined)[]): NewItem[] {
  return rows
    .filter((row) => row !== undefined)
    .map(({ name, quantity, unit, weightKg }) => ({ name, quantity, unit, weightKg }));
}
