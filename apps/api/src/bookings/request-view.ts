import { FIXED_HIRE, toRupees } from '@rural-cargo/shared';
import { roundKm } from '@rural-cargo/shared/geo';
import type { DirectRequest, FixedRequest } from '@rural-cargo/shared/wire';
import type { Directory } from '../fleet/directory.service';
import { driversById, kmFromBase } from '../fleet/drivers.service';
import { areBusy } from '../fleet/reservations.service';
import {
  presetPaise,
  presetRatesOf,
  toVehicleBrief,
  vehiclesDrivenBy,
  type VehicleRow,
} from '../fleet/vehicles.service';
import { placesLeft, type OfferRow } from '../offers/offers.service';
import { shifted } from '../platform/clock';
import type { Context } from '../platform/context';
import { byId, groupBy } from '../platform/rows';
import { isOfTypeAsked } from './access.service';
import { directDriverOf, hoursOfHire, isOpen, requestExpiry, typesAsked } from './booking-rules';
import type { BookingRow } from './bookings.sql';
import { selectRecipients, selectTallies } from './recipients.sql';

/** A direct request may go to everyone once its driver has answered, or has had time to. */
export function askAgainAt(booking: BookingRow, answered: boolean): Date {
  if (booking.broadcastAt) return shifted(booking.broadcastAt, FIXED_HIRE.askAgainAfterMs);
  return shifted(booking.createdAt, answered ? 0 : FIXED_HIRE.directAnswerMs);
}

/** The vehicles that a driver can offer. A direct request names one. */
export function vehiclesFor(booking: BookingRow, driven: VehicleRow[]): VehicleRow[] {
  const named = directDriverOf(booking) && booking.directVehicleId;
  return driven.filter(
    (vehicle) => isOfTypeAsked(vehicle, booking) && (!named || vehicle.id === named),
  );
}

/** A direct request keeps the price that the customer saw. */
export function presetFor(booking: BookingRow, vehicle: VehicleRow): number | null {
  if (directDriverOf(booking)) return booking.farePaise;
  return presetPaise(vehicle, booking.roadKm ?? 0, booking.weightGrams);
}

type DriverView = (booking: BookingRow) => FixedRequest['forDriver'];

async function loadDriverView(
  ctx: Context,
  requests: BookingRow[],
  readerId: string,
): Promise<DriverView> {
  const open = requests.filter((row) => row.customerId !== readerId && isOpen(ctx, row));
  const ids = open.map(({ id }) => id);
  if (ids.length === 0) return () => null;
  const [drivers, driven, answers] = await Promise.all([
    driversById(ctx, [readerId]),
    vehiclesDrivenBy(ctx, [readerId]),
    selectRecipients(ctx.db, ids, readerId),
  ]);
  const options = open.flatMap((request) =>
    vehiclesFor(request, driven).map((vehicle) => ({ request, vehicle })),
  );
  const clashes = await areBusy(
    ctx,
    options.map(({ request, vehicle }) => ({
      vehicleId: vehicle.id,
      driverId: readerId,
      ...hoursOfHire(request),
    })),
  );
  const optionsByRequest = groupBy(
    options.map((option, index) => ({ ...option, busy: clashes[index] })),
    ({ request }) => request.id,
  );
  return (booking) => {
    const driver = drivers.get(readerId);
    if (!driver || !ids.includes(booking.id)) return null;
    const km = kmFromBase(driver, booking.pickup);
    return {
      distanceKm: km === null ? null : roundKm(km),
      declined: answers.some(({ bookingId, declined }) => declined && bookingId === booking.id),
      vehicles: (optionsByRequest.get(booking.id) ?? []).map(({ vehicle, busy }) => {
        const paise = presetFor(booking, vehicle);
        return {
          ...toVehicleBrief(vehicle),
          ...presetRatesOf(vehicle),
          presetAmount: paise === null ? null : toRupees(paise),
          fits: vehicle.capacityGrams >= booking.weightGrams,
          busy,
        };
      }),
    };
  };
}

function directState(
  ctx: Context,
  booking: BookingRow,
  live: OfferRow[],
  declined: boolean,
): DirectRequest['state'] {
  if (booking.driverId) return 'accepted';
  if (live.length > 0) return 'countered';
  if (declined) return 'declined';
  return ctx.clock.now() < askAgainAt(booking, false) ? 'waiting' : 'unanswered';
}

type RequestView = (
  booking: BookingRow,
  live: OfferRow[],
  directory: Directory,
) => FixedRequest | null;

export async function loadRequestView(
  ctx: Context,
  requests: BookingRow[],
  readerId: string,
): Promise<RequestView> {
  const [tallies, forDriver] = await Promise.all([
    selectTallies(
      ctx.db,
      requests.map(({ id }) => id),
    ).then(byId),
    loadDriverView(ctx, requests, readerId),
  ]);
  return (booking, live, directory) => {
    const { vehicleType, roadKm, directVehicleId } = booking;
    if (vehicleType === null || roadKm === null) return null;
    const { asked = 0, declined = 0 } = tallies.get(booking.id) ?? {};
    const directDriverId = directDriverOf(booking);
    return {
      vehicleType,
      vehicleTypes: typesAsked(booking),
      roadKm,
      expiresAt: requestExpiry(booking).toISOString(),
      asked,
      declined,
      askAgainAt: askAgainAt(booking, declined + live.length > 0).toISOString(),
      placesLeft: { custom: placesLeft(live, 'custom'), preset: placesLeft(live, 'preset') },
      direct:
        directDriverId && directVehicleId
          ? {
              driver: directory.driver(directDriverId, true),
              vehicle: directory.vehicle(directVehicleId),
              amount: toRupees(booking.farePaise),
              answerBy: askAgainAt(booking, false).toISOString(),
              state: directState(ctx, booking, live, declined > 0),
            }
          : null,
      forDriver: forDriver(booking),
    };
  };
}
