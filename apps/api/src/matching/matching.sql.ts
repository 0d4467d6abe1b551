import type { VehicleType } from '@rural-cargo/shared';
import type { Db } from '../platform/database';

export interface SearchableTrip {
  id: string;
  departAt: Date;
  arriveAt: Date;
  listedUntil: Date;
  paisePerKg: number;
  freeGrams: number;
  vehicleType: VehicleType;
  polyline: string;
}

declare module '../platform/database' {
  interface Tables {
    searchableTrips: SearchableTrip;
  }
}

export function selectTripsOnRoad(db: Db, from: Date, until: Date): Promise<SearchableTrip[]> {
  return db
    .selectFrom('searchableTrips')
    .selectAll()
    .where('departAt', '<', until)
    .where('arriveAt', '>=', from)
    .orderBy('departAt')
    .orderBy('id')
    .execute();
}
