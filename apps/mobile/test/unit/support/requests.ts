import type { Stage } from '@rural-cargo/shared';
import type { Trip } from '@rural-cargo/shared/wire';
import { LASALGAON, NASHIK, onions } from '../../../../api/test/support/fixtures';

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
