import type { ReactElement } from 'react';
import { Input } from './Input';
import { maskPhone } from './phone-mask';
import type { TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

export function PhoneField({ name, ...input }: Omit<TextFieldProps, 'onChangeText'>): ReactElement {
  const { value, error, setValue, touch } = useFormField<string>(name);
  return (
    <Input
      prefix="+91"
      inputMode="tel"
      {...input}
      value={value}
      error={error}
      onChangeText={(typed) => setValue(maskPhone(typed))}
      onBlur={touch}
    />
  );
}
