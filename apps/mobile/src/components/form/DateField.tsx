import { addIndiaDays } from '@rural-cargo/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Chip, Row, Sheet } from '../ui';
import { DateGrid } from './DateGrid';
import { Field, type FieldProps } from './Field';
import { useFormField } from './useFormField';

interface Props extends FieldProps {
  /** YYYY-MM-DD. */
  value: string;
  onChange: (date: string) => void;
  weeksAhead?: number;
}

export function DateChips({ value, onChange, weeksAhead = 8, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const today = format.today();
  const near = [today, addIndiaDays(today, 1)];
  const isOther = !!value && !near.includes(value);
  return (
    <Field {...field}>
      <Row wrap align="stretch" role="radiogroup" aria-label={field.label}>
        {near.map((date) => (
          <Chip
            key={date}
            grow
            label={format.day(date)}
            selected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          grow
          icon="calendar"
          label={isOther ? format.day(value) : t('form.otherDate')}
          selected={isOther}
          onPress={() => setOpen(true)}
        />
      </Row>
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <DateGrid
          today={today}
          weeksAhead={weeksAhead}
          value={value}
          onChange={(date) => {
            setOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </Field>
  );
}

export function DateField({
  name,
  ...props
}: Omit<Props, 'value' | 'onChange' | 'error'> & { name: string }): ReactElement {
  const { value, error, setValue } = useFormField<string>(name);
  return <DateChips {...props} value={value} error={error} onChange={setValue} />;
}
