import { LIMITS } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button, Stack, Text } from '../ui';
import { EarlierLoads } from './EarlierLoads';
import { withRowAdded } from './item-rows';
import { ItemRowCard } from './ItemRowCard';
import { ROWS_LAYOUT } from './rows-layout';
import { useItemRows } from './useItemRows';

export function ItemRows(): ReactElement {
  const { t } = useTranslation();
  const { rows, setRows, actions, stateOf } = useItemRows();
  return (
    <Stack>
      <EarlierLoads />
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
          onPress={() => setRows(withRowAdded(rows))}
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
