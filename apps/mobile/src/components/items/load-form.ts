import { LIMITS, type Unit } from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';
import { array, object } from 'yup';
import { choiceRule, numberRule, optionalTextRule, textRule } from '../form';
import { blankRow, withWeight, type ItemRow } from './item-rows';

/** The part that the forms of both kinds of hire share. */
export interface LoadForm {
  items: ItemRow[];
  note: string;
}

export const SHARED_LOAD_DRAFT = 'shared-load';

export const EMPTY_LOAD: LoadForm = { items: [blankRow()], note: '' };

/** Starts from the weight that was searched for, if there was one. */
export function loadWeighing(kg: number | undefined): LoadForm {
  return kg ? { ...EMPTY_LOAD, items: [withWeight(blankRow(), String(kg))] } : EMPTY_LOAD;
}

const LEAST_QUANTITY = 0.001;

export const rowSchema = object({
  name: textRule(LIMITS.itemNameChars),
  quantity: numberRule({ min: LEAST_QUANTITY, max: LIMITS.itemQuantity }),
  unit: choiceRule<Unit>(),
  weightKg: numberRule({ min: LIMITS.minItemKg, max: LIMITS.maxItemKg }),
});

export const loadSchema = object({
  items: array(rowSchema).required(),
  note: optionalTextRule(LIMITS.noteChars),
});

/** Leaves out what only the form needs. */
export function wireItems(rows: readonly NewItem[]): NewItem[] {
  return rows.map(({ name, quantity, unit, weightKg }) => ({ name, quantity, unit, weightKg }));
}
