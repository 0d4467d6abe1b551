import { LIMITS, toKg, totalGrams } from '@rural-cargo/shared';
import { useFormikContext, type FormikErrors } from 'formik';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLastBooking } from '../../hooks/useLastBooking';
import { useFormat } from '../../i18n/useFormat';
import { TextField } from '../form';
import { Button, Card, ListRow, Stack, Text } from '../ui';
import { blankRow, isBlank, rowsOf, type ItemRow } from './item-rows';
import { ItemRowCard } from './ItemRowCard';
import type { LoadForm } from './load-form';
import { useItemSummary } from './useItemSummary';

function SameAsLastTime({ onPick }: { onPick: (rows: ItemRow[]) => void }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const summary = useItemSummary();
  const items = useLastBooking().last?.items;
  if (!items) return null;
  return (
    <Card inset tone="accent">
      <ListRow
        icon="repeat"
        title={t('customer.items.sameAsLast')}
        subtitle={`${summary(items)} · ${format.kg(toKg(totalGrams(items)))}`}
        onPress={() => onPick(rowsOf(items))}
      />
    </Card>
  );
}

function without<Entry>(list: Entry[] | undefined, index: number): Entry[] {
  return Array.from(list ?? []).filter((_, each) => each !== index);
}

export function ItemRows(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue, setFormikState } = useFormikContext<LoadForm>();
  const rows = values.items;
  const setRows = (items: ItemRow[]): void => void setFieldValue('items', items);

  const change = useCallback(
    (index: number, row: ItemRow) => void setFieldValue(`items.${index}`, row),
    [setFieldValue],
  );
  const remove = useCallback(
    (index: number) =>
      setFormikState((form) => {
        const { items: rowErrors, ...errors } = form.errors;
        const left = without(rowErrors as FormikErrors<ItemRow>[] | undefined, index);
        return {
          ...form,
          values: { ...form.values, items: without(form.values.items, index) },
          touched: { ...form.touched, items: without(form.touched.items, index) },
          errors: left.some(Boolean) ? { ...errors, items: left } : errors,
        };
      }),
    [setFormikState],
  );

  return (
    <Stack>
      {rows.every(isBlank) && <SameAsLastTime onPick={setRows} />}
      {rows.map((row, index) => (
        <ItemRowCard
          key={row.key}
          row={row}
          index={index}
          onChange={change}
          onRemove={rows.length > 1 ? remove : undefined}
        />
      ))}
      {rows.length < LIMITS.itemRows ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('customer.items.add')}
          onPress={() => setRows([...rows, blankRow(rows)])}
        />
      ) : (
        <Text color="secondary" align="center">
          {t('customer.items.full', { most: LIMITS.itemRows })}
        </Text>
      )}
    </Stack>
  );
}

export function NoteField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      name="note"
      label={t('customer.items.note')}
      placeholder={t('customer.items.notePrompt')}
    />
  );
}
