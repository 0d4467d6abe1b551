import type { TripMatch } from '@rural-cargo/shared/wire';
import { expect, test } from 'vitest';
import { afterCheck, afterRefusal, isAboutTrip } from '../../src/components/search/trip-today';

const match: TripMatch = {
  id: 'trip-1',
  vehicleType: 'tempo',
  departAt: '2027-01-07T00:30:00.000Z',
  pickupAt: '2027-01-07T00:30:00.000Z',
  freeKg: 500,
  ratePerKg: 2,
  pickupOffKm: 0,
  dropOffKm: 0,
};
const later = '2027-01-07T09:30:00.000Z';

test.each([
  [
    { code: 'price_changed', params: { ratePerKg: 3, freeKg: 400 } },
    { ratePerKg: 3, freeKg: 400 },
  ],
  [{ code: 'capacity_exceeded', params: { freeKg: 100 } }, { freeKg: 100 }],
  [{ code: 'time_changed', params: { pickupAt: later } }, { pickupAt: later }],
  // As the first release stored it.
  [{ code: 'price_changed', params: { amount: 300 } }, {}],
] as const)('%j leaves the trip on sale, with what it says of it', (refusal, today) => {
  expect(afterRefusal({ match }, refusal)).toEqual({ match: { ...match, ...today } });
  expect(isAboutTrip(refusal)).toBe(true);
});

test.each([
  [{ code: 'capacity_exceeded', params: { freeKg: 0 } }, 'full'],
  [{ code: 'trip_closed' }, 'closed'],
  [{ code: 'driver_unavailable' }, 'closed'],
  [{ code: 'vehicle_busy' }, 'closed'],
  [{ code: 'not_found' }, 'closed'],
  [{ code: 'vehicle_passed' }, 'passed'],
  [{ code: 'off_route' }, 'rerouted'],
] as const)('after %j the space has gone, until a check finds it again', (refusal, gone) => {
  const refused = afterRefusal({ match }, refusal);
  expect([refused.gone, afterCheck(refused, null).gone]).toEqual([gone, gone]);
  expect(afterCheck(refused, match)).toEqual({ match });
});

test('a failure that is not about the trip leaves it to the check', () => {
  const refused = afterRefusal({ match }, { code: 'not_saved' });
  expect([refused, isAboutTrip({ code: 'not_saved' })]).toEqual([{ match }, false]);
  expect(afterCheck(refused, null).gone).toBe('closed');
});
