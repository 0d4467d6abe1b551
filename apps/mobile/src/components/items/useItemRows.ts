import { LIMITS } from '@rural-cargo/shared';
import {
  getIn,
  setIn,
  useFormikContext,
  validateYupSchema,
  yupToFormErrors,
  type FormikErrors,
  type FormikState,
} from 'formik';
import { useMemo, useState } from 'react';
import { showsError } from '../form/useFormField';
import { rowKg, rowsInUse, settled, type ItemRow } from './item-rows';
import { rowSchema, type LoadForm } from './load-form';

const TYPED_FIELDS = ['name', 'quantity', 'typedEach', 'weightKg'] as const;
export type TypedField = (typeof TYPED_FIELDS)[number];

export interface RowActions {
  change: (index: number, edit: (row: ItemRow) => ItemRow) => void;
  leave: (index: number, field: TypedField) => void;
  remove: (index: number) => void;
}

/** Plain values only, so that a memoised row can tell that nothing has changed. */
export type RowState = { [Field in TypedField as `${Field}Error`]: string | undefined } & {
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

type State = FormikState<LoadForm>;
type RowErrors = (FormikErrors<ItemRow> | undefined)[];

const rowErrorsIn = ({ errors }: State): RowErrors => (errors.items ?? []) as RowErrors;

function without<Entry>(list: Entry[] | undefined, index: number): Entry[] {
  return Array.from(list ?? []).filter((_, each) => each !== index);
}

function withRowErrors(state: State, found: RowErrors): State {
  const rowErrors = rowsInUse(state.values.items).map((inUse, index) =>
    inUse ? found[index] : undefined,
  );
  return setIn(state, 'errors.items', rowErrors.some(Boolean) ? rowErrors : undefined);
}

function errorsOf(row: ItemRow): RowErrors[number] {
  try {
    void validateYupSchema(row, rowSchema, true);
    return undefined;
  } catch (failure) {
    return yupToFormErrors(failure);
  }
}

/** Checks the one row. Formik's own check would go through all forty at each key. */
function withEditedRow(state: State, index: number, edit: (row: ItemRow) => ItemRow): State {
  const before = state.values.items[index];
  if (!before) return state;
  const row = edit(before);
  const rowErrors = [...rowErrorsIn(state)];
  rowErrors[index] = errorsOf(row);
  return withRowErrors(setIn(state, `values.items.${index}`, row), rowErrors);
}

function withoutRow(state: State, index: number): State {
  const values = { ...state.values, items: without(state.values.items, index) };
  const touched = { ...state.touched, items: without(state.touched.items, index) };
  return withRowErrors({ ...state, values, touched }, without(rowErrorsIn(state), index));
}

/** The form's one listener for all rows, so that a key wakes no other box. */
export function useItemRows(): ItemRowsForm {
  const form = useFormikContext<LoadForm>();
  const { values, touched, submitCount, isSubmitting, setFieldValue, setFormikState } = form;
  const rowErrors = rowErrorsIn(form);

  const [focus, setFocus] = useState<Focus>({ submit: submitCount });
  if (!isSubmitting && focus.submit !== submitCount) {
    const index = rowErrors.findIndex(Boolean);
    const field = TYPED_FIELDS.find((each) => rowErrors[index]?.[each]);
    setFocus({ submit: submitCount, key: values.items[index]?.key, field });
  }

  const actions = useMemo<RowActions>(
    () => ({
      change: (index, edit) => setFormikState((state) => withEditedRow(state, index, edit)),
      leave: (index, field) =>
        setFormikState((state) =>
          withEditedRow(setIn(state, `touched.items.${index}.${field}`, true), index, settled),
        ),
      remove: (index) => setFormikState((state) => withoutRow(state, index)),
    }),
    [setFormikState],
  );

  const stateOf = (row: ItemRow, index: number): RowState => {
    const own = rowErrors[index];
    const shown = (field: TypedField): string | undefined =>
      own && showsError(getIn(touched, ['items', String(index), field]), row[field], submitCount)
        ? own[field]
        : undefined;
    const [quantityError, typedEachError] = [shown('quantity'), shown('typedEach')];
    // The total is mostly worked out, so nobody leaves its box, and its cause may be shown already.
    const totalError = (): string | undefined => {
      if ((rowKg(row) ?? 0) > LIMITS.maxItemKg) return errorsOf(row)?.weightKg;
      return quantityError || typedEachError ? undefined : shown('weightKg');
    };
    return {
      nameError: shown('name'),
      quantityError,
      typedEachError,
      weightKgError: totalError(),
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
