import { useNavigation } from '@react-navigation/native';
import { indiaDate } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import { rowsOf } from '../components/items/item-rows';
import { SHARED_LOAD_DRAFT } from '../components/items/load-form';
import { FIXED_REQUEST_DRAFT, type FixedForm } from '../components/request/fixed-form';
import { saveDraft } from '../store/draft.store';

interface BookAgain {
  again: (booking: Booking) => void;
  withSameDriver: (booking: Booking) => void;
}

/** Opens a form filled from an earlier booking. The values go in as its draft. */
export function useBookAgain(): BookAgain {
  const navigation = useNavigation();

  const fillFixedRequest = ({ pickup, drop, items, note, vehicle, request }: Booking): void => {
    const vehicleType = vehicle?.type ?? request?.vehicleType;
    const values: Partial<FixedForm> = { pickup, drop, note, items: rowsOf(items) };
    saveDraft({
      name: FIXED_REQUEST_DRAFT,
      values: { ...values, ...(vehicleType && { vehicleType }) },
    });
  };

  return {
    again(booking) {
      if (booking.hireType === 'fixed') {
        fillFixedRequest(booking);
        navigation.navigate('FixedRequest');
        return;
      }
      const { pickup, drop, weightKg, items, note, pickupAt } = booking;
      saveDraft({ name: SHARED_LOAD_DRAFT, values: { items: rowsOf(items), note } });
      navigation.navigate('SharedSearch', {
        pickup,
        drop,
        weightKg,
        date: indiaDate(Date.parse(pickupAt)),
      });
    },
    withSameDriver(booking) {
      fillFixedRequest(booking);
      navigation.navigate('FixedRequest', { driver: booking.driver ?? undefined });
    },
  };
}
