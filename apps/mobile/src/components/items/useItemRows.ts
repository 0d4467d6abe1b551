import { getIn, useFormikContext, type FormikErrors } from 'formik';
import { useMemo, useState } from 'react';
import { showsError } from '../form/useFormField';
import type { ItemRow } from './item-rows';
import type { LoadForm } from './load-form';

const TYPED_FIELDS = ['name', 'quantity', 'weightKg'] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];

export interface RowActions {
  change: (index: number, row: ItemRow, validate: boolean) => void;
  leave: (index: number, field: TypedField) => void;
  remove: (index: number) => void;
}

/** Plain values only, so that a memoised row can tell that nothing has changed. */
export type RowState = { [Field in TypedField as `${Field}Error`]: string | undefined } & {
  /** It has an error, shown or not, so each key must check it again. */
  wrong: boolean;
  /** The field to which a failed submit moves the cursor, and the number of that submit. */
  focusField?: TypedField;
  focusAfterSubmit?: number;
};

interface ItemRowsForm {
  rows: ItemRow[];
  setRows: (rows: ItemRow[]) => void;
  actions: RowActions;
  stateOf: (row: ItemRow, index: number) => RowState;
}

interface Focus {
  submit: number;
  key?: number;
  field?: TypedField;
}

function without<Entry>(list: Entry[] | undefined, index: number): Entry[] {
  return Array.from(list ?? []).filter((_, each) => each !== index);
}

/** The form's one listener for all rows. With a listener in each box, a key woke all 120 of them. */
export function useItemRows(): ItemRowsForm {
  const form = useFormikContext<LoadForm>();
  const { values, errors, touched, submitCount, isSubmitting } = form;
  const { setFieldValue, setFieldTouched, setFormikState } = form;
  const rowErrors = (errors.items ?? []) as (FormikErrors<ItemRow> | undefined)[];

  const [focus, setFocus] = useState<Focus>({ submit: submitCount });
  if (!isSubmitting && focus.submit !== submitCount) {
    const index = rowErrors.findIndex(Boolean);
    const field = TYPED_FIELDS.find((each) => rowErrors[index]?.[each]);
    setFocus({ submit: submitCount, key: values.items[index]?.key, field });
  }

  const actions = useMemo<RowActions>(
    () => ({
      change: (index, row, validate) => void setFieldValue(`items.${index}`, row, validate),
      leave: (index, field) => void setFieldTouched(`items.${index}.${field}`),
      remove: (index) =>
        setFormikState((state) => {
          const { items: before, ...others } = state.errors;
          const left = without(before as FormikErrors<ItemRow>[] | undefined, index);
          return {
            ...state,
            values: { ...state.values, items: without(state.values.items, index) },
            touched: { ...state.touched, items: without(state.touched.items, index) },
            errors: left.some(Boolean) ? { ...others, items: left } : others,
          };
        }),
    }),
    [setFieldValue, setFieldTouched, setFormikState],
  );

  const stateOf = (row: ItemRow, index: number): RowState => {
    const own = rowErrors[index];
    const shown = (field: TypedField): string | undefined =>
      own && showsError(getIn(touched, ['items', String(index), field]), row[field], submitCount)
        ? own[field]
        : undefined;
    return {
      wrong: !!own,
      nameError: shown('name'),
      quantityError: shown('quantity'),
      weightKgError: shown('weightKg'),
      ...(focus.key === row.key && { focusField: focus.field, focusAfterSubmit: focus.submit }),
    };
  };
  return {
    rows: values.items,
    setRows: (rows) => void setFieldValue('items', rows),
    actions,
    stateOf,
  };
}
