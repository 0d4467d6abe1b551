import type { Vehicle } from '@rural-cargo/shared/wire';
import type { TextKey } from '../../i18n';
import type { VehicleView } from '../../offline/views';

/** Why the vehicle cannot take a new trip, or null when it can. */
export function hindrance(vehicle: Vehicle): TextKey | null {
  if (!vehicle.active) return 'owner.vehicle.offRoad';
  if (vehicle.driverId) return null;
  return vehicle.invitedPhone ? 'owner.driver.invited' : 'owner.driver.none';
}

export function isBeingDeleted(vehicle: VehicleView): boolean {
  return vehicle.pending.some((action) => action.type === 'deleteVehicle');
}

export function isReady(vehicle: Vehicle): boolean {
  return hindrance(vehicle) === null;
}
