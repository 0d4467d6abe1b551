import { OwnerHomeScreen } from '../screens/owner/OwnerHomeScreen';
import { OwnerWorkScreen } from '../screens/owner/OwnerWorkScreen';
import { ScheduleDetailScreen } from '../screens/owner/ScheduleDetailScreen';
import { ScheduleFormScreen } from '../screens/owner/ScheduleFormScreen';
import { SchedulesScreen } from '../screens/owner/SchedulesScreen';
import { TripDetailScreen } from '../screens/owner/TripDetailScreen';
import { TripFormScreen } from '../screens/owner/TripFormScreen';
import { TripsScreen } from '../screens/owner/TripsScreen';
import { VehicleDetailScreen } from '../screens/owner/VehicleDetailScreen';
import { VehicleFormScreen } from '../screens/owner/VehicleFormScreen';
import { VehiclesScreen } from '../screens/owner/VehiclesScreen';
import type { RoleScreens } from './routes';

declare module './routes' {
  interface Routes {
    OwnerHome: undefined;
    Vehicles: undefined;
    VehicleDetail: { vehicleId: string };
    VehicleForm: { vehicleId?: string } | undefined;
    Trips: undefined;
    TripDetail: { tripId: string };
    /** `tripId` alone edits that trip; with `reuse` a new trip starts from it. */
    TripForm: { tripId?: string; reuse?: 'same' | 'reversed'; vehicleId?: string } | undefined;
    Schedules: undefined;
    ScheduleDetail: { scheduleId: string };
    ScheduleForm: { scheduleId?: string } | undefined;
    OwnerWork: undefined;
  }
}

export const ownerScreens: RoleScreens = {
  home: 'OwnerHome',
  screens: {
    OwnerHome: { component: OwnerHomeScreen, path: 'owner' },
    Vehicles: { component: VehiclesScreen, path: 'vehicles' },
    VehicleDetail: { component: VehicleDetailScreen, path: 'vehicles/:vehicleId' },
    VehicleForm: { component: VehicleFormScreen, path: 'vehicle-form' },
    Trips: { component: TripsScreen, path: 'trips' },
    TripDetail: { component: TripDetailScreen, path: 'trips/:tripId' },
    TripForm: { component: TripFormScreen, path: 'trip-form' },
    Schedules: { component: SchedulesScreen, path: 'schedules' },
    ScheduleDetail: { component: ScheduleDetailScreen, path: 'schedules/:scheduleId' },
    ScheduleForm: { component: ScheduleFormScreen, path: 'schedule-form' },
    OwnerWork: { component: OwnerWorkScreen, path: 'owner/work' },
  },
  menu: [
    { route: 'OwnerHome', icon: 'home', label: 'common.home' },
    { route: 'Vehicles', icon: 'truck', label: 'owner.vehicles.title' },
    { route: 'Trips', icon: 'route', label: 'owner.trips.title' },
    { route: 'Schedules', icon: 'calendar-repeat', label: 'owner.schedules.title' },
    { route: 'OwnerWork', icon: 'briefcase', label: 'owner.work.title' },
  ],
};
