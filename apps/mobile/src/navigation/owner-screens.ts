import type { RoleScreens } from './routes';

declare module './routes' {
  interface Routes {
    OwnerHome: undefined;
    Vehicles: undefined;
    VehicleForm: undefined;
    Trips: undefined;
    TripForm: undefined;
    Schedules: undefined;
    ScheduleForm: undefined;
    OwnerWork: undefined;
  }
}

export const ownerScreens: RoleScreens = {
  home: 'OwnerHome',
  screens: {},
  menu: [{ route: 'OwnerHome', icon: 'home', label: 'common.home' }],
};
