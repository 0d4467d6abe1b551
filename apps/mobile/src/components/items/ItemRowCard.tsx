import { hasExactWeight } from '@rural-cargo/shared';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { size, space } from '../../theme';
import { Field } from '../form';
import type { InputHandle } from '../form/Input';
import { Card, Row, Text } from '../ui';
import { eachText, rowKg, usualKg, withName, withUnit, type ItemRow } from './item-rows';
import { PRODUCE, type Produce } from './produce';
import { ProduceChips } from './ProduceChips';
import { RowBox, RowUnit } from './RowControls';
import { ROW_FRAME } from './rows-layout';
import type { RowActions, RowState } from './useItemRows';

interface Props extends RowState {
  row: ItemRow;
  index: number;
  actions: RowActions;
  removable: boolean;
}

/** Kg and quintals weigh what their quantity says, so there is nothing to type. */
function ExactTotal({ row, error }: { row: ItemRow; error: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Field grow label={t('load.items.weight')} error={error}>
      <Row style={{ minHeight: size.control }}>
        <Text variant="subheading" testID="exact-weight">
          {format.kg(rowKg(row) ?? 0)}
        </Text>
      </Row>
    </Field>
  );
}

/** Memoised, so that a key in one row of forty redraws no other. */
export const ItemRowCard = memo(function ItemRowCard(props: Props): ReactElement {
  const { row, index, actions, removable, focusField, focusAfterSubmit } = props;
  const { unit } = row;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useRef<InputHandle>(null);
  const quantity = useRef<InputHandle>(null);
  const typedEach = useRef<InputHandle>(null);
  const weightKg = useRef<InputHandle>(null);
  useEffect(() => {
    if (!focusField) return;
    const box = { name, quantity, typedEach, weightKg }[focusField].current ?? quantity.current;
    box?.focus();
  }, [focusField, focusAfterSubmit]);

  const pick = (kind: Produce): void => {
    actions.change(index, (latest) => {
      const named = withName(latest, t(`produce.${kind}`));
      return latest.quantity === '' ? withUnit(named, PRODUCE[kind].unit) : named;
    });
    if (row.quantity === '') quantity.current?.focus();
  };
  const guessed = row.kgEach === usualKg(unit) && row.typedEach === undefined && row.name !== '';
  const inRow = { index, actions };

  return (
    <View {...ROW_FRAME}>
      <Card testID="item-row" style={{ marginBottom: space.md }}>
        <RowBox
          {...inRow}
          ref={name}
          field="name"
          label={t('load.items.name')}
          value={row.name}
          error={props.nameError}
          removes={removable}
        />
        {row.name === '' && <ProduceChips onPick={pick} />}
        <RowUnit {...inRow} unit={unit} />
        <Row gap="md">
          <RowBox
            {...inRow}
            grow
            ref={quantity}
            field="quantity"
            label={t('load.items.quantity')}
            value={row.quantity}
            error={props.quantityError}
            suffix={t(`common.unit.${unit}`)}
          />
          {hasExactWeight(unit) ? (
            <ExactTotal row={row} error={props.weightKgError} />
          ) : (
            <RowBox
              {...inRow}
              grow
              ref={typedEach}
              field="typedEach"
              label={t(`load.items.each.${unit}`)}
              value={eachText(row)}
              error={props.typedEachError}
              suffix={t('common.unit.kg')}
            />
          )}
        </Row>
        {!hasExactWeight(unit) && (
          <RowBox
            {...inRow}
            ref={weightKg}
            field="weightKg"
            label={t(`load.items.all.${unit}`)}
            value={row.weightKg}
            error={props.weightKgError}
            hint={
              guessed ? t('load.items.guessed', { weight: format.kg(usualKg(unit)) }) : undefined
            }
            suffix={t('common.unit.kg')}
          />
        )}
      </Card>
    </View>
  );
});
