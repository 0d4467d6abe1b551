import { rememberBooking, type LastBooking } from '../store/last-booking.store';
import { useLeaveForms } from './useLeaveForms';

type Placed = (route: 'BookingDetail' | 'Offers', bookingId: string, sent: LastBooking) => void;

/** Opens a new booking in place of the forms that made it, so that Back cannot send it twice. */
export function useBookingPlaced(): Placed {
  const leaveFor = useLeaveForms();
  return (name, bookingId, sent) => {
    rememberBooking(sent);
    leaveFor(name, { bookingId });
  };
}
