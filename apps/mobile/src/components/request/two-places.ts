import { distanceKm } from '@rural-cargo/shared/geo';
import type { Place } from '@rural-cargo/shared/wire';

/** A village, its market and a farm address there can share one point, and are still a journey. */
export function areTwoPlaces(one: Place, other: Place): boolean {
  return (
    distanceKm(one, other) > 0 ||
    one.label !== other.label ||
    (one.marketId ?? null) !== (other.marketId ?? null)
  );
}
