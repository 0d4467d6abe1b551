import { UNITS } from '@rural-cargo/shared';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { NumberField, TextField } from '../form';
import type { TextFieldProps } from '../form/TextField';
import { Card, ChipGroup, IconButton, Row, Text } from '../ui';
import { isGuessed, usualKg, withQuantity, withUnit, withWeight, type ItemRow } from './item-rows';
import { PRODUCE, type Produce } from './produce';
import { ProduceChips } from './ProduceChips';

interface Props {
  row: ItemRow;
  index: number;
  onChange: (index: number, row: ItemRow) => void;
  /** Left out for the only row. */
  onRemove?: (index: number) => void;
}

/** Memoised, so that a key in one row of forty redraws no other. */
export const ItemRowCard = memo(function ItemRowCard(props: Props): ReactElement {
  const { row, index, onChange, onRemove } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [picks, setPicks] = useState(0);
  const number = index + 1;
  const inRow = (field: string): string => t('customer.items.inRow', { field, number });
  const field = (name: string, label: string): TextFieldProps => ({
    name: `items.${index}.${name}`,
    label,
    'aria-label': inRow(label),
  });

  const pick = (kind: Produce): void => {
    const named = { ...row, name: t(`produce.${kind}`) };
    const counted = row.quantity !== '';
    onChange(index, counted ? named : withUnit(named, PRODUCE[kind].unit));
    if (!counted) setPicks(picks + 1);
  };
  const guessed = isGuessed(row.unit) && row.kgEach === usualKg(row.unit) && row.weightKg !== '';

  return (
    <Card testID="item-row">
      <TextField
        {...field('name', t('customer.items.name'))}
        placeholder={t('customer.items.namePrompt')}
        autoComplete="off"
        right={
          onRemove && (
            <IconButton
              plain
              icon="delete"
              color="secondary"
              label={inRow(t('common.remove'))}
              onPress={() => onRemove(index)}
            />
          )
        }
      />
      {row.name === '' && <ProduceChips onPick={pick} />}
      <Row gap="md">
        {/* Mounted afresh after a chip, which puts the cursor in it and saves a tap. */}
        <NumberField
          key={picks}
          grow
          autoFocus={picks > 0}
          {...field('quantity', t('customer.items.quantity'))}
          onChangeText={(typed) => onChange(index, withQuantity(row, typed))}
        />
        <NumberField
          grow
          {...field('weightKg', t('customer.items.weight'))}
          suffix={t('common.unit.kg')}
          onChangeText={(typed) => onChange(index, withWeight(row, typed))}
        />
      </Row>
      <ChipGroup
        fill
        label={inRow(t('customer.items.unit'))}
        options={UNITS.map((value) => ({ value, label: t(`common.unit.${value}`) }))}
        value={row.unit}
        onChange={(unit) => onChange(index, withUnit(row, unit))}
      />
      {guessed && (
        <Text variant="caption" color="secondary">
          {t('customer.items.guessed', { weight: format.kg(usualKg(row.unit)) })}
        </Text>
      )}
    </Card>
  );
});
