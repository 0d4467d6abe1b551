import { SHARED_HIRE } from '@rural-cargo/shared';
import type { TripMatch } from '@rural-cargo/shared/wire';
import type { Failure } from '../../services/api-error';

export type Gone = 'full' | 'closed' | 'passed' | 'rerouted';

/** A chosen trip, as the server last described it. */
export interface TripToday {
  match: TripMatch;
  /** Why it can no longer be booked, if it cannot. */
  gone?: Gone;
}

const GONE_BY_CODE: Partial<Record<Failure['code'], Gone>> = {
  not_found: 'closed',
  trip_closed: 'closed',
  vehicle_busy: 'closed',
  vehicle_inactive: 'closed',
  vehicle_no_driver: 'closed',
  driver_unavailable: 'closed',
  allowance_exhausted: 'closed',
  vehicle_passed: 'passed',
  off_route: 'rerouted',
  wrong_direction: 'rerouted',
};

const CHANGED: Failure['code'][] = ['capacity_exceeded', 'price_changed', 'time_changed'];

/** The other failures are about her, her form or her phone. */
export function isAboutTrip({ code }: Failure): boolean {
  return code in GONE_BY_CODE || CHANGED.includes(code);
}

export function afterRefusal({ match }: TripToday, { code, params }: Failure): TripToday {
  const stated = (name: 'freeKg' | 'ratePerKg'): number => {
    const value = params?.[name];
    return typeof value === 'number' ? value : match[name];
  };
  const freeKg = stated('freeKg');
  const pickupAt = typeof params?.pickupAt === 'string' ? params.pickupAt : match.pickupAt;
  return {
    match: { ...match, freeKg, pickupAt, ratePerKg: stated('ratePerKg') },
    gone: freeKg === 0 ? 'full' : GONE_BY_CODE[code],
  };
}

/** A check does not say why a trip has gone, so a reason that is known already stands. */
export function afterCheck(known: TripToday, match: TripMatch | null): TripToday {
  return match ? { match } : { ...known, gone: known.gone ?? 'closed' };
}

export function hasPassed({ pickupAt }: TripMatch, now: number): boolean {
  return now > Date.parse(pickupAt) + SHARED_HIRE.lateGraceMs;
}
