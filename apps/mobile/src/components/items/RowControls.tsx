import { UNITS, type Unit } from '@rural-cargo/shared';
import { memo, startTransition, useMemo, useOptimistic, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../form';
import { Input, type InputHandle } from '../form/Input';
import { ChipGroup, IconButton } from '../ui';
import { withEach, withName, withQuantity, withUnit, withWeight } from './item-rows';
import type { RowActions, TypedField } from './useItemRows';

// Each control is memoised and takes plain values, so that a key redraws only the box it changes.

interface InRow {
  index: number;
  actions: RowActions;
}

interface BoxProps extends InRow {
  field: TypedField;
  label: string;
  value: string;
  error: string | undefined;
  hint?: string;
  suffix?: string;
  grow?: boolean;
  /** The box holds the button that removes its row. */
  removes?: boolean;
  ref: Ref<InputHandle>;
}

const TYPED = { name: withName, quantity: withQuantity, typedEach: withEach, weightKg: withWeight };

export const RowBox = memo(function RowBox(props: BoxProps): ReactElement {
  const { index, actions, field, label, removes, value, ...input } = props;
  const { t } = useTranslation();
  const unchanging = useMemo(() => {
    const inRow = (words: string): string =>
      t('load.items.inRow', { field: words, number: index + 1 });
    return {
      label,
      'aria-label': inRow(label),
      ...(field === 'name'
        ? { placeholder: t('load.items.namePrompt') }
        : { inputMode: 'decimal' as const }),
      // The app fills the weights in, and a key must replace its figure rather than add to it.
      selectTextOnFocus: field === 'typedEach' || field === 'weightKg',
      right: removes && (
        <IconButton
          plain
          icon="delete"
          color="secondary"
          label={inRow(t('common.remove'))}
          onPress={() => actions.remove(index)}
        />
      ),
    };
  }, [t, label, index, actions, field, removes]);
  // The key is drawn first. The rest of the form follows, with the row's weight and the totals.
  const [shown, show] = useOptimistic(value);
  const change = (text: string): void =>
    startTransition(() => {
      show(text);
      actions.change(index, (row) => TYPED[field](row, text));
    });
  return (
    <Input
      {...unchanging}
      {...input}
      autoComplete="off"
      value={shown}
      onChangeText={change}
      onBlur={() => actions.leave(index, field)}
    />
  );
});

export const RowUnit = memo(function RowUnit({
  index,
  actions,
  unit,
}: InRow & { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('load.items.unit')}>
      <ChipGroup
        fill
        label={t('load.items.inRow', { field: t('load.items.unit'), number: index + 1 })}
        options={UNITS.map((value) => ({ value, label: t(`common.unit.${value}`) }))}
        value={unit}
        onChange={(chosen) => actions.change(index, (row) => withUnit(row, chosen))}
      />
    </Field>
  );
});
