import { useNavigation } from '@react-navigation/native';
import { hasEnded, isOpenRequest } from '@rural-cargo/shared';
import type { ComponentProps, ReactElement } from 'react';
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

/** What she should know of a booking without opening it. */
function useNote(booking: BookingView): ComponentProps<typeof Fact> | undefined {
  const { t } = useTranslation();
  const state = directStateAt(booking, useServerNow());
  const driver = booking.request?.direct?.driver;
  if (booking.expectedStatus === 'cancelled' && booking.status !== 'cancelled') {
    return { icon: 'cancel', text: t('booking.cancelWaits') };
  }
  if (booking.brokenDown)
    return { icon: 'warning', color: 'warning', text: t('booking.brokenDown') };
  if (!state || !driver) return undefined;
  const { icon, tone: color } = DIRECT_LOOKS[state];
  return { icon, color, text: t(`customer.direct.${state}`, { name: contactName(driver, t) }) };
}

export function CustomerBookingCard({ booking }: { booking: BookingView }): ReactElement {
  const navigation = useNavigation();
  const note = useNote(booking);
  const open = (): void =>
    navigation.navigate(awaitsOffers(booking) ? 'Offers' : 'BookingDetail', {
      bookingId: booking.id,
    });
  return (
    <BookingCard
      booking={booking}
      party="driver"
      onPress={open}
      footer={note && <Fact {...note} />}
      action={hasEnded(booking.status) && <BookAgainButton quiet booking={booking} />}
    />
  );
}
