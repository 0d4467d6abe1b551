import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { rememberBooking, type LastBooking } from '../store/last-booking.store';

type Placed = (route: 'BookingDetail' | 'Offers', bookingId: string, sent: LastBooking) => void;

/** Opens a new booking in place of the forms that made it, so that Back cannot send it twice. */
export function useBookingPlaced(): Placed {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (name, bookingId, sent) => {
    rememberBooking(sent);
    const formIsOpen = navigation.getState()?.routes.some((route) => route.key === key);
    if (!formIsOpen) return;
    Keyboard.dismiss();
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, 1), { name, params: { bookingId } }];
      return CommonActions.reset({ ...state, routes, index: 1 });
    });
  };
}
