import type { VehicleType } from '@rural-cargo/shared';
import type { Page } from '@rural-cargo/shared/wire';
import type { Generated, Insertable, Selectable, Updateable } from 'kysely';
import type { Db } from '../platform/database';
import { refuseBreach } from '../platform/errors';
import { pageBy } from '../platform/paging';
import { anyOf } from '../platform/sql';

interface VehiclesTable {
  id: string;
  ownerId: string;
  driverId: string | null;
  invitedPhone: string | null;
  regNo: string;
  type: VehicleType;
  capacityGrams: number;
  paisePerKm: number;
  paisePerKg: number;
  active: Generated<boolean>;
  createdAt: Date;
  /** A deleted vehicle stays, for the bookings that it carried. */
  deletedAt: Date | null;
}

declare module '../platform/database' {
  interface Tables {
    vehicles: VehiclesTable;
  }
}

export type VehicleRow = Selectable<VehiclesTable>;
export type VehicleUpdate = Updateable<VehiclesTable>;

const refuseDuplicate = refuseBreach({
  vehicles_pkey: 'id_taken',
  vehicles_reg_no: 'reg_no_taken',
});

export function insertVehicle(db: Db, vehicle: Insertable<VehiclesTable>): Promise<VehicleRow> {
  return db
    .insertInto('vehicles')
    .values(vehicle)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
}

export function updateVehicle(db: Db, id: string, change: VehicleUpdate): Promise<VehicleRow> {
  return db
    .updateTable('vehicles')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
}

export function lockVehicleRow(db: Db, id: string): Promise<VehicleRow> {
  return db
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function selectVehicles(
  db: Db,
  by: 'id' | 'driverId' | 'ownerId',
  ids: string[],
): Promise<VehicleRow[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom('vehicles')
    .selectAll()
    .where(by, '=', anyOf(ids))
    .orderBy('capacityGrams')
    .orderBy('id')
    .execute();
}

export function selectInvitations(db: Db, phone: string): Promise<VehicleRow[]> {
  return db
    .selectFrom('vehicles')
    .selectAll()
    .where('invitedPhone', '=', phone)
    .orderBy('id')
    .execute();
}

export function pageOwnedVehicles(
  db: Db,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<VehicleRow>> {
  const owned = db
    .selectFrom('vehicles')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('deletedAt', 'is', null);
  return pageBy(owned, 'createdAt', 'asc', cursor);
}
