import type { NearbyVehicle } from '@rural-cargo/shared/wire';
import { queries, type VehicleSearch } from '../offline/cache/queries';
import { usePagedRead, type ListRead } from './useRead';

export function useNearbyVehicles(
  search: VehicleSearch | null,
): ListRead<NearbyVehicle> & { roadKm: number | undefined } {
  const read = usePagedRead(search && queries.nearby(search));
  return { ...read, roadKm: read.first?.roadKm };
}
