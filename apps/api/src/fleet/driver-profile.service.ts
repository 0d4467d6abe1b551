import type { DriverProfile } from '@rural-cargo/shared/wire';
import { getUser, toContact, usersById } from '../auth/users.service';
import type { Context } from '../platform/context';
import { follow } from '../platform/rows';
import { toAllowance } from './allowance.service';
import { getDriver, ratingOf } from './drivers.service';
import {
  presentVehicles,
  toVehicleBrief,
  vehiclesDrivenBy,
  vehiclesInviting,
} from './vehicles.service';

export async function driverProfile(ctx: Context, userId: string): Promise<DriverProfile> {
  const driver = await getDriver(ctx, userId);
  const { phone } = await getUser(ctx, userId);
  const inviting = await vehiclesInviting(ctx, phone ?? '');
  const owners = await usersById(
    ctx,
    inviting.map(({ ownerId }) => ownerId),
  );
  const { available, baseLat, baseLng, baseLabel, coverageKm } = driver;
  return {
    ...toAllowance(ctx, driver),
    userId,
    available,
    baseLat,
    baseLng,
    baseLabel,
    coverageKm,
    rating: ratingOf(driver),
    vehicles: await presentVehicles(ctx, await vehiclesDrivenBy(ctx, [userId]), userId),
    invitations: inviting.map((vehicle) => ({
      vehicle: toVehicleBrief(vehicle),
      owner: toContact(follow(owners, vehicle.ownerId), true),
    })),
    plans: ctx.config.PLANS,
  };
}
