import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';

interface FormField<Value> {
  value: Value;
  /** Set once the field was left or the form was submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  touch: () => void;
}

/** An empty field is not scolded on leaving it: the note would move the control being tapped. */
export function showsError(touched: unknown, value: unknown, submitCount: number): boolean {
  return !!touched && (submitCount > 0 || value !== '');
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { values, errors, touched, submitCount, setFieldValue, setFieldTouched } =
    useFormikContext();
  const error: unknown = getIn(errors, name);
  const value: Value = getIn(values, name);
  const shown = showsError(getIn(touched, name), value, submitCount);
  return {
    value,
    error: shown && typeof error === 'string' ? error : undefined,
    setValue: useCallback((next) => void setFieldValue(name, next), [name, setFieldValue]),
    touch: useCallback(() => void setFieldTouched(name, true, false), [name, setFieldTouched]),
  };
}
