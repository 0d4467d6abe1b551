import type { Db } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { anyOf, rangeOf, type Hours } from '../platform/sql';

export interface Pairing {
  vehicleId: string;
  driverId: string;
}

declare module '../platform/database' {
  interface Tables {
    reservations: Pairing & { bookingId: string; hours: string };
  }
}

export async function insertReservation(
  db: Db,
  bookingId: string,
  pairing: Pairing,
  hours: Hours,
): Promise<void> {
  const { vehicleId, driverId } = pairing;
  await db
    .insertInto('reservations')
    .values({ bookingId, vehicleId, driverId, hours: rangeOf(hours) })
    .execute()
    .catch(refuseBreach({ vehicle_reserved: 'vehicle_busy', driver_reserved: 'vehicle_busy' }));
}

export async function deleteReservation(db: Db, bookingId: string): Promise<void> {
  await db.deleteFrom('reservations').where('bookingId', '=', bookingId).execute();
}

export function selectReserved(db: Db, among: Pairing[], hours: Hours): Promise<Pairing[]> {
  return db
    .selectFrom('reservations')
    .select(['vehicleId', 'driverId'])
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
