import { VEHICLE_TYPES } from '@rural-cargo/shared';
import { decodePolyline, packRoute, type PackedRoute } from '@rural-cargo/shared/geo';
import { crc32 } from 'node:zlib';
import { dayOf, startOfDay } from './days';
import { IntList } from './int-list';
import type { TripRow } from './searchable-trips.sql';

/** Where each field lies in a record. A time takes two places: its day, and the rest. */
const FREE_GRAMS = 0;
const LISTED_UNTIL = 1;
const DEPART_AT = 3;
const PAISE_PER_KG = 5;
const VEHICLE_TYPE = 6;
const ROUTE_ID = 7;
const NEXT_IN_BUCKET = 8;
const ID = 9;
const ROUTE_SIZE = 18;
const ROUTE = 19;

const ID_BYTES = 36;
const BUCKETS = 2 ** 16;
const NONE = -1;

export type Departure = Pick<TripRow, 'departAt' | 'id'>;
export type Listing = Departure & Pick<TripRow, 'freeGrams' | 'paisePerKg' | 'vehicleType'>;

/**
 * Trips and their routes end to end in one list of integers: a million of them as objects, or even
 * their ids in a Map, would weigh on the garbage collector. A record is known by its position.
 */
export class TripRecords {
  private readonly numbers = new IntList();
  /** The newest record for each hash of an id. Each record leads on to the one before. */
  private readonly buckets = new Int32Array(BUCKETS).fill(NONE);
  private bytes = Buffer.from(this.numbers.values.buffer);
  /** A day is loaded in order of departure, so up to this record the position gives the order. */
  private lastInOrder = 0;
  private last = 0;

  get size(): number {
    return this.numbers.length;
  }

  add(row: TripRow): number {
    const route = packRoute(decodePolyline(row.polyline));
    const record = this.numbers.extend(ROUTE + route.length);
    const { values } = this.numbers;
    if (this.bytes.buffer !== values.buffer) this.bytes = Buffer.from(values.buffer);
    this.bytes.write(row.id, (record + ID) * values.BYTES_PER_ELEMENT, 'latin1');
    const bucket = crc32(row.id) % BUCKETS;
    values[record + NEXT_IN_BUCKET] = this.buckets[bucket]!;
    this.buckets[bucket] = record;
    values[record + ROUTE_ID] = row.routeId;
    values[record + ROUTE_SIZE] = route.length;
    values.set(route, record + ROUTE);
    this.setTime(record + DEPART_AT, row.departAt);
    this.list(record, row);
    if (this.lastInOrder === this.last && this.follows(record, this.listing(this.last))) {
      this.lastInOrder = record;
    }
    this.last = record;
    return record;
  }

  /** The trip's newest record. */
  find(id: string): number | undefined {
    let record = this.buckets[crc32(id) % BUCKETS]!;
    while (record !== NONE && this.id(record) !== id) record = this.at(record + NEXT_IN_BUCKET);
    return record === NONE ? undefined : record;
  }

  /** A trip with another route or time needs a new record. */
  canHold(record: number, row: TripRow): boolean {
    return this.at(record + ROUTE_ID) === row.routeId && this.departAt(record) === row.departAt;
  }

  list(record: number, row: TripRow): void {
    const { values } = this.numbers;
    values[record + FREE_GRAMS] = row.freeGrams;
    values[record + PAISE_PER_KG] = row.paisePerKg;
    values[record + VEHICLE_TYPE] = VEHICLE_TYPES.indexOf(row.vehicleType);
    this.setTime(record + LISTED_UNTIL, row.listedUntil);
  }

  unlist(record: number): void {
    this.numbers.values[record + FREE_GRAMS] = 0;
  }

  canTake(record: number, grams: number, now: number): boolean {
    const freeGrams = this.at(record + FREE_GRAMS);
    return freeGrams > 0 && freeGrams >= grams && now < this.timeAt(record + LISTED_UNTIL);
  }

  follows(record: number, other: Departure): boolean {
    const later = this.departAt(record) - other.departAt;
    return later === 0 ? this.id(record) > other.id : later > 0;
  }

  /** Takes records in order of position, and puts them in order of departure and then id. */
  sort(records: number[]): number[] {
    if ((records.at(-1) ?? 0) <= this.lastInOrder) return records;
    return records.sort((a, b) => {
      if (a <= this.lastInOrder && b <= this.lastInOrder) return a - b;
      return this.departAt(a) - this.departAt(b) || (this.id(a) < this.id(b) ? -1 : 1);
    });
  }

  departAt(record: number): number {
    return this.timeAt(record + DEPART_AT);
  }

  route(record: number): PackedRoute {
    const start = record + ROUTE;
    return this.numbers.values.subarray(start, start + this.at(record + ROUTE_SIZE));
  }

  listing(record: number): Listing {
    return {
      id: this.id(record),
      departAt: this.departAt(record),
      freeGrams: this.at(record + FREE_GRAMS),
      paisePerKg: this.at(record + PAISE_PER_KG),
      vehicleType: VEHICLE_TYPES[this.at(record + VEHICLE_TYPE)]!,
    };
  }

  private id(record: number): string {
    const start = (record + ID) * Int32Array.BYTES_PER_ELEMENT;
    return this.bytes.toString('latin1', start, start + ID_BYTES);
  }

  private at(place: number): number {
    return this.numbers.values[place]!;
  }

  private timeAt(place: number): number {
    return startOfDay(this.at(place)) + this.at(place + 1);
  }

  private setTime(place: number, time: number): void {
    this.numbers.values[place] = dayOf(time);
    this.numbers.values[place + 1] = time - startOfDay(dayOf(time));
  }
}
