import { toGrams, toRupees, VEHICLE_TYPES, type VehicleType } from '@rural-cargo/shared';
import type { LatLng } from '@rural-cargo/shared/geo';
import type {
  JourneyQuery,
  NearbyVehicles,
  NearbyVehiclesQuery,
  RequestPreview,
} from '@rural-cargo/shared/wire';
import { isInGoodStanding, usersById } from '../auth/users.service';
import { isOfTypeAsked } from '../bookings/access.service';
import { hoursOfHire } from '../bookings/booking-rules';
import { driversUsedBy } from '../bookings/bookings.service';
import { obstacleTo, pairingOf, type DrivenCrew } from '../fleet/crew.service';
import { driversCovering, kmFromBase, toDriverContact } from '../fleet/drivers.service';
import { presetPaise, toVehicleBrief, vehiclesDrivenBy } from '../fleet/vehicles.service';
import type { Context } from '../platform/context';
import { pageOfList } from '../platform/paging';
import { byId, follow, present } from '../platform/rows';
import type { Hours } from '../platform/sql';
import { roadDistanceKm } from '../roads/roads.service';
import { busyTest } from '../trips/trips.service';

export type NearbyCrew = DrivenCrew & { km: number };

/** Every vehicle whose driver covers the pickup, nearest first. Counts and recipients both come from here. */
export async function crewsNear(
  ctx: Context,
  pickup: LatLng,
  customerId: string,
): Promise<NearbyCrew[]> {
  const drivers = byId((await driversCovering(ctx, pickup)).filter(({ id }) => id !== customerId));
  const vehicles = (await vehiclesDrivenBy(ctx, [...drivers.keys()])).filter(
    ({ active }) => active,
  );
  const users = await usersById(ctx, [
    ...drivers.keys(),
    ...vehicles.map(({ ownerId }) => ownerId),
  ]);
  return vehicles
    .map((vehicle) => {
      const profile = follow(drivers, vehicle.driverId ?? '');
      const driver = { profile, user: follow(users, profile.id) };
      return {
        vehicle,
        driver,
        owner: follow(users, vehicle.ownerId),
        km: kmFromBase(profile, pickup) ?? 0,
      };
    })
    .filter(({ owner, driver }) => isInGoodStanding(owner) && isInGoodStanding(driver.user))
    .sort((a, b) => a.km - b.km);
}

export function ofType(crews: NearbyCrew[], vehicleType: VehicleType | null): NearbyCrew[] {
  return crews.filter(({ vehicle }) => isOfTypeAsked(vehicle, { vehicleType }));
}

export function driversOf(crews: NearbyCrew[]): string[] {
  return [...new Set(crews.map(({ driver }) => driver.user.id))];
}

/** Those that could take the load: big enough, not blocked, and free in those hours. */
export async function ableAmong(
  ctx: Context,
  crews: NearbyCrew[],
  grams: number,
  hours?: Hours,
): Promise<NearbyCrew[]> {
  const ready = crews.filter(
    (crew) => crew.vehicle.capacityGrams >= grams && !obstacleTo(ctx, crew),
  );
  if (!hours) return ready;
  const isBusy = await busyTest(ctx, ready.map(pairingOf), hours);
  return ready.filter((crew) => !isBusy(pairingOf(crew)));
}

/** In paise, lowest first. */
export function presetPrices(crews: NearbyCrew[], roadKm: number, grams: number): number[] {
  return present(crews.map(({ vehicle }) => presetPaise(vehicle, roadKm, grams))).sort(
    (a, b) => a - b,
  );
}

async function survey(
  ctx: Context,
  customerId: string,
  query: JourneyQuery,
): Promise<{ crews: NearbyCrew[]; roadKm: number; grams: number }> {
  const pickup = { lat: query.pickupLat, lng: query.pickupLng };
  const [crews, roadKm] = await Promise.all([
    crewsNear(ctx, pickup, customerId),
    roadDistanceKm(ctx, pickup, { lat: query.dropLat, lng: query.dropLng }),
  ]);
  return { crews, roadKm, grams: toGrams(query.weightKg ?? 0) };
}

export async function previewRequest(
  ctx: Context,
  customerId: string,
  query: JourneyQuery,
): Promise<RequestPreview> {
  const { crews, roadKm, grams } = await survey(ctx, customerId, query);
  const types = VEHICLE_TYPES.map((type) => {
    const matching = ofType(crews, type);
    const bigEnough = matching.filter(({ vehicle }) => vehicle.capacityGrams >= grams);
    const prices = presetPrices(bigEnough, roadKm, grams).map(toRupees);
    const [low, high] = [prices[0], prices.at(-1)];
    return {
      type,
      recipients: driversOf(matching).length,
      bigEnough: driversOf(bigEnough).length,
      presetRange: low && high ? { low, high } : null,
    };
  });
  return { roadKm, types };
}

export async function nearbyVehicles(
  ctx: Context,
  customerId: string,
  query: NearbyVehiclesQuery,
): Promise<NearbyVehicles> {
  const { crews, roadKm, grams } = await survey(ctx, customerId, query);
  const hours = query.pickupAt
    ? hoursOfHire({ pickupAt: new Date(query.pickupAt), roadKm })
    : undefined;
  const [able, used] = await Promise.all([
    ableAmong(ctx, query.vehicleType ? ofType(crews, query.vehicleType) : crews, grams, hours),
    driversUsedBy(ctx, customerId),
  ]);
  const listed = able
    .map(({ vehicle, driver, km }) => ({
      ...toVehicleBrief(vehicle),
      driver: toDriverContact(driver.user, driver.profile, false),
      distanceKm: Math.round(km),
      presetAmount: toRupees(presetPaise(vehicle, roadKm, grams) ?? 0),
      usedBefore: used.has(driver.user.id),
    }))
    .filter(({ presetAmount }) => presetAmount > 0)
    .sort((a, b) => Number(b.usedBefore) - Number(a.usedBefore));
  return { roadKm, ...pageOfList(listed, query.cursor) };
}
