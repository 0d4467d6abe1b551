import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@rural-cargo/shared/wire';

/** A shared load is worked from its trip's run sheet, and a fixed hire from its own screen. */
export function useOpenJob(): (booking: Pick<Booking, 'id' | 'tripId'>) => void {
  const navigation = useNavigation();
  return ({ id, tripId }) =>
    tripId
      ? navigation.navigate('RunSheet', { tripId })
      : navigation.navigate('DriverJob', { bookingId: id });
}
