import { getIn, useFormikContext } from 'formik';
import { useCallback } from 'react';

interface FormField<Value> {
  value: Value;
  /** Set once the field was left or the form was submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  touch: () => void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const { values, errors, touched, submitCount, setFieldValue, setFieldTouched } =
    useFormikContext();
  const error: unknown = getIn(errors, name);
  const value: Value = getIn(values, name);
  // An empty field is not scolded on leaving it: the note would move the control being tapped.
  const shown = getIn(touched, name) && (submitCount > 0 || value !== '');
  return {
    value,
    error: shown && typeof error === 'string' ? error : undefined,
    setValue: useCallback((next) => void setFieldValue(name, next), [name, setFieldValue]),
    touch: useCallback(() => void setFieldTouched(name, true, false), [name, setFieldTouched]),
  };
}
