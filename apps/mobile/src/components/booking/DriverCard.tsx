import { isLive } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookAgain } from '../../hooks/useBookAgain';
import { useUser } from '../../hooks/useUser';
import { DriverSummary } from '../offers/DriverSummary';
import { Button, Card } from '../ui';
import { CallButton } from './CallButton';

export function DriverCard({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const { withSameDriver } = useBookAgain();
  const { deletionRequestedAt } = useUser();
  const { driver, vehicle, status, customerId } = booking;
  if (!driver || !vehicle) return null;

  const isOneself = driver.id === customerId;
  const canRehire = status === 'delivered' && driver.name !== '' && !isOneself;
  return (
    <Card testID="driver-card">
      <DriverSummary driver={driver} vehicle={vehicle} />
      {!isOneself && (
        <CallButton contact={driver} variant={isLive(status) ? 'primary' : 'secondary'} />
      )}
      {canRehire && !deletionRequestedAt && (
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
