import type { Offer, VehicleOption } from '@rural-cargo/shared/wire';
import { describe, expect, it } from 'vitest';
import {
  obstacleToOffer,
  offeredVehicle,
  offersBy,
  outcomeOf,
  whyClosed,
} from '../../src/components/driver/request-state';
import type { BookingView } from '../../src/offline/views';

const NOW = Date.parse('2027-01-06T07:00:00Z');
const offer = (fields: Partial<Offer>) =>
  ({ driverId: 'me', status: 'pending', expiresAt: '2027-01-06T08:00:00Z', ...fields }) as Offer;
const request = (fields: Partial<BookingView>) =>
  ({ status: 'requested', offers: [], cancellation: null, ...fields }) as BookingView;

describe("a driver's offers that all end with the request", () => {
  const shown = (...offers: Offer[]) => offersBy(request({ offers }), 'me')[0]?.amount;

  it('show the live one, also when saved without the time that each was made', () => {
    expect(shown(offer({ amount: 1500, status: 'withdrawn' }), offer({ amount: 1900 }))).toBe(1900);
  });

  it('show the last one once none is live', () => {
    const first = offer({ amount: 1500, status: 'withdrawn', createdAt: '2027-01-06T06:10:00Z' });
    const last = offer({ amount: 1900, status: 'rejected', createdAt: '2027-01-06T06:20:00Z' });
    expect(shown(first, last)).toBe(1900);
  });
});

it.each([
  [{}, 'pending'],
  [{ expiresAt: '2027-01-06T07:00:00Z' }, 'expired'],
  [{ status: 'withdrawn' }, 'withdrawn'],
  [{ status: 'withdrawn', endReason: 'hours_taken' }, 'hours_taken'],
  [{ status: 'withdrawn', endReason: 'driver_changed' }, 'driver_changed'],
  [{ status: 'accepted', endReason: 'driver_changed' }, 'handed_over'],
] as const)('an offer that is %o is told as %s', (fields, outcome) => {
  expect(outcomeOf(offer(fields), NOW)).toBe(outcome);
});

it.each<[Partial<BookingView>, string]>([
  [{ status: 'confirmed' }, 'taken'],
  [{ status: 'cancelled', cancellation: { by: 'driver', reason: 'breakdown' } }, 'taken'],
  [{ status: 'cancelled', cancellation: { by: 'customer', reason: null } }, 'cancelled'],
  [{ status: 'cancelled', cancellation: { by: 'operator', reason: null } }, 'byOffice'],
  [{ status: 'expired' }, 'expired'],
  [{ declining: true }, 'rejected'],
  [{ status: 'confirmed', offers: [offer({ status: 'accepted' })] }, 'handedOver'],
  [
    {
      status: 'confirmed',
      offers: [offer({ status: 'rejected', endReason: 'booking_cancelled' })],
    },
    'handedOver',
  ],
])('a request that is %o was closed as %s', (fields, why) => {
  expect(whyClosed(request(fields), 'me')).toBe(why);
});

describe('the vehicle for an offer', () => {
  const small = { id: 'small', fits: false };
  const busy = { id: 'busy', fits: true, busy: true };
  const free = { id: 'free', fits: true };
  const withVehicles = (...vehicles: Partial<VehicleOption>[]) =>
    request({ request: { forDriver: { vehicles } } as BookingView['request'] });

  it('is one that fits and is free, whichever was chosen', () => {
    expect(offeredVehicle(withVehicles(small, busy, free), 'busy')?.id).toBe('free');
    expect(obstacleToOffer(withVehicles(small, busy, free))).toBeNull();
  });

  it('is missing for a reason that is named', () => {
    expect(obstacleToOffer(withVehicles(small, busy))).toBe('vehicle_busy');
    expect(obstacleToOffer(withVehicles(small))).toBe('vehicle_too_small');
    expect(obstacleToOffer(withVehicles())).toBe('no_matching_vehicle');
  });
});
