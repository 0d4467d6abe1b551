import { presetFarePaise, toPaise, toRupees } from '@rural-cargo/shared';
import type { VehicleOption } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Card, DetailRow, Divider, Section, Text } from '../ui';

interface Props {
  amount: number | null;
  vehicle: VehicleOption;
  roadKm: number;
  weightKg: number;
}

export function PresetPrice({ amount, vehicle, roadKm, weightKg }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { presetRatePerKm: perKm, presetRatePerKg: perKg } = vehicle;
  const forDistance = presetFarePaise({ paisePerKm: toPaise(perKm), paisePerKg: 0 }, roadKm, 0);
  return (
    <Section title={t('driver.request.preset')}>
      {amount === null ? (
        <Text color="secondary">{t('driver.request.noRates')}</Text>
      ) : (
        <Card gap="sm" testID="preset-price">
          {amount === vehicle.presetAmount ? (
            <>
              <DetailRow
                label={t('driver.request.perKm', {
                  km: format.number(roadKm),
                  rate: format.rupees(perKm),
                })}
                value={format.rupees(toRupees(forDistance))}
              />
              <DetailRow
                label={t('driver.request.perKg', {
                  kg: format.kg(weightKg),
                  rate: format.rupees(perKg),
                })}
                // The fare is rounded once, so this line is what remains and the two add up.
                value={format.rupees(toRupees(toPaise(amount) - forDistance))}
              />
            </>
          ) : (
            <Text color="secondary">{t('driver.request.seenPrice')}</Text>
          )}
          <Divider />
          <DetailRow
            strong
            color="price"
            label={t('driver.request.total')}
            value={format.rupees(amount)}
          />
        </Card>
      )}
    </Section>
  );
}
