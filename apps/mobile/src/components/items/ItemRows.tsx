import { LIMITS, toKg, totalGrams } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLastBooking } from '../../store/last-booking.store';
import { useFormat } from '../../i18n/useFormat';
import { space } from '../../theme';
import { Button, Card, ListRow, Stack, Text } from '../ui';
import { blankRow, isBegun, rowsOf, type ItemRow } from './item-rows';
import { ItemRowCard } from './ItemRowCard';
import { ROWS_LAYOUT } from './rows-layout';
import { useItemRows } from './useItemRows';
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
        title={t('load.items.sameAsLast')}
        subtitle={`${summary(items)} · ${format.kg(toKg(totalGrams(items)))}`}
        onPress={() => onPick(rowsOf(items))}
      />
    </Card>
  );
}

export function ItemRows(): ReactElement {
  const { t } = useTranslation();
  const { rows, setRows, actions, stateOf } = useItemRows();
  return (
    <Stack>
      {!rows.some(isBegun) && <SameAsLastTime onPick={setRows} />}
      <View style={[ROWS_LAYOUT, styles.rows]}>
        {rows.map((row, index) => (
          <ItemRowCard
            key={row.key}
            row={row}
            index={index}
            actions={actions}
            removable={rows.length > 1}
            {...stateOf(row, index)}
          />
        ))}
      </View>
      {rows.length < LIMITS.itemRows ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('load.items.add')}
          onPress={() => setRows([...rows, blankRow(rows)])}
        />
      ) : (
        <Text color="secondary" align="center">
          {t('load.items.full', { most: LIMITS.itemRows })}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Takes back the margin of the last row.
  rows: { marginBottom: -space.md },
});
