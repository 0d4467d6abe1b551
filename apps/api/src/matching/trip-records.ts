import { VEHICLE_TYPES } from '@rural-cargo/shared';
import type { PackedRoute } from '@rural-cargo/shared/geo';
import { crc32 } from 'node:zlib';
import { dayOf, startOfDay } from './days';
import { IntList } from './int-list';
import { fromSteps } from './route-steps';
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
const STEP_COUNT = 18;
const STEPS = 19;

const INT_BYTES = Int32Array.BYTES_PER_ELEMENT;
const ID_BYTES = 36;
const BUCKETS = 2 ** 16;
const SORTED_AT_ONCE = 32;
const NONE = -1;

export type Departure = Pick<TripRow, 'departAt' | 'id'>;
export type Listing = Departure &
  Pick<TripRow, 'freeGrams' | 'paisePerKg' | 'vehicleType' | 'routeId'>;

/**
 * Trips and their routes end to end in one list of integers: a million of them as objects, or even
 * their ids in a Map, would weigh on the garbage collector. A record is known by its position.
 */
export class TripRecords {
  private readonly numbers = new IntList();
  /** The newest record for each hash of an id. Each record leads on to the one before. */
  private readonly buckets = new Int32Array(BUCKETS).fill(NONE);
  private text = Buffer.from(this.numbers.values.buffer);

  get bytes(): number {
    return this.numbers.length * INT_BYTES;
  }

  bytesOf(record: number): number {
    return (STEPS + this.at(record + STEP_COUNT)) * INT_BYTES;
  }

  /** `steps` is empty for a trip whose route is not kept. */
  add(row: TripRow, steps: number[]): number {
    const record = this.numbers.extend(STEPS + steps.length);
    const { values } = this.numbers;
    if (this.text.buffer !== values.buffer) this.text = Buffer.from(values.buffer);
    this.text.write(row.id, (record + ID) * INT_BYTES, 'latin1');
    const bucket = crc32(row.id) % BUCKETS;
    values[record + NEXT_IN_BUCKET] = this.buckets[bucket]!;
    this.buckets[bucket] = record;
    values[record + ROUTE_ID] = row.routeId;
    values[record + STEP_COUNT] = steps.length;
    values.set(steps, record + STEPS);
    this.setTime(record + DEPART_AT, row.departAt);
    this.list(record, row);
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

  /** By departure, then id. A page needs only the first few, so they are sorted a batch at a time. */
  *inOrder(records: number[]): Generator<number[]> {
    const times = records.map((record) => this.departAt(record));
    const ascending = new Float64Array(times).sort();
    for (let done = 0; done < records.length;) {
      const from = ascending[done]!;
      const until = ascending[done + SORTED_AT_ONCE] ?? Infinity;
      const batch = records.filter((_, index) => times[index]! >= from && times[index]! <= until);
      done += batch.length;
      yield batch.sort((a, b) => this.departAt(a) - this.departAt(b) || this.compareIds(a, b));
    }
  }

  departAt(record: number): number {
    return this.timeAt(record + DEPART_AT);
  }

  /** It lasts until the next call. */
  route(record: number): PackedRoute | undefined {
    const [start, count] = [record + STEPS, this.at(record + STEP_COUNT)];
    return count > 0 ? fromSteps(this.numbers.values, start, start + count) : undefined;
  }

  listing(record: number): Listing {
    return {
      id: this.id(record),
      departAt: this.departAt(record),
      routeId: this.at(record + ROUTE_ID),
      freeGrams: this.at(record + FREE_GRAMS),
      paisePerKg: this.at(record + PAISE_PER_KG),
      vehicleType: VEHICLE_TYPES[this.at(record + VEHICLE_TYPE)]!,
    };
  }

  private id(record: number): string {
    const start = (record + ID) * INT_BYTES;
    return this.text.toString('latin1', start, start + ID_BYTES);
  }

  private compareIds(a: number, b: number): number {
    let order = 0;
    for (let byte = ID * INT_BYTES; order === 0 && byte < ID * INT_BYTES + ID_BYTES; byte++) {
      order = this.text[a * INT_BYTES + byte]! - this.text[b * INT_BYTES + byte]!;
    }
    return order;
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
