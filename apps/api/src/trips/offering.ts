import { toGrams, toKg, toPaise, toRupees, travelMs } from '@rural-cargo/shared';
import type { NewTrip, Place, Trip } from '@rural-cargo/shared/wire';
import { toVehicleBrief, type VehicleRow } from '../fleet/vehicles.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import type { Json } from '../platform/sql';
import { storeRoute } from '../roads/roads.service';

/** What a trip and a weekly schedule have in common: a vehicle, a route, space and a rate. */
export interface Offering {
  vehicleId: string;
  ownerId: string;
  routeId: number;
  origin: Place;
  via: Place[];
  destination: Place;
  capacityGrams: number;
  paisePerKg: number;
}

type Stops = 'origin' | 'via' | 'destination';
export type OfferingColumns = Omit<Offering, Stops> & { [Stop in Stops]: Json<Offering[Stop]> };
export type TimedOffering = Offering & { travelMs: number };

type OfferingFields = Omit<NewTrip, 'id' | 'vehicleId' | 'departAt'>;

export function toOfferingColumns(
  offering: Offering,
): Omit<Offering, Stops> & Record<Stops, string> {
  const { vehicleId, ownerId, routeId, capacityGrams, paisePerKg } = offering;
  return {
    vehicleId,
    ownerId,
    routeId,
    capacityGrams,
    paisePerKg,
    origin: JSON.stringify(offering.origin),
    via: JSON.stringify(offering.via),
    destination: JSON.stringify(offering.destination),
  };
}

export function presentOffering(
  offering: Offering,
  vehicle: VehicleRow,
): Pick<Trip, 'vehicleId' | 'vehicle' | Stops | 'capacityKg' | 'ratePerKg'> {
  const { vehicleId, origin, via, destination } = offering;
  return {
    vehicleId,
    vehicle: toVehicleBrief(vehicle),
    origin,
    via,
    destination,
    capacityKg: toKg(offering.capacityGrams),
    ratePerKg: toRupees(offering.paisePerKg),
  };
}

function spaceAndRate(
  vehicle: VehicleRow,
  fields: Pick<OfferingFields, 'capacityKg' | 'ratePerKg'>,
): Pick<Offering, 'capacityGrams' | 'paisePerKg'> {
  const capacityGrams = toGrams(fields.capacityKg);
  if (capacityGrams > vehicle.capacityGrams) {
    throw new Refusal('capacity_over_vehicle', {
      params: { capacityKg: toKg(vehicle.capacityGrams) },
    });
  }
  return { capacityGrams, paisePerKg: toPaise(fields.ratePerKg) };
}

export async function makeOffering(
  tx: Tx,
  vehicle: VehicleRow,
  fields: OfferingFields,
): Promise<TimedOffering> {
  const { origin, via = [], destination, routePolyline } = fields;
  const terms = spaceAndRate(vehicle, fields);
  const route = await storeRoute(tx, { origin, via, destination, routePolyline });
  return {
    ...terms,
    vehicleId: vehicle.id,
    ownerId: vehicle.ownerId,
    routeId: route.id,
    travelMs: travelMs(route.lengthKm),
    origin,
    via,
    destination,
  };
}

function pointsOf({ origin, via, destination }: Pick<Offering, Stops>): string {
  return [origin, ...via, destination].map(({ lat, lng }) => `${lat},${lng}`).join(' ');
}

/** The stored route stays unless a stop moves, so a drawn polyline survives a change of rate. */
export async function changeOffering(
  tx: Tx,
  vehicle: VehicleRow,
  before: TimedOffering,
  change: Partial<OfferingFields>,
): Promise<TimedOffering> {
  const fields = { ...presentOffering(before, vehicle), ...change };
  const { origin, via, destination } = fields;
  const rerouted = change.routePolyline !== undefined || pointsOf(fields) !== pointsOf(before);
  if (rerouted) return makeOffering(tx, vehicle, fields);
  return { ...before, ...spaceAndRate(vehicle, fields), origin, via, destination };
}
