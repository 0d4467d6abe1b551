import { queries } from '../offline/cache/queries';
import type { VehicleView } from '../offline/views';
import type { ListRead } from './useRead';
import { useWholeList } from './useWholeList';

export function useVehicles(): ListRead<VehicleView> {
  return useWholeList('vehicle', queries.vehicles());
}
