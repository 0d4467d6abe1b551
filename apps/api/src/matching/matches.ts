import type { Ride } from '@rural-cargo/shared/geo';
import type { Context } from '../platform/context';
import { readRoutes } from '../roads/roads.service';
import type { Candidate, DayIndex, Wanted } from './day-index';
import type { Listing } from './trip-records';

const CANDIDATES_A_QUERY = 60;

export interface Match {
  trip: Listing;
  ride: Ride;
}

const isMatch = (candidate: Candidate): candidate is Match => candidate.ride !== undefined;

/** The first `most` candidates that match. Routes that are not in memory are read for the check. */
export async function settle(
  ctx: Context,
  index: DayIndex,
  candidates: Candidate[],
  wanted: Wanted,
  most: number,
): Promise<Match[]> {
  if (candidates.every(isMatch)) return candidates;
  const matches: Match[] = [];
  while (candidates.length > 0 && matches.length < most) {
    const some = candidates.splice(0, CANDIDATES_A_QUERY);
    const unchecked = some.filter(({ ride }) => !ride).map(({ trip }) => trip.routeId);
    const routes = await readRoutes(ctx, unchecked);
    for (const { trip, ride: known } of some) {
      const route = routes.get(trip.routeId);
      const ride = known ?? (route && index.rideOn(route, trip.departAt, wanted));
      if (ride) matches.push({ trip, ride });
    }
  }
  return matches.slice(0, most);
}
