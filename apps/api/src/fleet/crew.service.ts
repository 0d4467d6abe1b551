import {
  holdUser,
  isInGoodStanding,
  requireGoodStanding,
  type UserRow,
} from '../auth/users.service';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { isBlocked } from './allowance.service';
import { lockDriver, type DriverRow } from './drivers.service';
import type { Pairing } from './reservations.service';
import { getVehicle, type VehicleRow } from './vehicles.service';
import { lockVehicleRow } from './vehicles.sql';

/** A vehicle with the people behind it. */
export interface Crew {
  vehicle: VehicleRow;
  owner: UserRow;
  driver: { user: UserRow; profile: DriverRow } | null;
}

export type DrivenCrew = Crew & { driver: NonNullable<Crew['driver']> };

type Obstacle = 'vehicle_inactive' | 'driver_unavailable' | 'allowance_exhausted';

/** Locks the people and then the vehicle, which is the order that every writer keeps. */
export async function lockCrew(tx: Tx, vehicleId: string): Promise<Crew> {
  const { ownerId, driverId } = await getVehicle(tx, vehicleId);
  const owner = await holdUser(tx, ownerId);
  const driver = driverId
    ? {
        user: driverId === ownerId ? owner : await holdUser(tx, driverId),
        profile: await lockDriver(tx, driverId),
      }
    : null;
  const vehicle = await lockVehicleRow(tx.db, vehicleId);
  const swappedMeanwhile = vehicle.driverId !== driverId;
  return swappedMeanwhile ? lockCrew(tx, vehicleId) : { vehicle, owner, driver };
}

/** Why the crew can take no new work, or null if it can. */
export function obstacleTo(ctx: Context, { vehicle, owner, driver }: DrivenCrew): Obstacle | null {
  if (!vehicle.active) return 'vehicle_inactive';
  if (!isInGoodStanding(owner) || !isInGoodStanding(driver.user)) return 'driver_unavailable';
  return isBlocked(ctx, driver.profile) ? 'allowance_exhausted' : null;
}

/** The crew is told the cause. A customer is told only that the driver is not available. */
export function requireReady(
  ctx: Context,
  crew: Crew,
  askerId: string,
): asserts crew is DrivenCrew {
  const asker = [crew.owner, crew.driver?.user].find((user) => user?.id === askerId);
  if (asker) requireGoodStanding(asker);
  const { driver, vehicle } = crew;
  const undriven = vehicle.active ? 'vehicle_no_driver' : 'vehicle_inactive';
  const obstacle = driver ? obstacleTo(ctx, { ...crew, driver }) : undriven;
  if (obstacle) throw new Refusal(asker ? obstacle : 'driver_unavailable');
}

export function pairingOf({ vehicle, driver }: DrivenCrew): Pairing {
  return { vehicleId: vehicle.id, driverId: driver.user.id };
}
