import { isLive } from '@rural-cargo/shared';
import { queries } from '../offline/cache/queries';
import type { BookingView, VehicleView } from '../offline/views';
import { usePagedRead, withData, type Read } from './useRead';
import { useUserData } from './useUserData';
import { useBookingViews } from './useViewer';

/** The bookings that a vehicle will still hold once the queue is sent. */
export function useVehicleJobs({ id: vehicleId, unsent }: VehicleView): Read<BookingView[]> {
  const { cache } = useUserData();
  const read = usePagedRead(
    unsent ? null : queries.bookings(cache, { as: 'owner', when: 'upcoming', vehicleId }),
  );
  const live = useBookingViews(read.data).filter(({ expectedStatus }) => isLive(expectedStatus));
  return withData(read, read.data && live);
}
