import { SHARED_HIRE, travelMs } from '../limits';
import { roundKm, type LatLng } from './distance';
import { HALF_METRE_KM, Surroundings, type Pass } from './passes';
import { kmBetween, kmsAlong, type PackedRoute } from './route';

export interface Journey {
  pickup: Surroundings;
  drop: Surroundings;
}

export function journeyBetween(pickup: LatLng, drop: LatLng): Journey {
  return {
    pickup: new Surroundings(pickup, SHARED_HIRE.corridorKm),
    drop: new Surroundings(drop, SHARED_HIRE.corridorKm),
  };
}

/** How a load would travel on a trip. Times are in epoch milliseconds. */
export interface Ride {
  pickupAt: number;
  pickupOffKm: number;
  dropOffKm: number;
}

type NoRide = 'off_route' | 'wrong_direction' | 'vehicle_passed';

export const BACKTRACK_KM = SHARED_HIRE.backtrackKm + HALF_METRE_KM;

function nearestOffKmAfter(route: PackedRoute, pickup: Pass, drops: Pass[]): number {
  let offKm = Infinity;
  for (let index = drops.length - 1; index >= 0; index--) {
    const drop = drops[index]!;
    if (drop.leg <= pickup.leg && kmBetween(route, drop, pickup, BACKTRACK_KM) > BACKTRACK_KM)
      break;
    offKm = Math.min(offKm, drop.offKm);
  }
  return offKm;
}

/**
 * Of the passes that are still to come and lead on to the drop, takes the nearest, then the first.
 * The choice does not depend on the date searched for, so a booking gets what its search showed.
 */
export function findRide(
  route: PackedRoute,
  { pickup, drop }: Journey,
  departAt: number,
  now: number,
): Ride | NoRide {
  const pickups = pickup.passesOf(route);
  if (pickups.length === 0) return 'off_route';
  const drops = drop.passesOf(route);
  if (drops.length === 0) return 'off_route';

  let ride: Ride | undefined;
  let obstacle: NoRide = 'wrong_direction';
  const kms = kmsAlong(route, pickups);
  for (let index = 0; index < pickups.length; index++) {
    const pass = pickups[index]!;
    const dropOffKm = nearestOffKmAfter(route, pass, drops);
    if (dropOffKm === Infinity) break;
    obstacle = 'vehicle_passed';
    const pickupAt = departAt + travelMs(kms[index]!);
    const pickupOffKm = roundKm(pass.offKm);
    if (now > pickupAt + SHARED_HIRE.lateGraceMs) continue;
    if (ride && ride.pickupOffKm <= pickupOffKm) continue;
    ride = { pickupAt, pickupOffKm, dropOffKm: roundKm(dropOffKm) };
  }
  return ride ?? obstacle;
}
