import type { NearbyVehicle } from '@rural-cargo/shared/wire';
import { queries, type VehicleSearch } from '../offline/cache/queries';
import { usePagedRead, type ListRead } from './useRead';

/** No event says that a price has changed, so the list is fetched each time that it is shown. */
export function useNearbyVehicles(
  search: VehicleSearch | null,
): ListRead<NearbyVehicle> & { roadKm: number | undefined } {
  const read = usePagedRead(search && queries.nearby(search), { staleTime: 0 });
  return { ...read, roadKm: read.first?.roadKm };
}
