import type { TextKey } from '../../i18n';
import type { VehicleView } from '../../offline/views';
import { isBeingDeleted } from './being-deleted';

/** Why the vehicle cannot take a new trip, or null when it can. */
export function hindrance(vehicle: VehicleView): TextKey | null {
  if (isBeingDeleted(vehicle)) return 'owner.vehicle.beingDeleted';
  if (!vehicle.active) return 'owner.vehicle.offRoad';
  if (vehicle.driverId) return null;
  return vehicle.invitedPhone ? 'owner.driver.invited' : 'owner.driver.none';
}

export function isReady(vehicle: VehicleView): boolean {
  return hindrance(vehicle) === null;
}
