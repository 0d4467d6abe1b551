import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import { useUser } from '../../hooks/useUser';
import { useFormat } from '../../i18n/useFormat';
import type { BookingView } from '../../offline/views';
import { BookingCard } from '../booking/BookingCard';
import { Fact } from '../ui';
import { offeredVehicle, presetAmount, standingOffer } from './request-state';
import { RequestPill } from './RequestPill';

export function RequestCard({ booking }: { booking: BookingView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const offer = standingOffer(booking, useUser().id, useServerNow());
  const away = booking.request?.forDriver?.distanceKm ?? null;
  return (
    <BookingCard
      booking={booking}
      party="customer"
      pill={<RequestPill booking={booking} offered={!!offer} />}
      amount={offer?.amount ?? presetAmount(booking, offeredVehicle(booking))}
      footer={
        away === null ? undefined : (
          <Fact icon="distance" text={t('driver.request.pickupAway', { km: format.km(away) })} />
        )
      }
      onPress={() => navigation.navigate('RequestDetail', { bookingId: booking.id })}
    />
  );
}
