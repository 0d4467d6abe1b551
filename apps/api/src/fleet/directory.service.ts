import type { Contact, DriverContact, VehicleBrief } from '@rural-cargo/shared/wire';
import { toContact, usersById } from '../auth/users.service';
import type { Context } from '../platform/context';
import { follow, present } from '../platform/rows';
import { driversById, toDriverContact } from './drivers.service';
import { toVehicleBrief, vehiclesById } from './vehicles.service';

export interface Directory {
  person(id: string, withPhone: boolean): Contact;
  driver(id: string, withPhone: boolean): DriverContact;
  vehicle(id: string): VehicleBrief;
}

type Mention = Partial<Record<'customerId' | 'driverId' | 'vehicleId', string | null>>;

/** Loads every person and vehicle that the records mention, in three queries however many. */
export async function loadDirectory(ctx: Context, records: Mention[]): Promise<Directory> {
  const mentioned = (key: keyof Mention): string[] => present(records.map((record) => record[key]));
  const [users, drivers, vehicles] = await Promise.all([
    usersById(ctx, [...mentioned('customerId'), ...mentioned('driverId')]),
    driversById(ctx, mentioned('driverId')),
    vehiclesById(ctx, mentioned('vehicleId')),
  ]);
  return {
    person: (id, withPhone) => toContact(follow(users, id), withPhone),
    driver: (id, withPhone) => toDriverContact(follow(users, id), follow(drivers, id), withPhone),
    vehicle: (id) => toVehicleBrief(follow(vehicles, id)),
  };
}
