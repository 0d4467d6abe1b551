import { parseNumber } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { NumberField, useFormField } from '../form';
import type { TextFieldProps } from '../form/TextField';
import { ChipGroup, Stack } from '../ui';

/** What a number field holds so far, for a figure that follows the typing. */
export function typedNumber(typed: string): number {
  const parsed = parseNumber(typed);
  return parsed.ok ? parsed.value : 0;
}

interface Props extends TextFieldProps {
  suggestions: readonly number[];
  format: (value: number) => string;
}

/** A number field with its usual answers as chips. */
export function SuggestedNumberField({ suggestions, format, ...field }: Props): ReactElement {
  const { value, setValue } = useFormField<string>(field.name);
  return (
    <Stack gap="sm">
      <NumberField {...field} />
      {suggestions.length > 0 && (
        <ChipGroup
          fill
          label={field.label}
          options={suggestions.map((each) => ({ value: each, label: format(each) }))}
          value={typedNumber(value)}
          onChange={(chosen) => setValue(String(chosen))}
        />
      )}
    </Stack>
  );
}
