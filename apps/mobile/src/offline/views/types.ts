import type { BookingStatus, Stage, TripStatus } from '@rural-cargo/shared';
import type {
  Booking,
  DriverProfile,
  Offer,
  Trip,
  User,
  Vehicle,
  WeeklySchedule,
} from '@rural-cargo/shared/wire';
import type { Action, Refusal } from '../queue/types';

/** `status` stays the server's word, so that a pending booking never looks confirmed. */
export interface ExpectedBooking extends Booking {
  /** The status once the queue is sent. It chooses the next button, and is never shown as a fact. */
  expectedStatus: BookingStatus;
  pendingStages: { stage: Stage; at: string }[];
  /** The final amount of a delivery that is not yet sent. */
  pendingAmount: number | null;
  pendingOffer: Pick<Offer, 'id' | 'kind' | 'amount' | 'note'> | null;
  acceptingOfferId: string | null;
  withdrawingOfferIds: string[];
  declining: boolean;
}

export interface ExpectedTrip extends Trip {
  expectedStatus: TripStatus;
}

/** Each kind of record, with the expected effects of the queue laid over it. */
export interface Expected {
  booking: ExpectedBooking;
  trip: ExpectedTrip;
  vehicle: Vehicle;
  schedule: WeeklySchedule;
  driver: DriverProfile;
  me: User;
  inbox: { readUpTo: string };
}

export interface Tracking {
  pending: Action[];
  refusals: Refusal[];
  /** The record exists only on this phone. */
  unsent: boolean;
}

export type BookingView = ExpectedBooking & Tracking;
export type TripView = ExpectedTrip & Tracking;
export type VehicleView = Vehicle & Tracking;
export type ScheduleView = WeeklySchedule & Tracking;
export type DriverView = DriverProfile & Tracking;
