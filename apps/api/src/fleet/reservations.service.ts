import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { groupBy } from '../platform/rows';
import {
  deleteReservation,
  insertReservation,
  selectReserved,
  type Pairing,
  type Reservation,
  type Work,
} from './reservations.sql';

export type { Pairing, Reservation };

/** A fixed hire holds its hours until it ends, and a trip while it has live bookings. */
export function reserve(tx: Tx, reservation: Reservation): Promise<void> {
  return insertReservation(tx.db, reservation);
}

export function freeReservation(tx: Tx, work: Work): Promise<void> {
  return deleteReservation(tx.db, work);
}

function isSameWork(held: Work, wanted: Work): boolean {
  return held.tripId ? held.tripId === wanted.tripId : held.bookingId === wanted.bookingId;
}

/** The one rule on hours: for each, whether other work holds its vehicle or its driver then. */
export async function areBusy(ctx: Context, all: Reservation[]): Promise<boolean[]> {
  if (all.length === 0) return [];
  const from = new Date(Math.min(...all.map((wanted) => +wanted.from)));
  const to = new Date(Math.max(...all.map((wanted) => +wanted.to)));
  const held = await selectReserved(ctx.db, all, { from, to });
  const byVehicle = groupBy(held, ({ vehicleId }) => vehicleId);
  const byDriver = groupBy(held, ({ driverId }) => driverId);
  return all.map((wanted) =>
    [...(byVehicle.get(wanted.vehicleId) ?? []), ...(byDriver.get(wanted.driverId) ?? [])].some(
      (work) => !isSameWork(work, wanted) && work.from < wanted.to && wanted.from < work.to,
    ),
  );
}

export async function requireFree(ctx: Context, wanted: Reservation): Promise<void> {
  const [isBusy] = await areBusy(ctx, [wanted]);
  if (isBusy) throw new Refusal('vehicle_busy');
}
