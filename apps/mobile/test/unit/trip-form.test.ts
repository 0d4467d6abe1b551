import type { Place, Trip } from '@rural-cargo/shared/wire';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ValidationError } from 'yup';
import { changedFields } from '../../src/components/fleet/changed-fields';
import { tripFormSchema, tripValues } from '../../src/components/trips/offering-form';
import { bestLeg, distinctRoutes, longLeg, withVia } from '../../src/components/trips/route-plan';
import type { Action } from '../../src/offline/queue/types';
import type { VehicleView } from '../../src/offline/views';

const lasalgaon = { label: 'Lasalgaon', lat: 20.14, lng: 74.24 };
const niphad = { label: 'Niphad', lat: 20.08, lng: 74.11 };
const nashik = { label: 'Nashik', lat: 20, lng: 73.79 };
const igatpuri = { label: 'Igatpuri', lat: 19.7, lng: 73.56 };
const kalyan = { label: 'Kalyan', lat: 19.24, lng: 73.13 };
const vashi = { label: 'Vashi', lat: 19.08, lng: 73 };

describe('a route', () => {
  test('keeps its via-places in travel order, in whatever order they are added', () => {
    const towns = [niphad, nashik, igatpuri, kalyan];
    fc.assert(
      fc.property(fc.shuffledSubarray(towns), (added) => {
        let via: Place[] = [];
        for (const town of added) {
          via = withVia(via, town, bestLeg([lasalgaon, ...via, vashi], town));
        }
        expect(via).toEqual(towns.filter((town) => added.includes(town)));
      }),
      { seed: 7 },
    );
  });

  test('asks for a via-place on its longest leg, and on no short one', () => {
    expect(longLeg([lasalgaon, igatpuri, vashi])).toMatchObject({ from: igatpuri, to: vashi });
    expect(longLeg([lasalgaon, niphad, nashik])).toBeUndefined();
  });

  test('is offered for reuse once, however many trips took it', () => {
    const out = { origin: lasalgaon, via: [nashik], destination: vashi };
    const back = { origin: vashi, via: [nashik], destination: lasalgaon };
    expect(distinctRoutes([out, { ...out }, back])).toEqual([out, back]);
  });
});

describe('the trip form', () => {
  const now = Date.parse('2027-01-06T23:30:00+05:30');
  const pending: Action[] = [];
  const vehicle = {
    id: 'v1',
    capacityKg: 2000,
    driverId: 'd1',
    active: true,
    pending,
  } as VehicleView;
  const trip = {
    vehicleId: 'v1',
    origin: lasalgaon,
    via: [niphad, nashik],
    destination: vashi,
    departAt: '2027-01-06T16:30:00.000Z',
    arriveAt: '2027-01-06T22:30:00.000Z',
    capacityKg: 1500,
    bookedKg: 700,
    ratePerKg: 1.5,
  } as Trip;
  const again = tripValues({ trip, reuse: 'same' }, [vehicle], now);

  function problems(values: object, editing?: Trip) {
    try {
      tripFormSchema([vehicle], now, editing).validateSync(values, { abortEarly: false });
      return [];
    } catch (error) {
      return (error as ValidationError).errors;
    }
  }

  test("repeats a trip on India's next day, and starts the way back on the day it arrives", () => {
    expect(again).toMatchObject({ date: '2027-01-07', time: '22:00', capacityKg: '1500' });
    expect(tripValues({ trip, reuse: 'reversed' }, [vehicle], now)).toMatchObject({
      origin: vashi,
      via: [nashik, niphad],
      destination: lasalgaon,
      date: '2027-01-07',
      time: '',
    });
  });

  test('does not reuse a vehicle that is now off the road, or waits to be deleted', () => {
    const fleet = [
      { ...vehicle, active: false },
      { ...vehicle, id: 'v3', pending: [{ type: 'deleteVehicle' } as Action] },
      { ...vehicle, id: 'v2', capacityKg: 750 },
    ];
    expect(tripValues({ trip, reuse: 'same' }, fleet, now)).toMatchObject({
      vehicleId: 'v2',
      capacityKg: '750',
    });
  });

  test.each([
    [{ capacityKg: '२,०००' }, []],
    [{ capacityKg: '2,001' }, ['This vehicle carries at most 2,000 kg.']],
    [{ date: '2027-01-06' }, []],
    [{ date: '2027-01-06', time: '17:00' }, ['That time has passed. Choose a later one.']],
    [{ via: [], destination: lasalgaon }, ['The trip must go somewhere else.']],
    [{ destination: lasalgaon }, []],
    [{ vehicleId: 'deleted' }, ['Choose one.']],
  ])('checks %j', (change, expected) => {
    expect(problems({ ...again, ...change })).toEqual(expected);
  });

  test('lets a trip on the road change its space, but not below what is booked', () => {
    const values = tripValues({ trip }, [vehicle], now);
    expect(problems({ ...values, capacityKg: '700' }, trip)).toEqual([]);
    expect(problems({ ...values, capacityKg: '699' }, trip)).toEqual(['700 kg is already booked.']);
  });

  test('finds no change in a number that is only typed another way', () => {
    const schema = tripFormSchema([vehicle], now);
    const edited = schema.cast({ ...again, capacityKg: '1,500', ratePerKg: '2' });
    expect(changedFields(schema.cast(again), edited)).toEqual({ ratePerKg: 2 });
  });
});
