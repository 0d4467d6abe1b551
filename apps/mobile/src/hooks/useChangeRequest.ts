import { useNavigation } from '@react-navigation/native';
import { totalGrams } from '@rural-cargo/shared';
import type { Booking } from '@rural-cargo/shared/wire';
import { replaceDraft } from '../components/form';
import { typedGrams } from '../components/items/item-rows';
import { wireItems } from '../components/items/load-form';
import { fixedDraftName, fixedFormOf } from '../components/request/fixed-form';
import { hasPassed } from '../components/request/pickup-time';
import { serverNow } from '../store/clock.store';

interface ChangeRequest {
  edit: () => void;
  chooseDriver: () => void;
}

/** Ways to send an open request afresh. It stays open until the new one is sent. */
export function useChangeRequest(booking: Booking): ChangeRequest {
  const navigation = useNavigation();
  const { id: replaces, pickup, drop, pickupAt, items, note } = booking;
  const name = fixedDraftName(replaces);

  const edit = async (): Promise<void> => {
    if (await replaceDraft({ name, values: fixedFormOf(booking), copied: true }))
      navigation.navigate('FixedRequest', { replaces });
  };

  const chooseDriver = (): void => {
    const values = fixedFormOf(booking);
    const weightIsWrong = typedGrams(values.items) !== totalGrams(items);
    // What cannot be sent as it stands is put right in the form first.
    if (hasPassed(pickupAt, serverNow()) || weightIsWrong) return void edit();
    const { vehicleType } = values;
    navigation.navigate('NearbyVehicles', {
      request: { pickup, drop, pickupAt, vehicleType, items: wireItems(items), note, replaces },
      form: { route: 'FixedRequest', params: { replaces }, draft: { name, values } },
    });
  };
  return { edit: () => void edit(), chooseDriver };
}
