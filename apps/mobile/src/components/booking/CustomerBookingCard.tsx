import { useNavigation } from '@react-navigation/native';
import { hasEnded, isOpenRequest } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/useServerNow';
import type { BookingView } from '../../offline/views';
import { DIRECT_LOOKS, directStateAt } from '../offers/request-state';
import { Fact } from '../ui';
import { BookAgainButton } from './BookAgainButton';
import { BookingCard } from './BookingCard';
import { contactName } from './contact-name';

export function awaitsOffers({ hireType, status }: BookingView): boolean {
  return hireType === 'fixed' && isOpenRequest(status);
}

export function CustomerBookingCard({ booking }: { booking: BookingView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = directStateAt(booking, useServerNow());
  const driver = booking.request?.direct?.driver;
  const open = (): void =>
    navigation.navigate(awaitsOffers(booking) ? 'Offers' : 'BookingDetail', {
      bookingId: booking.id,
    });
  return (
    <BookingCard
      booking={booking}
      party="driver"
      onPress={open}
      footer={
        state && driver ? (
          <Fact
            icon={DIRECT_LOOKS[state].icon}
            color={DIRECT_LOOKS[state].tone}
            text={t(`customer.direct.${state}`, { name: contactName(driver, t) })}
          />
        ) : undefined
      }
      action={hasEnded(booking.status) && <BookAgainButton quiet booking={booking} />}
    />
  );
}
