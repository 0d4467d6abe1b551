import { useFormikContext } from 'formik';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Input, type InputHandle, type InputProps } from './Input';
import { useFormField } from './useFormField';

export interface TextFieldProps extends Omit<InputProps, 'value' | 'error' | 'ref'> {
  name: string;
}

/** The sets of errors whose first wrong field has been brought into view. */
const answered = new WeakSet<object>();

export function TextField({ name, onChangeText, ...input }: TextFieldProps): ReactElement {
  const { value, error, setValue, touch } = useFormField<string | undefined>(name);
  const { errors, submitCount, isSubmitting } = useFormikContext();
  const box = useRef<InputHandle>(null);
  const seenSubmits = useRef(submitCount);

  useEffect(() => {
    if (isSubmitting || seenSubmits.current === submitCount) return;
    seenSubmits.current = submitCount;
    if (!error || answered.has(errors)) return;
    answered.add(errors);
    box.current?.focus();
    queueMicrotask(() => answered.delete(errors));
  }, [error, errors, isSubmitting, submitCount]);

  const change = useCallback(
    (text: string) => {
      setValue(text);
      onChangeText?.(text);
    },
    [onChangeText, setValue],
  );
  return (
    <Input
      {...input}
      ref={box}
      value={value ?? ''}
      error={error}
      onChangeText={change}
      onBlur={touch}
    />
  );
}

/** Keeps the text as typed. `numberRule` reads it. */
export function NumberField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" autoComplete="off" {...props} />;
}
