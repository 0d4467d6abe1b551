export type { BookingView, DriverView, ScheduleView, TripView, VehicleView } from './types';
