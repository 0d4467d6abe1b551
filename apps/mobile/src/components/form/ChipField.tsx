import type { ReactElement } from 'react';
import { ChipGroup, type Option } from '../ui';
import { Field, type FieldProps } from './Field';
import { useFormField } from './useFormField';

interface Props<Value> extends Omit<FieldProps, 'error'> {
  name: string;
  options: readonly Option<Value>[];
  fill?: boolean;
  onChange?: (pressed: Value) => void;
}

/** One of the options, or several when the field's value is an array. */
export function ChipField<Value extends string | number>({
  name,
  options,
  fill,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value | Value[] | undefined>(name);
  const choose = (pressed: Value): void => {
    if (!Array.isArray(value)) setValue(pressed);
    else if (value.includes(pressed)) setValue(value.filter((other) => other !== pressed));
    else setValue([...value, pressed]);
    onChange?.(pressed);
  };
  return (
    <Field {...field} error={error}>
      <ChipGroup
        label={field.label}
        options={options}
        value={value}
        onChange={choose}
        fill={fill}
      />
    </Field>
  );
}
