import type { NearbyVehicle } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { DriverSummary } from '../offers/DriverSummary';
import { Button, Card, Fact, Row } from '../ui';

interface Props {
  vehicle: NearbyVehicle;
  first: boolean;
  disabled: boolean;
  onBook: () => void;
}

export function NearbyVehicleCard({ vehicle, first, disabled, onBook }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { driver, presetAmount, distanceKm, usedBefore } = vehicle;
  const away = t(distanceKm < 1 ? 'customer.nearby.close' : 'customer.nearby.away', {
    distance: format.km(distanceKm),
  });
  return (
    <Card testID="nearby-vehicle">
      <DriverSummary driver={driver} vehicle={vehicle} amount={presetAmount} />
      <Row wrap>
        <Fact icon="pin" text={away} />
        {usedBefore && (
          <Fact icon="handshake" color="success" text={t('customer.nearby.usedBefore')} />
        )}
      </Row>
      <Button
        variant={first ? 'primary' : 'tinted'}
        label={t('customer.nearby.book')}
        accessibilityLabel={t('customer.nearby.bookWho', {
          name: driver.name,
          amount: format.rupees(presetAmount),
        })}
        disabled={disabled}
        onPress={onBook}
      />
    </Card>
  );
}
