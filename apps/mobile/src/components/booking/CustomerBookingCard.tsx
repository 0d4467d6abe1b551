import { useNavigation } from '@react-navigation/native';
import { hasEnded, isOpenRequest } from '@rural-cargo/shared';
import type { ReactElement } from 'react';
import type { BookingView } from '../../offline/views';
import { BookAgainButton } from './BookAgainButton';
import { BookingCard } from './BookingCard';

export function awaitsOffers({ hireType, status }: BookingView): boolean {
  return hireType === 'fixed' && isOpenRequest(status);
}

export function CustomerBookingCard({ booking }: { booking: BookingView }): ReactElement {
  const navigation = useNavigation();
  const open = (): void =>
    navigation.navigate(awaitsOffers(booking) ? 'Offers' : 'BookingDetail', {
      bookingId: booking.id,
    });
  return (
    <BookingCard
      booking={booking}
      party="driver"
      onPress={open}
      action={hasEnded(booking.status) && <BookAgainButton quiet booking={booking} />}
    />
  );
}
