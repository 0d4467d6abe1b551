import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { anyOf, rangeOf, type Hours } from '../platform/sql';

export interface Pairing {
  vehicleId: string;
  driverId: string;
}

/** `workId` is a fixed hire's booking, or a trip. */
export type Reservation = Pairing & Hours & { workId: string };

declare module '../platform/database' {
  interface Tables {
    reservations: Pairing & { workId: string; hours: string };
  }
}

export async function insertReservation(db: Db, reservation: Reservation): Promise<void> {
  const { workId, vehicleId, driverId } = reservation;
  await db
    .insertInto('reservations')
    .values({ workId, vehicleId, driverId, hours: rangeOf(reservation) })
    .execute()
    .catch(
      refuseBreach({
        vehicle_reserved: 'vehicle_busy',
        driver_reserved: 'vehicle_busy',
        reservations_pkey: 'id_taken',
      }),
    );
}

export async function deleteReservation(db: Db, workId: string): Promise<void> {
  await db.deleteFrom('reservations').where('workId', '=', workId).execute();
}

export function selectReserved(db: Db, among: Pairing[], hours: Hours): Promise<Reservation[]> {
  return db
    .selectFrom('reservations')
    .select(['workId', 'vehicleId', 'driverId'])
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
