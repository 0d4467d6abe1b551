import { useMemo } from 'react';
import type { BookingFilter } from '../offline/cache/keys';
import { bookingFits, inListOrder } from '../offline/cache/list-rules';
import { queries } from '../offline/cache/queries';
import type { BookingView } from '../offline/views';
import { usePagedRead, withData, type ListRead } from './useRead';
import { useUserData } from './useUserData';
import { useBookingViews, useViewer } from './useViewer';

export function useBookings({
  as,
  when,
  hireType,
}: BookingFilter): ListRead<BookingView> & { neverBooked: boolean } {
  const { cache } = useUserData();
  const viewer = useViewer();
  const read = usePagedRead(queries.bookings(cache, { as, when, hireType }));
  const known = useBookingViews(read.data);
  const loaded = read.data !== undefined;

  const data = useMemo(() => {
    const unsent = as === 'owner' ? [] : viewer.unsent('booking', known);
    const bookings = [...unsent, ...known].filter((booking) =>
      bookingFits(booking, { as, when, hireType }, cache.userId),
    );
    return loaded || bookings.length > 0
      ? inListOrder(bookings, when, ({ pickupAt }) => pickupAt)
      : undefined;
  }, [viewer, known, loaded, as, when, hireType, cache]);
  const neverBooked = !!read.first?.neverBooked && read.first.items.length === 0;
  return { ...withData(read, data), neverBooked };
}
