import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { anyOf, rangeOf, type Hours } from '../platform/sql';

export interface Pairing {
  vehicleId: string;
  driverId: string;
}

/** A fixed hire's booking, or a trip. */
export interface Work {
  bookingId?: string | null;
  tripId?: string | null;
}

export type Reservation = Pairing & Hours & Work;

declare module '../platform/database' {
  interface Tables {
    reservations: Pairing & Required<Work> & { hours: string };
  }
}

export async function insertReservation(db: Db, reservation: Reservation): Promise<void> {
  const { bookingId, tripId, vehicleId, driverId } = reservation;
  await db
    .insertInto('reservations')
    .values({ bookingId, tripId, vehicleId, driverId, hours: rangeOf(reservation) })
    .execute()
    .catch(refuseBreach({ vehicle_reserved: 'vehicle_busy', driver_reserved: 'vehicle_busy' }));
}

export async function deleteReservation(db: Db, { bookingId, tripId }: Work): Promise<void> {
  await db
    .deleteFrom('reservations')
    .where(tripId ? 'tripId' : 'bookingId', '=', tripId ?? bookingId ?? null)
    .execute();
}

export function selectReserved(db: Db, among: Pairing[], hours: Hours): Promise<Reservation[]> {
  return db
    .selectFrom('reservations')
    .select(['bookingId', 'tripId', 'vehicleId', 'driverId'])
    .select([sql<Date>`lower(hours)`.as('from'), sql<Date>`upper(hours)`.as('to')])
    .where('hours', '&&', rangeOf(hours))
    .where((where) =>
      where('vehicleId', '=', anyOf(among.map(({ vehicleId }) => vehicleId))).or(
        'driverId',
        '=',
        anyOf(among.map(({ driverId }) => driverId)),
      ),
    )
    .execute();
}
