import type { Contact } from '@rural-cargo/shared/wire';
import type { FixedRequestInput } from '../components/request/fixed-form';
import type { TripChoice } from '../components/search/ChosenTrip';
import type { TripSearch } from '../offline/cache/queries';
import type { FormLink } from '../offline/queue/types';
import { BookingDetailScreen } from '../screens/customer/BookingDetailScreen';
import { CustomerHomeScreen } from '../screens/customer/CustomerHomeScreen';
import { FixedRequestScreen } from '../screens/customer/FixedRequestScreen';
import { HistoryScreen } from '../screens/customer/HistoryScreen';
import { ItemEntryScreen } from '../screens/customer/ItemEntryScreen';
import { NearbyVehiclesScreen } from '../screens/customer/NearbyVehiclesScreen';
import { OffersScreen } from '../screens/customer/OffersScreen';
import { SharedSearchScreen } from '../screens/customer/SharedSearchScreen';
import type { RoleScreens } from './routes';

declare module './routes' {
  interface Routes {
    CustomerHome: undefined;
    SharedSearch: Partial<TripSearch> | undefined;
    ItemEntry: TripChoice & Pick<TripSearch, 'weightKg'>;
    /** `driver` is one whom the customer wants again; `replaces` an open request to withdraw. */
    FixedRequest: { driver?: Pick<Contact, 'id' | 'name'>; replaces?: string } | undefined;
    NearbyVehicles: {
      request: FixedRequestInput;
      form: FormLink;
      driver?: Pick<Contact, 'id' | 'name'>;
    };
    Offers: { bookingId: string };
    BookingDetail: { bookingId: string };
    History: undefined;
  }
}

export const customerScreens: RoleScreens = {
  home: 'CustomerHome',
  screens: {
    CustomerHome: { component: CustomerHomeScreen },
    SharedSearch: { component: SharedSearchScreen, path: 'shared-hire' },
    ItemEntry: { component: ItemEntryScreen },
    FixedRequest: { component: FixedRequestScreen, path: 'fixed-hire' },
    NearbyVehicles: { component: NearbyVehiclesScreen },
    Offers: { component: OffersScreen, path: 'bookings/:bookingId/offers' },
    BookingDetail: { component: BookingDetailScreen, path: 'bookings/:bookingId' },
    History: { component: HistoryScreen, path: 'history' },
  },
  menu: [
    { route: 'CustomerHome', icon: 'home', label: 'common.home' },
    { route: 'SharedSearch', icon: 'people', label: 'common.hireType.shared' },
    { route: 'FixedRequest', icon: 'truck', label: 'common.hireType.fixed' },
    { route: 'History', icon: 'history', label: 'customer.history.title' },
  ],
};
