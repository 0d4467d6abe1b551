import { SHARED_HIRE } from '@rural-cargo/shared';
import { createGrid, findRide, type Journey, type Ride } from '@rural-cargo/shared/geo';
import { dayOf } from './days';
import { IntList } from './int-list';
import type { TripRow, UnlistedTrip } from './searchable-trips.sql';
import { TripRecords, type Departure, type Listing } from './trip-records';

const GRID = createGrid(0.2, SHARED_HIRE.corridorKm);
/** About 4 MB of records. */
const TOLERATED_WASTE = 1_000_000;

export interface Wanted {
  journey: Journey;
  grams: number;
  now: number;
  after?: Departure;
}

export interface Match {
  trip: Listing;
  ride: Ride;
}

/** The searchable trips that are on the road during one day, by the cells near their routes. */
export class DayIndex {
  private readonly records = new TripRecords();
  private readonly recordsByCell = new Map<number, IntList>();
  private waste = 0;

  constructor(readonly day: number) {}

  /** Records are never removed, so a day with many replaced ones is better loaded again. */
  get isWorn(): boolean {
    return this.waste > Math.max(TOLERATED_WASTE, this.records.size / 2);
  }

  update(rows: (TripRow | UnlistedTrip)[]): void {
    for (const row of rows) {
      const known = this.records.find(row.id);
      if (known !== undefined) this.records.unlist(known);
      if (row.routeId === null) continue;
      if (dayOf(row.departAt) > this.day || dayOf(row.arriveAt) < this.day) continue;
      if (known !== undefined && this.records.canHold(known, row)) this.records.list(known, row);
      else this.add(row, known);
    }
  }

  /** In order of departure, then id. The exact check runs only until there are enough. */
  find({ journey, grams, now, after }: Wanted, most: number): Match[] {
    const { records } = this;
    const nearPickup = this.recordsByCell.get(GRID.cellOf(journey.pickup.place));
    const nearDrop = nearPickup && this.recordsByCell.get(GRID.cellOf(journey.drop.place));
    if (!nearPickup || !nearDrop) return [];

    const matches: Match[] = [];
    for (const record of records.sort(nearPickup.sharedWith(nearDrop))) {
      if (!records.canTake(record, grams, now)) continue;
      if (after && !records.follows(record, after)) continue;
      const departAt = records.departAt(record);
      const ride = findRide(records.route(record), journey, departAt, now);
      if (typeof ride === 'string') continue;
      if (dayOf(departAt) !== this.day && dayOf(ride.pickupAt) !== this.day) continue;
      if (matches.push({ trip: records.listing(record), ride }) === most) break;
    }
    return matches;
  }

  private add(row: TripRow, replaced?: number): void {
    if (replaced !== undefined) this.waste += this.records.route(replaced).length;
    const record = this.records.add(row);
    for (const cell of GRID.cellsNear(this.records.route(record))) {
      let records = this.recordsByCell.get(cell);
      if (!records) this.recordsByCell.set(cell, (records = new IntList()));
      records.push(record);
    }
  }
}
