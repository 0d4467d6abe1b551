import {
  FIXED_HIRE,
  toGrams,
  toRupees,
  VEHICLE_TYPES,
  type VehicleType,
} from '@rural-cargo/shared';
import type { LatLng } from '@rural-cargo/shared/geo';
import type {
  HireQuery,
  NearbyVehicles,
  NearbyVehiclesQuery,
  RequestPreview,
} from '@rural-cargo/shared/wire';
import { isInGoodStanding, usersById } from '../auth/users.service';
import { directDriverOf, hoursOfHire } from '../bookings/booking-rules';
import {
  bookingsById,
  driversBrokenDownFor,
  driversUsedBy,
  type BookingRow,
} from '../bookings/bookings.service';
import { recipientsOf } from '../bookings/recipients.service';
import { obstacleTo, pairingOf, type DrivenCrew } from '../fleet/crew.service';
import { driversCovering, kmFromBase, toDriverContact } from '../fleet/drivers.service';
import { areBusy } from '../fleet/reservations.service';
import { presetPaise, toVehicleBrief, vehiclesDrivenBy } from '../fleet/vehicles.service';
import { liveOffers, offersOn } from '../offers/offers.service';
import type { Context } from '../platform/context';
import { pageOfList } from '../platform/paging';
import { byId, follow, present } from '../platform/rows';
import type { Hours } from '../platform/sql';
import { roadDistanceKm } from '../roads/roads.service';

export type NearbyCrew = DrivenCrew & { km: number };

/** Every vehicle whose driver covers the pickup, nearest first. Counts and recipients both come from here. */
export async function crewsNear(
  ctx: Context,
  pickup: LatLng,
  leftOut: string[],
): Promise<NearbyCrew[]> {
  const drivers = byId(await driversCovering(ctx, pickup));
  for (const id of leftOut) drivers.delete(id);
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

/** Those whom asking again would not help: they have answered, or were the one asked, or are passed over. */
export async function driversNotToAsk(ctx: Context, request: BookingRow): Promise<string[]> {
  const decliners = (await recipientsOf(ctx, [request.id])).filter(({ declined }) => declined);
  const answers = [...decliners, ...liveOffers(ctx, await offersOn(ctx, [request.id]))];
  return present([
    ...answers.map(({ driverId }) => driverId),
    directDriverOf(request),
    ...request.unaskedDriverIds,
  ]);
}

export async function hireDistanceKm(ctx: Context, pickup: LatLng, drop: LatLng): Promise<number> {
  return Math.max(await roadDistanceKm(ctx, pickup, drop), FIXED_HIRE.leastRoadKm);
}

export function ofTypes(crews: NearbyCrew[], types: VehicleType[]): NearbyCrew[] {
  return crews.filter(({ vehicle }) => types.includes(vehicle.type));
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
  const busy = await areBusy(
    ctx,
    ready.map((crew) => ({ ...pairingOf(crew), ...hours })),
  );
  return ready.filter((_, index) => !busy[index]);
}

/** In paise, lowest first. */
export function presetPrices(crews: NearbyCrew[], roadKm: number, grams: number): number[] {
  return present(crews.map(({ vehicle }) => presetPaise(vehicle, roadKm, grams))).sort(
    (a, b) => a - b,
  );
}

interface Survey {
  crews: NearbyCrew[];
  able: NearbyCrew[];
  roadKm: number;
  grams: number;
}

async function survey(ctx: Context, customerId: string, query: HireQuery): Promise<Survey> {
  const pickup = { lat: query.pickupLat, lng: query.pickupLng };
  const [requests, brokenDown, roadKm] = await Promise.all([
    query.bookingId ? bookingsById(ctx, [query.bookingId]) : undefined,
    driversBrokenDownFor(ctx, customerId),
    hireDistanceKm(ctx, pickup, { lat: query.dropLat, lng: query.dropLng }),
  ]);
  const [request] = requests?.values() ?? [];
  const asked = request?.customerId === customerId ? await driversNotToAsk(ctx, request) : [];
  const crews = await crewsNear(ctx, pickup, [customerId, ...brokenDown, ...asked]);
  const grams = toGrams(query.weightKg ?? 0);
  const hours = query.pickupAt
    ? hoursOfHire({ pickupAt: new Date(query.pickupAt), roadKm })
    : undefined;
  return { crews, able: await ableAmong(ctx, crews, grams, hours), roadKm, grams };
}

export async function previewRequest(
  ctx: Context,
  customerId: string,
  query: HireQuery,
): Promise<RequestPreview> {
  const { crews, able, roadKm, grams } = await survey(ctx, customerId, query);
  const types = VEHICLE_TYPES.map((type) => {
    const matching = ofTypes(crews, [type]);
    const bigEnough = matching.filter(({ vehicle }) => vehicle.capacityGrams >= grams);
    const canCome = ofTypes(able, [type]);
    const prices = presetPrices(canCome, roadKm, grams).map(toRupees);
    const [low, high] = [prices[0], prices.at(-1)];
    return {
      type,
      recipients: driversOf(matching).length,
      bigEnough: driversOf(bigEnough).length,
      able: driversOf(canCome).length,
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
  const [{ able, roadKm, grams }, used] = await Promise.all([
    survey(ctx, customerId, query),
    driversUsedBy(ctx, customerId),
  ]);
  const listed = (query.vehicleType ? ofTypes(able, [query.vehicleType]) : able)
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
