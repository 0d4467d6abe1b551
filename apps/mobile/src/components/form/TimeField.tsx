import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dayPartOf, type DayPart } from '../../i18n/format';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { Button, ChipGroup, Icon, Sheet, Text, Touchable } from '../ui';
import { Field, type FieldProps } from './Field';
import { inputBox } from './Input';
import { useFormField } from './useFormField';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

const FIRST_HOUR = 4;
const HOURS = Array.from({ length: 24 }, (_, step) => (FIRST_HOUR + step) % 24);
const MINUTES = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));
const DAY_PARTS: DayPart[] = ['morning', 'afternoon', 'evening', 'night'];
const BOX = { flexDirection: 'row', alignItems: 'center', gap: space.sm } as const;

/** Holds HH:mm, or nothing until a time is chosen. */
export function TimeField({
  name,
  ...field
}: Omit<FieldProps, 'error'> & { name: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { value, error, setValue } = useFormField<string>(name);
  const [open, setOpen] = useState(false);
  const [hour, minute = '00'] = value ? value.split(':') : [];
  const shown = value ? format.clock(value) : t('form.chooseTime');
  const close = (): void => setOpen(false);

  return (
    <Field {...field} error={error}>
      <Touchable
        label={`${field.label}, ${shown}`}
        onPress={() => setOpen(true)}
        style={[inputBox.box, BOX, !!error && inputBox.wrong]}
      >
        <Icon name="clock" />
        <Text grow variant="subheading" weight="regular" color={value ? 'text' : 'secondary'}>
          {shown}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Touchable>
      <Sheet
        visible={open}
        title={field.label}
        onClose={close}
        footer={
          hour && (
            <>
              <Field label={t('form.minutes')}>
                <ChipGroup
                  quarters
                  label={t('form.minutes')}
                  options={MINUTES}
                  value={minute}
                  onChange={(chosen) => setValue(`${hour}:${chosen}`)}
                />
              </Field>
              <Button label={`${t('common.done')} · ${shown}`} onPress={close} />
            </>
          )
        }
      >
        {DAY_PARTS.map((part) => (
          <Field key={part} label={t(`calendar.dayPart.${part}`)}>
            <ChipGroup
              quarters
              label={t(`calendar.dayPart.${part}`)}
              options={HOURS.filter((each) => dayPartOf(each) === part).map((each) => ({
                value: twoDigits(each),
                label: `${each % 12 || 12}:00`,
              }))}
              value={hour}
              onChange={(chosen) => setValue(`${chosen}:${minute}`)}
            />
          </Field>
        ))}
      </Sheet>
    </Field>
  );
}
