import type { RoleScreens } from './routes';

declare module './routes' {
  interface Routes {
    CustomerHome: undefined;
    SharedSearch: undefined;
    ItemEntry: undefined;
    FixedRequest: undefined;
    NearbyVehicles: undefined;
    Offers: { bookingId: string };
    BookingDetail: { bookingId: string };
    History: undefined;
  }
}

export const customerScreens: RoleScreens = {
  home: 'CustomerHome',
  screens: {},
  menu: [{ route: 'CustomerHome', icon: 'home', label: 'common.home' }],
};
