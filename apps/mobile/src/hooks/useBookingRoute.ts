import type { BookingRoute } from '@rural-cargo/shared/wire';
import { queries } from '../offline/cache/queries';
import { useRead, type Read } from './useRead';
import { useUnsent } from './useUnsent';

export function useBookingRoute(bookingId: string | null): Read<BookingRoute> {
  const unsent = useUnsent('booking', bookingId);
  return useRead(bookingId && !unsent ? queries.route(bookingId) : null, { staleTime: Infinity });
}
