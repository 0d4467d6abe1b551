import type { RoleScreens } from './routes';

declare module './routes' {
  interface Routes {
    DriverHome: undefined;
    RequestDetail: { bookingId: string };
    DriverJob: { bookingId: string };
    DriverJobs: undefined;
    RunSheet: { tripId: string };
    Subscription: undefined;
  }
}

export const driverScreens: RoleScreens = {
  home: 'DriverHome',
  screens: {},
  menu: [{ route: 'DriverHome', icon: 'home', label: 'common.home' }],
};
