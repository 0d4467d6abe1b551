import { VEHICLE_TYPES } from '@rural-cargo/shared';
import type { PackedRoute } from '@rural-cargo/shared/geo';
import { crc32 } from 'node:zlib';
import { dayOf, startOfDay } from './days';
import { IntList } from './int-list';
import { fromSteps } from './route-steps';
import type { TripRow } from './searchable-trips.sql';

/** Where each field lies in a record. */
const FREE_GRAMS = 0;
const LISTED_UNTIL_DAY = 1;
const LISTED_UNTIL_MS = 2;
const FIRST_STEP = 3;
const STEP_COUNT = 4;
const PAISE_PER_KG = 5;
const VEHICLE_TYPE = 6;
const ROUTE_ID = 7;
const NEXT_IN_BUCKET = 8;
const ID = 9;
const RECORD_SIZE = 18;

const INT_BYTES = Int32Array.BYTES_PER_ELEMENT;
const ID_BYTES = 36;
const BUCKETS = 2 ** 16;
const SORTED_AT_ONCE = 32;
const NONE = -1;

export type Departure = Pick<TripRow, 'departAt' | 'id'>;
export type Listing = Departure &
  Pick<TripRow, 'freeGrams' | 'paisePerKg' | 'vehicleType' | 'routeId'>;

const idStart = (record: number): number => (record * RECORD_SIZE + ID) * INT_BYTES;

/**
 * One day's trips and their routes in lists of integers: a million of them as objects, or even
 * their ids in a Map, would weigh on the garbage collector. Records are numbered as they are added.
 */
export class TripRecords {
  private readonly fields = new IntList();
  private readonly steps = new IntList();
  /** From the day's start. Apart from the other fields, so that sorting reads little memory. */
  private readonly departures = new IntList();
  /** The newest record for each hash of an id. Each record leads on to the one before. */
  private readonly buckets = new Int32Array(BUCKETS).fill(NONE);
  private text = Buffer.from(this.fields.values.buffer);

  constructor(private readonly dayStart: number) {}

  get routeBytes(): number {
    return this.steps.length * INT_BYTES;
  }

  get bytes(): number {
    return this.fields.length * INT_BYTES + this.routeBytes;
  }

  bytesOf(record: number): number {
    return (RECORD_SIZE + this.get(record, STEP_COUNT)) * INT_BYTES;
  }

  /** `steps` is empty for a trip whose route is not kept. */
  add(row: TripRow, steps: number[]): number {
    const record = this.fields.extend(RECORD_SIZE) / RECORD_SIZE;
    const { buffer } = this.fields.values;
    if (this.text.buffer !== buffer) this.text = Buffer.from(buffer);
    this.text.write(row.id, idStart(record), 'latin1');
    const bucket = crc32(row.id) % BUCKETS;
    this.set(record, NEXT_IN_BUCKET, this.buckets[bucket]!);
    this.buckets[bucket] = record;
    const firstStep = this.steps.extend(steps.length);
    this.steps.values.set(steps, firstStep);
    this.set(record, FIRST_STEP, firstStep);
    this.set(record, STEP_COUNT, steps.length);
    this.set(record, ROUTE_ID, row.routeId);
    this.departures.push(row.departAt - this.dayStart);
    this.list(record, row);
    return record;
  }

  /** The trip's newest record. */
  find(id: string): number | undefined {
    let record = this.buckets[crc32(id) % BUCKETS]!;
    while (record !== NONE && this.id(record) !== id) record = this.get(record, NEXT_IN_BUCKET);
    return record === NONE ? undefined : record;
  }

  /** A trip with another route or time needs a new record. */
  canHold(record: number, row: TripRow): boolean {
    return this.get(record, ROUTE_ID) === row.routeId && this.departAt(record) === row.departAt;
  }

  list(record: number, row: TripRow): void {
    this.set(record, FREE_GRAMS, row.freeGrams);
    this.set(record, PAISE_PER_KG, row.paisePerKg);
    this.set(record, VEHICLE_TYPE, VEHICLE_TYPES.indexOf(row.vehicleType));
    this.set(record, LISTED_UNTIL_DAY, dayOf(row.listedUntil));
    this.set(record, LISTED_UNTIL_MS, row.listedUntil - startOfDay(dayOf(row.listedUntil)));
  }

  unlist(record: number): void {
    this.set(record, FREE_GRAMS, NONE);
  }

  freeGrams(record: number): number {
    return this.get(record, FREE_GRAMS);
  }

  canTake(record: number, grams: number, now: number): boolean {
    if (this.freeGrams(record) < grams) return false;
    return now < startOfDay(this.get(record, LISTED_UNTIL_DAY)) + this.get(record, LISTED_UNTIL_MS);
  }

  follows(record: number, other: Departure): boolean {
    const later = this.departAt(record) - other.departAt;
    return later === 0 ? this.id(record) > other.id : later > 0;
  }

  /** Those to `keep`, by departure and then id. A page needs only the first batch or two. */
  *inOrder(records: number[], keep: (record: number) => boolean): Generator<number[]> {
    const times = this.departures.values;
    const ascending = new Int32Array(records.map((record) => times[record]!)).sort();
    for (let done = 0; done < records.length;) {
      const from = ascending[done]!;
      const until = ascending[Math.min(done + SORTED_AT_ONCE, records.length - 1)]!;
      const batch = records.filter((record) => times[record]! >= from && times[record]! <= until);
      done += batch.length;
      yield batch.filter(keep).sort((a, b) => times[a]! - times[b]! || this.compareIds(a, b));
    }
  }

  departAt(record: number): number {
    return this.dayStart + this.departures.values[record]!;
  }

  /** It lasts until the next call. */
  route(record: number): PackedRoute | undefined {
    const first = this.get(record, FIRST_STEP);
    const count = this.get(record, STEP_COUNT);
    return count > 0 ? fromSteps(this.steps.values, first, first + count) : undefined;
  }

  listing(record: number): Listing {
    return {
      id: this.id(record),
      departAt: this.departAt(record),
      routeId: this.get(record, ROUTE_ID),
      freeGrams: this.freeGrams(record),
      paisePerKg: this.get(record, PAISE_PER_KG),
      vehicleType: VEHICLE_TYPES[this.get(record, VEHICLE_TYPE)]!,
    };
  }

  private id(record: number): string {
    return this.text.toString('latin1', idStart(record), idStart(record) + ID_BYTES);
  }

  private compareIds(a: number, b: number): number {
    let order = 0;
    for (let byte = 0; order === 0 && byte < ID_BYTES; byte++) {
      order = this.text[idStart(a) + byte]! - this.text[idStart(b) + byte]!;
    }
    return order;
  }

  private get(record: number, field: number): number {
    return this.fields.values[record * RECORD_SIZE + field]!;
  }

  private set(record: number, field: number, value: number): void {
    this.fields.values[record * RECORD_SIZE + field] = value;
  }
}
