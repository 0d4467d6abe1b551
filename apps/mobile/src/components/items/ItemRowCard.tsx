import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import type { InputHandle } from '../form/Input';
import { Card, Row, Text } from '../ui';
import { isGuessed, usualKg, withName, withUnit, type ItemRow } from './item-rows';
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

/** Memoised, so that a key in one row of forty redraws no other. */
export const ItemRowCard = memo(function ItemRowCard(props: Props): ReactElement {
  const { row, index, actions, removable, focusField, focusAfterSubmit } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const name = useRef<InputHandle>(null);
  const quantity = useRef<InputHandle>(null);
  const weightKg = useRef<InputHandle>(null);
  useEffect(() => {
    if (focusField) ({ name, quantity, weightKg })[focusField].current?.focus();
  }, [focusField, focusAfterSubmit]);

  const pick = (kind: Produce): void => {
    actions.change(index, (latest) => {
      const named = withName(latest, t(`produce.${kind}`));
      return latest.quantity === '' ? withUnit(named, PRODUCE[kind].unit) : named;
    });
    if (row.quantity === '') quantity.current?.focus();
  };
  const guessed = isGuessed(row.unit) && row.kgEach === usualKg(row.unit) && row.name !== '';
  const inRow = { index, actions };

  return (
    <View {...ROW_FRAME}>
      <Card testID="item-row" style={{ marginBottom: space.md }}>
        <RowBox
          {...inRow}
          ref={name}
          field="name"
          value={row.name}
          error={props.nameError}
          removes={removable}
        />
        {row.name === '' && <ProduceChips onPick={pick} />}
        <Row gap="md">
          <RowBox
            {...inRow}
            ref={quantity}
            field="quantity"
            value={row.quantity}
            error={props.quantityError}
            suffix={t(`common.unit.${row.unit}`)}
          />
          <RowBox
            {...inRow}
            ref={weightKg}
            field="weightKg"
            value={row.weightKg}
            error={props.weightKgError}
            suffix={t('common.unit.kg')}
          />
        </Row>
        <RowUnit {...inRow} unit={row.unit} />
        {guessed && (
          <Text variant="caption" color="secondary">
            {t('load.items.guessed', { weight: format.kg(usualKg(row.unit)) })}
          </Text>
        )}
      </Card>
    </View>
  );
});
