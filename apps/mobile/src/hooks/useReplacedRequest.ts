import { isLive, isOpenRequest } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import { areTwoPlaces } from '../components/request/two-places';
import type { Hire } from '../offline/cache/queries';
import { useBooking } from './useBooking';

export interface ReplacedRequest {
  booking: Booking | undefined;
  /** What to send as `replaces`. Nothing once the request has ended by itself. */
  openId: string | undefined;
  /** A driver has confirmed it meanwhile, so a new request would bring a second vehicle. */
  taken: boolean;
  /** Leaves out the drivers who have answered, unless the hire is now another that they may take. */
  withoutAnswered: (hire: Hire) => Hire;
}

function isSameHire(booking: Booking, hire: Hire): boolean {
  return (
    booking.pickupAt === hire.pickupAt &&
    booking.weightKg === hire.weightKg &&
    !areTwoPlaces(booking.pickup, hire.pickup) &&
    !areTwoPlaces(booking.drop, hire.drop)
  );
}

/** Follows the open request that a new one is to replace. */
export function useReplacedRequest(id: string | undefined): ReplacedRequest {
  const { data: booking } = useBooking(id ?? null);
  return {
    booking,
    openId: !booking || isOpenRequest(booking.status) ? id : undefined,
    taken: !!booking && isLive(booking.status),
    withoutAnswered: (hire) =>
      booking && isSameHire(booking, hire) ? { ...hire, bookingId: id } : hire,
  };
}
