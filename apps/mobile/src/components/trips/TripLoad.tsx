import type { Trip } from '@rural-cargo/shared/wire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Meter, Row, Stack, Text } from '../ui';

export function useBookedText(): (trip: Trip) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (trip) =>
    t('owner.trip.booked', {
      booked: format.number(trip.bookedKg),
      capacity: format.kg(trip.capacityKg),
    });
}

export function TripLoad({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const booked = useBookedText()(trip);
  return (
    <Stack gap="sm">
      <Row wrap justify="between">
        <Text variant="caption" weight="semibold">
          {booked}
        </Text>
        {trip.liveBookings > 0 && (
          <Text variant="caption" color="secondary">
            {t('owner.trip.loads', { count: trip.liveBookings })}
          </Text>
        )}
      </Row>
      <Meter label={booked} value={trip.bookedKg} max={trip.capacityKg} />
    </Stack>
  );
}
