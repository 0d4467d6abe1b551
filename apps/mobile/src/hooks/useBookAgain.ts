import { useNavigation } from '@react-navigation/native';
import { indiaDate, toKg } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import { replaceDraft } from '../components/form';
import { rowsOf, typedGrams } from '../components/items/item-rows';
import { SHARED_LOAD_DRAFT, type LoadForm } from '../components/items/load-form';
import { FIXED_REQUEST_DRAFT, fixedFormOf } from '../components/request/fixed-form';

interface BookAgain {
  again: (booking: Booking) => void;
  withSameDriver: (booking: Booking) => void;
}

/** Opens a form filled from an earlier booking. The values go in as its draft. */
export function useBookAgain(): BookAgain {
  const navigation = useNavigation();

  const openFixed = async (booking: Booking, driver?: Booking['driver']): Promise<void> => {
    const values = fixedFormOf(booking);
    if (await replaceDraft({ name: FIXED_REQUEST_DRAFT, values, copied: true }))
      navigation.navigate('FixedRequest', driver ? { driver } : undefined);
  };

  const openShared = async (booking: Booking): Promise<void> => {
    const { pickup, drop, items, note, pickupAt } = booking;
    const values: LoadForm = { items: rowsOf(items), note };
    const weightKg = toKg(typedGrams(values.items));
    const date = indiaDate(Date.parse(pickupAt));
    if (await replaceDraft({ name: SHARED_LOAD_DRAFT, values, copied: true }))
      navigation.navigate('SharedSearch', { pickup, drop, weightKg, date });
  };

  return {
    again: (booking) => void (booking.hireType === 'fixed' ? openFixed : openShared)(booking),
    withSameDriver: (booking) => void openFixed(booking, booking.driver),
  };
}
