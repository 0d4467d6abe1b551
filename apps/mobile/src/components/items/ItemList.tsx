import { toKg, totalGrams } from '@rural-cargo/shared';
import type { NewItem } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card, DetailRow, Divider, Icon, Row, Section, Stack, Text } from '../ui';
import { produceName } from './produce';

interface Props {
  items: readonly NewItem[];
  note?: string;
}

export function ItemList({ items, note }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('booking.load')}>
      <Card testID="item-list">
        {items.map(({ name, quantity, unit, weightKg }, index) => (
          <Row key={index} gap="md">
            <Stack grow gap="none">
              <Text variant="label">{produceName(name)}</Text>
              {(unit !== 'kg' || quantity !== weightKg) && (
                <Text variant="caption" color="secondary">
                  {t(`common.quantity.${unit}`, { count: quantity })}
                </Text>
              )}
            </Stack>
            <Text variant="label">{format.kg(weightKg)}</Text>
          </Row>
        ))}
        {items.length > 1 && (
          <>
            <Divider />
            <DetailRow
              label={t('booking.totalWeight')}
              value={format.kg(toKg(totalGrams(items)))}
            />
          </>
        )}
        {note ? (
          <Card inset>
            <Row align="start">
              <Icon name="note" color="secondary" />
              <Text grow>{note}</Text>
            </Row>
          </Card>
        ) : null}
      </Card>
    </Section>
  );
}
