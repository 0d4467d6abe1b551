import {
  findRide,
  packPolyline,
  type Journey,
  type PackedRoute,
  type Ride,
} from '@rural-cargo/shared/geo';
import { CellLists } from './cell-lists';
import { dayOf, startOfDay } from './days';
import { toSteps } from './route-steps';
import type { TripRow, UnlistedTrip } from './searchable-trips.sql';
import { TripRecords, type Departure, type Listing } from './trip-records';

const TOLERATED_WASTE_BYTES = 2 ** 20;

export interface Wanted {
  journey: Journey;
  grams: number;
  now: number;
  after?: Departure;
}

/** It has no ride if its route is not in memory, and so is still to be checked. */
export interface Candidate {
  trip: Listing;
  ride?: Ride;
}

/** The searchable trips that are on the road during one day, by the cells near their routes. */
export class DayIndex {
  /** Rises with every change. */
  edition = 0;
  private readonly records: TripRecords;
  private readonly cells = new CellLists();
  private wasteBytes = 0;

  constructor(readonly day: number) {
    this.records = new TripRecords(startOfDay(day));
  }

  get routeBytes(): number {
    return this.records.routeBytes;
  }

  /** Records are never removed, so a day with many replaced ones is better loaded again. */
  get isWorn(): boolean {
    return this.wasteBytes > Math.max(TOLERATED_WASTE_BYTES, this.records.bytes / 2);
  }

  /** Keeps new routes in memory until they have taken `room` bytes. */
  update(rows: (TripRow | UnlistedTrip)[], room: number): void {
    const mostRouteBytes = this.routeBytes + room;
    for (const row of rows) {
      const known = this.records.find(row.id);
      const belongs =
        row.routeId !== null && dayOf(row.departAt) <= this.day && dayOf(row.arriveAt) >= this.day;
      if (known !== undefined || belongs) this.edition++;
      if (known !== undefined) this.records.unlist(known);
      if (!belongs) continue;
      if (known !== undefined && this.records.canHold(known, row)) {
        this.records.list(known, row);
        continue;
      }
      if (known !== undefined) this.wasteBytes += this.records.bytesOf(known);
      this.add(row, mostRouteBytes - this.routeBytes);
    }
  }

  /** In order of departure, then id, until `most` are sure to match. */
  first(wanted: Wanted, most: number): Candidate[] {
    const passing = this.passing(wanted);
    const candidates: Candidate[] = [];
    let sure = 0;
    for (const batch of this.records.inOrder(passing, (record) => this.isOpen(record, wanted))) {
      for (const record of batch) {
        if (this.consider(record, wanted, candidates) && ++sure === most) return candidates;
      }
    }
    return candidates;
  }

  /** In any order, until one is sure to match. */
  any(wanted: Wanted): Candidate[] {
    const candidates: Candidate[] = [];
    this.cells.visitPassing(
      wanted.journey,
      (record) => this.isOpen(record, wanted) && this.consider(record, wanted, candidates),
    );
    return candidates.slice(candidates.at(-1)?.ride ? -1 : 0);
  }

  /** Those that lack only the room, the roomiest first, until one is sure to pass. */
  tooFull(wanted: Wanted): Candidate[] {
    const { records } = this;
    const candidates: Candidate[] = [];
    this.passing(wanted)
      .filter(
        (record) =>
          records.freeGrams(record) < wanted.grams && records.canTake(record, 0, wanted.now),
      )
      .sort((a, b) => records.freeGrams(b) - records.freeGrams(a))
      .some((record) => this.consider(record, wanted, candidates));
    return candidates;
  }

  /** The ride on this route, if the trip is listed for it on this day. */
  rideOn(route: PackedRoute, departAt: number, { journey, now }: Wanted): Ride | undefined {
    const ride = findRide(route, journey, departAt, now);
    if (typeof ride === 'string') return undefined;
    return dayOf(departAt) === this.day || dayOf(ride.pickupAt) === this.day ? ride : undefined;
  }

  private passing({ journey }: Wanted): number[] {
    const records: number[] = [];
    this.cells.visitPassing(journey, (record) => void records.push(record));
    return records;
  }

  private isOpen(record: number, { grams, now, after }: Wanted): boolean {
    return (
      this.records.canTake(record, grams, now) && (!after || this.records.follows(record, after))
    );
  }

  /** Adds the trip to the candidates if it may match, and tells whether it is sure to. */
  private consider(record: number, wanted: Wanted, candidates: Candidate[]): boolean {
    const { records } = this;
    const route = records.route(record);
    const ride = route && this.rideOn(route, records.departAt(record), wanted);
    if (ride || !route) candidates.push({ trip: records.listing(record), ride });
    return ride !== undefined;
  }

  private add(row: TripRow, room: number): void {
    const route = packPolyline(row.polyline);
    const steps = toSteps(route);
    const fits = steps.length * Int32Array.BYTES_PER_ELEMENT <= room;
    this.cells.add(this.records.add(row, fits ? steps : []), route);
  }
}
