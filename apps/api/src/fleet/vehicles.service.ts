import {
  formatRegNo,
  presetFarePaise,
  toGrams,
  toKg,
  toPaise,
  toRupees,
} from '@rural-cargo/shared';
import type { NewVehicle, Page, Vehicle, VehicleBrief } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import {
  addRole,
  holdUser,
  requireGoodStanding,
  toContact,
  usersById,
} from '../auth/users.service';
import { tell, type EventOf } from '../notifications/telling.service';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { emitToUsers } from '../platform/realtime';
import { byId, follow, present } from '../platform/rows';
import { lockDriver } from './drivers.service';
import * as vehicles from './vehicles.sql';
import type { VehicleRow, VehicleUpdate } from './vehicles.sql';

export type { VehicleRow };

export function toVehicleBrief({ id, regNo, type, capacityGrams }: VehicleRow): VehicleBrief {
  return { id, regNo, type, capacityKg: toKg(capacityGrams) };
}

export function presetRatesOf(
  vehicle: VehicleRow,
): Pick<Vehicle, 'presetRatePerKm' | 'presetRatePerKg'> {
  return {
    presetRatePerKm: toRupees(vehicle.paisePerKm),
    presetRatePerKg: toRupees(vehicle.paisePerKg),
  };
}

/** Null if the vehicle is too small, or its owner has set no rates. */
export function presetPaise(vehicle: VehicleRow, roadKm: number, grams: number): number | null {
  return (vehicle.capacityGrams >= grams && presetFarePaise(vehicle, roadKm, grams)) || null;
}

export async function presentVehicles(
  ctx: Context,
  rows: VehicleRow[],
  readerId: string,
): Promise<Vehicle[]> {
  const users = await usersById(ctx, present(rows.map(({ driverId }) => driverId)));
  return rows.map((row) => ({
    ...toVehicleBrief(row),
    ...presetRatesOf(row),
    ownerId: row.ownerId,
    driverId: row.driverId,
    driver: row.driverId ? toContact(follow(users, row.driverId), true) : null,
    invitedPhone: row.ownerId === readerId ? row.invitedPhone : null,
    active: row.active,
  }));
}

export async function presentVehicle(
  ctx: Context,
  row: VehicleRow,
  readerId: string,
): Promise<Vehicle> {
  return found((await presentVehicles(ctx, [row], readerId))[0]);
}

export async function vehiclesById(ctx: Context, ids: string[]): Promise<Map<string, VehicleRow>> {
  return byId(await vehicles.selectVehicles(ctx.db, 'id', ids));
}

export async function getVehicle(ctx: Context, id: string): Promise<VehicleRow> {
  return found((await vehiclesById(ctx, [id])).get(id));
}

/** The owner and the driver both run a vehicle; anyone else finds nothing. */
export function requireOperator(vehicle: VehicleRow, userId: string): VehicleRow {
  return found(
    !vehicle.deletedAt && [vehicle.ownerId, vehicle.driverId].includes(userId) && vehicle,
  );
}

/** Smallest first. */
export function vehiclesDrivenBy(ctx: Context, driverIds: string[]): Promise<VehicleRow[]> {
  return vehicles.selectVehicles(ctx.db, 'driverId', driverIds);
}

export function vehiclesOwnedBy(ctx: Context, ownerId: string): Promise<VehicleRow[]> {
  return vehicles.selectVehicles(ctx.db, 'ownerId', [ownerId]);
}

export function vehiclesInviting(ctx: Context, phone: string): Promise<VehicleRow[]> {
  return vehicles.selectInvitations(ctx.db, phone);
}

export function ownedVehicles(
  ctx: Context,
  ownerId: string,
  cursor: string | undefined,
): Promise<Page<VehicleRow>> {
  return vehicles.pageOwnedVehicles(ctx.db, ownerId, cursor);
}

export function announceFleetChange(tx: Tx, userIds: (string | null)[]): void {
  tx.afterCommit(() => emitToUsers(tx.realtime, userIds, 'fleet:update'));
}

export function tellOfVehicle(
  tx: Tx,
  event: EventOf<'vehicle' | 'invitation'>,
  { driverId, ownerId, regNo }: VehicleRow,
): void {
  tell(tx, event, { driver: driverId, owner: ownerId }, { subject: formatRegNo(regNo) });
}

type VehicleFields = Omit<NewVehicle, 'id' | 'driverId'>;
type VehicleColumns = Pick<
  VehicleRow,
  'regNo' | 'type' | 'capacityGrams' | 'paisePerKm' | 'paisePerKg'
>;

export function toVehicleColumns(fields: VehicleFields): VehicleColumns {
  return {
    regNo: fields.regNo,
    type: fields.type,
    capacityGrams: toGrams(fields.capacityKg),
    paisePerKm: toPaise(fields.presetRatePerKm),
    paisePerKg: toPaise(fields.presetRatePerKg),
  };
}

export async function addVehicle(tx: Tx, ownerId: string, input: NewVehicle): Promise<Vehicle> {
  const { id = randomUUID(), driverId = null } = input;
  const owner = await holdUser(tx, ownerId);
  requireGoodStanding(owner);
  if (driverId && driverId !== ownerId) {
    const detail = 'driverId: Give your own id. Another driver is invited by phone number.';
    throw new Refusal('invalid_request', { detail });
  }
  if (driverId) {
    await addRole(tx, owner, 'driver');
    await lockDriver(tx, driverId);
  }
  const columns = { id, ownerId, driverId, createdAt: tx.clock.now(), ...toVehicleColumns(input) };
  return presentVehicle(tx, await vehicles.insertVehicle(tx.db, columns), ownerId);
}

/** The caller holds the vehicle's lock, and sees to its trips, offers and bookings. */
export async function saveVehicle(
  tx: Tx,
  before: VehicleRow,
  change: VehicleUpdate,
): Promise<VehicleRow> {
  const after = await vehicles.updateVehicle(tx.db, before.id, change);
  announceFleetChange(tx, [before.ownerId, before.driverId, after.driverId]);
  return after;
}
