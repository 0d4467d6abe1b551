import { isLive } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/useBookAgain';
import { DriverSummary } from '../offers/DriverSummary';
import { Button, Card } from '../ui';
import { CallButton } from './CallButton';

export function DriverCard({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { withSameDriver } = useBookAgain();
  const { driver, vehicle, status } = booking;
  if (!driver || !vehicle) return null;
  return (
    <Card testID="driver-card">
      <DriverSummary driver={driver} vehicle={vehicle} />
      <CallButton contact={driver} variant={isLive(status) ? 'primary' : 'secondary'} />
      {status === 'delivered' && driver.name !== '' && (
        <Button
          variant="tinted"
          icon="person-check"
          label={t('customer.detail.driverAgain')}
          onPress={() => withSameDriver(booking)}
        />
      )}
    </Card>
  );
}
