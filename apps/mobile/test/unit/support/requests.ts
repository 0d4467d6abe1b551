import type { Stage } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import { LASALGAON, NASHIK, onions } from '../../../../api/test/support/fixtures';
import type { ActionInputs, ActionRequest } from '../../../src/offline/actions/inputs';

const SOME_TRIP = { id: 'trip', departAt: '2027-01-07T00:30:00.000Z', freeKg: 500, ratePerKg: 2 };

export function book(kg = 100, trip: Pick<Trip, keyof typeof SOME_TRIP> = SOME_TRIP) {
  const { id, departAt, freeKg, ratePerKg } = trip;
  const match = {
    id,
    departAt,
    pickupAt: departAt,
    freeKg,
    ratePerKg,
    vehicleType: 'tempo',
    pickupOffKm: 0,
    dropOffKm: 0,
  } as const;
  const items = onions(kg).map((item) => ({ ...item, unit: 'kg' as const }));
  return { type: 'bookShared', input: { match, pickup: LASALGAON, drop: NASHIK, items } } as const;
}

export const cancel = (bookingId: string) =>
  ({ type: 'cancelBooking', input: { bookingId } }) as const;

export const advance = (bookingId: string, stage: Stage) =>
  ({ type: 'advanceStage', input: { bookingId, stage } }) as const;

export const advanceAll = (
  bookingIds: string[],
  stage: 'in_transit' | 'arrived',
  tripId = 'trip',
) => ({ type: 'advanceTrip', input: { tripId, stage, bookingIds } }) as const;

export const rate = (bookingId: string) =>
  ({ type: 'rateBooking', input: { bookingId, stars: 4 } }) as const;

export function askFixed(fields: Partial<ActionInputs['requestFixed']> = {}) {
  const { pickup, drop, items } = book().input;
  const input = {
    pickup,
    drop,
    items,
    pickupAt: SOME_TRIP.departAt,
    vehicleType: 'tempo' as const,
  };
  return { type: 'requestFixed', input: { ...input, ...fields } } as const;
}

export const accept = (bookingId: string, offerId = 'offer', expectedAmount = 1500) =>
  ({ type: 'acceptOffer', input: { bookingId, offerId, expectedAmount } }) as const;

function offering(vehicleId: string) {
  const vehicle = { id: vehicleId, regNo: 'MH15AB1234', type: 'tempo', capacityKg: 900 } as const;
  return { vehicle, origin: LASALGAON, destination: NASHIK, capacityKg: 500, ratePerKg: 2 };
}

export const publish = (vehicleId = 'vehicle') =>
  ({
    type: 'createTrip',
    input: { ...offering(vehicleId), departAt: SOME_TRIP.departAt },
  }) as const;

export const publishWeekly = (vehicleId = 'vehicle'): ActionRequest => ({
  type: 'createSchedule',
  input: { ...offering(vehicleId), weekdays: [1], departTime: '06:00' },
});

export const cancelTrip = (tripId: string) => ({ type: 'cancelTrip', input: { tripId } }) as const;
