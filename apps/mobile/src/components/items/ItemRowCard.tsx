import { UNITS } from '@rural-cargo/shared';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { Input, type InputHandle, type InputProps } from '../form/Input';
import { Card, ChipGroup, IconButton, Row, Text } from '../ui';
import { isGuessed, usualKg, withQuantity, withUnit, withWeight, type ItemRow } from './item-rows';
import { PRODUCE, type Produce } from './produce';
import { ProduceChips } from './ProduceChips';
import type { RowActions, RowState, TypedField } from './useItemRows';

interface Props extends RowState {
  row: ItemRow;
  index: number;
  actions: RowActions;
  removable: boolean;
}

/** Memoised, so that a key in one row of forty redraws no other. */
export const ItemRowCard = memo(function ItemRowCard(props: Props): ReactElement {
  const { row, index, actions, removable, wrong, focusField, focusAfterSubmit } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useRef<InputHandle>(null);
  const quantity = useRef<InputHandle>(null);
  const weightKg = useRef<InputHandle>(null);
  useEffect(() => {
    if (focusField) ({ name, quantity, weightKg })[focusField].current?.focus();
  }, [focusField, focusAfterSubmit]);

  const change = (changed: ItemRow): void => actions.change(index, changed, wrong);
  const inRow = (field: string): string => t('customer.items.inRow', { field, number: index + 1 });
  const box = (field: TypedField, label: string): InputProps => ({
    label,
    'aria-label': inRow(label),
    value: row[field],
    error: props[`${field}Error`],
    autoComplete: 'off',
    onBlur: () => actions.leave(index, field),
  });

  const pick = (kind: Produce): void => {
    const named = { ...row, name: t(`produce.${kind}`) };
    if (row.quantity !== '') return change(named);
    change(withUnit(named, PRODUCE[kind].unit));
    quantity.current?.focus();
  };
  const guessed = isGuessed(row.unit) && row.kgEach === usualKg(row.unit) && row.name !== '';

  return (
    <Card testID="item-row" style={{ marginBottom: space.md }}>
      <Input
        ref={name}
        {...box('name', t('customer.items.name'))}
        placeholder={t('customer.items.namePrompt')}
        onChangeText={(typed) => change({ ...row, name: typed })}
        right={
          removable && (
            <IconButton
              plain
              icon="delete"
              color="secondary"
              label={inRow(t('common.remove'))}
              onPress={() => actions.remove(index)}
            />
          )
        }
      />
      {row.name === '' && <ProduceChips onPick={pick} />}
      <Row gap="md">
        <Input
          ref={quantity}
          grow
          inputMode="decimal"
          {...box('quantity', t('customer.items.quantity'))}
          onChangeText={(typed) => change(withQuantity(row, typed))}
        />
        <Input
          ref={weightKg}
          grow
          inputMode="decimal"
          {...box('weightKg', t('customer.items.weight'))}
          suffix={t('common.unit.kg')}
          onChangeText={(typed) => change(withWeight(row, typed))}
        />
      </Row>
      <ChipGroup
        fill
        label={inRow(t('customer.items.unit'))}
        options={UNITS.map((value) => ({ value, label: t(`common.unit.${value}`) }))}
        value={row.unit}
        onChange={(unit) => actions.change(index, withUnit(row, unit), true)}
      />
      {guessed && (
        <Text variant="caption" color="secondary">
          {t('customer.items.guessed', { weight: format.kg(usualKg(row.unit)) })}
        </Text>
      )}
    </Card>
  );
});
