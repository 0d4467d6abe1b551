import { HOUR_MS } from '@rural-cargo/shared';
import type { Trip, User } from '@rural-cargo/shared/wire';
import { describe, expect, it } from 'vitest';
import { isFrozen, mayResume, runsTrip, tripStateAt } from '../../src/components/trips/trip-state';
import type { Action } from '../../src/offline/queue/types';
import { Viewer } from '../../src/offline/views/viewer';

const NOW = Date.parse('2027-01-06T10:00:00+05:30');
const after = (hours: number) => NOW + hours * HOUR_MS;

/** Leaves in two hours and arrives in five, with these actions tapped at `tappedAt` and unsent. */
function trip(fields: Partial<Trip> = {}, unsent: Action['type'][] = [], tappedAt = NOW) {
  const actions = unsent.map(
    (type, index) =>
      ({ id: `key-${index}`, type, input: { tripId: 'trip' }, queuedAt: tappedAt }) as Action,
  );
  return new Viewer({ actions, refusals: [] }, { id: 'owner' } as User, 0).trip({
    id: 'trip',
    ownerId: 'owner',
    driverId: 'driver',
    status: 'open',
    departAt: new Date(after(2)).toISOString(),
    arriveAt: new Date(after(5)).toISOString(),
    bookedKg: 100,
    freeKg: 400,
    liveBookings: 1,
    ...fields,
  } as Trip);
}

describe('"Stop taking loads" that waits to be sent', () => {
  it('leaves a trip that has not left ahead, off sale and resumable', () => {
    const stopped = trip({}, ['closeTrip']);
    expect(stopped.expectedStatus).toBe('open');
    expect(tripStateAt(stopped, NOW)).toEqual({
      status: 'open',
      pausedBy: 'loads_stopped',
      changeable: false,
      onSale: false,
    });
    expect(mayResume(stopped, 'driver', NOW)).toBe(true);
  });

  it('is undone by a resume behind it', () => {
    const resumed = trip({}, ['closeTrip', 'resumeTrip']);
    expect(tripStateAt(resumed, NOW)).toMatchObject({ pausedBy: undefined, onSale: true });
  });

  it('is for good once the trip has left', () => {
    const stopped = trip({}, ['closeTrip'], after(3));
    expect(tripStateAt(stopped, after(3))).toMatchObject({ changeable: false, onSale: false });
    expect(mayResume(stopped, 'owner', after(3))).toBe(false);
  });

  it('is for good once every load is delivered', () => {
    expect(trip({ liveBookings: 0 }, ['closeTrip']).expectedStatus).toBe('departed');
    expect(trip({ liveBookings: 0, bookedKg: 0 }, ['closeTrip']).expectedStatus).toBe('open');
  });
});

describe('a saved trip', () => {
  it('is on sale until it arrives, and has then gone', () => {
    expect(tripStateAt(trip(), after(4.9))).toMatchObject({ status: 'open', onSale: true });
    expect(tripStateAt(trip(), after(5))).toMatchObject({ status: 'departed', changeable: false });
    expect(tripStateAt(trip({ liveBookings: 0 }), after(5)).status).toBe('completed');
  });

  it('departs at its hour if its loads were stopped', () => {
    const stopped = trip({ pausedBy: 'loads_stopped' });
    expect(tripStateAt(stopped, after(1.9)).status).toBe('open');
    expect(tripStateAt(stopped, after(2))).toMatchObject({
      status: 'departed',
      pausedBy: undefined,
    });
    expect(mayResume(stopped, 'owner', after(2))).toBe(false);
  });

  it('is not on sale while it is full or paused, but can be edited', () => {
    for (const fields of [{ status: 'full', freeKg: 0 }, { pausedBy: 'vehicle_busy' }] as const) {
      expect(tripStateAt(trip(fields), NOW)).toMatchObject({ onSale: false, changeable: true });
    }
  });
});

it('only the owner resumes after a breakdown, and nobody while other work blocks the trip', () => {
  const who = (pausedBy: Trip['pausedBy']) =>
    ['owner', 'driver', 'old driver'].filter((id) => mayResume(trip({ pausedBy }), id, NOW));
  expect(who('breakdown')).toEqual(['owner']);
  expect(who('loads_stopped')).toEqual(['owner', 'driver']);
  expect(who('vehicle_busy')).toEqual([]);
  expect(runsTrip(trip(), 'old driver')).toBe(false);
});

it('a trip stays frozen after its only load is delivered', () => {
  expect(isFrozen(trip({ liveBookings: 0 }))).toBe(true);
  expect(isFrozen(trip({ liveBookings: 0, bookedKg: 0 }))).toBe(false);
});
