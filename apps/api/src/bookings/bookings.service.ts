import {
  FIXED_HIRE,
  hasExactWeight,
  suggestedWeightKg,
  toPaise,
  toRupees,
  totalGrams,
  toGrams,
  toKg,
  type ErrorParams,
} from '@rural-cargo/shared';
import type { BookingListQuery, NewBooking, NewItem, Page } from '@rural-cargo/shared/wire';
import { randomUUID } from 'node:crypto';
import { lockDriver } from '../fleet/drivers.service';
import { tell, type EventOf } from '../notifications/telling.service';
import { shifted } from '../platform/clock';
import type { Context, Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { emitToUsers } from '../platform/realtime';
import { byId, present } from '../platform/rows';
import type { Hours } from '../platform/sql';
import { directDriverOf, expiryCutoff, isParty } from './booking-rules';
import * as bookings from './bookings.sql';
import type { BookingRow, BookingUpdate, NewBookingRow, RequestFilter } from './bookings.sql';

export type { BookingRow };

export async function bookingsById(ctx: Context, ids: string[]): Promise<Map<string, BookingRow>> {
  return byId(await bookings.selectBookings(ctx.db, 'id', ids));
}

export async function getBooking(ctx: Context, id: string): Promise<BookingRow> {
  return found((await bookingsById(ctx, [id])).get(id));
}

/** Locks the booking's driver first, as every writer does. */
export async function lockBooking(tx: Tx, id: string): Promise<BookingRow> {
  const { driverId } = await getBooking(tx, id);
  if (driverId) await lockDriver(tx, driverId);
  return found((await bookings.selectBookings(tx.db, 'id', [id], true))[0]);
}

export function requireParty(booking: BookingRow, userId: string): BookingRow {
  return found(isParty(booking, userId) && booking);
}

/** A stranger finds nothing; another party is told that the act is not theirs. */
export function requireActor(
  booking: BookingRow,
  userId: string,
  ...actors: (string | null)[]
): void {
  requireParty(booking, userId);
  if (!actors.includes(userId)) throw new Refusal('not_allowed');
}

export function requirePriceSeen(
  expectedAmount: number | undefined,
  paise: number,
  facts: ErrorParams = {},
): void {
  if (expectedAmount === undefined || toPaise(expectedAmount) === paise) return;
  throw new Refusal('price_changed', { params: { ...facts, amount: toRupees(paise) } });
}

/** Not in the wire schema, so that the repeat of a write that was applied still gets its result. */
export function requireExactWeights(items: NewItem[]): void {
  for (const [row, { quantity, unit, weightKg }] of items.entries()) {
    const exactKg = suggestedWeightKg(quantity, unit);
    if (!hasExactWeight(unit) || toGrams(weightKg) === toGrams(exactKg)) continue;
    const detail = `items.${row}.weightKg: ${quantity} ${unit} weighs ${exactKg} kg, not ${weightKg}.`;
    throw new Refusal('invalid_request', { detail });
  }
}

type Terms = Pick<NewBookingRow, 'pickupAt' | 'farePaise'> & Partial<NewBookingRow>;

export function addBooking(
  tx: Tx,
  customerId: string,
  input: NewBooking,
  terms: Terms,
): Promise<BookingRow> {
  const items = input.items.map((item) => ({ ...item, weightKg: toKg(toGrams(item.weightKg)) }));
  return bookings.insertBooking(tx.db, {
    id: input.id ?? randomUUID(),
    hireType: input.hireType,
    status: 'requested',
    customerId,
    pickup: JSON.stringify(input.pickup),
    dropOff: JSON.stringify(input.drop),
    items: JSON.stringify(items),
    weightGrams: totalGrams(items),
    note: input.note ?? '',
    createdAt: tx.clock.now(),
    ...terms,
  });
}

/** Raises the version too, so call it for any change that a reader of the booking would see. */
export async function saveBooking(
  tx: Tx,
  id: string,
  change: BookingUpdate = {},
): Promise<BookingRow> {
  return found((await bookings.updateBookings(tx.db, [id], change))[0]);
}

export function announceBooking(
  tx: Tx,
  { id: bookingId, version }: BookingRow,
  userIds: (string | null)[],
  name: 'booking:update' | 'request:new' = 'booking:update',
): void {
  tx.afterCommit(() => emitToUsers(tx.realtime, userIds, name, { bookingId, version }));
}

/** Tells the booking's parties, or `drivers` in place of its own. */
export function tellOfBooking(
  tx: Tx,
  event: EventOf<'booking'>,
  booking: BookingRow,
  drivers?: { ids: string[]; smsTo?: string[] },
): void {
  const driver = drivers?.ids ?? booking.driverId ?? directDriverOf(booking);
  tell(
    tx,
    event,
    { customer: booking.customerId, driver, owner: booking.ownerId },
    { subject: String(booking.ref), bookingId: booking.id, smsTo: drivers?.smsTo },
  );
}

export function bookingsOf(
  ctx: Context,
  userId: string,
  query: BookingListQuery,
): Promise<Page<BookingRow>> {
  return bookings.pageBookings(ctx.db, userId, query, expiryCutoff(ctx));
}

/** In the order of their pickups along the route. */
export function bookingsOnTrip(ctx: Context, tripId: string): Promise<BookingRow[]> {
  return bookings.selectBookings(ctx.db, 'tripId', [tripId]);
}

export function liveBookings(
  ctx: Context,
  by: 'driverId' | 'vehicleId',
  id: string,
): Promise<BookingRow[]> {
  return bookings.selectLive(ctx.db, by, id);
}

export function fixedJobsDuring(
  ctx: Context,
  vehicleIds: string[],
  hours: Hours,
): Promise<BookingRow[]> {
  return bookings.selectFixedJobs(ctx.db, vehicleIds, hours);
}

export function openRequests(ctx: Context, filter: RequestFilter): Promise<BookingRow[]> {
  return bookings.selectOpenRequests(ctx.db, filter, expiryCutoff(ctx));
}

export function openDirectRequests(ctx: Context): Promise<BookingRow[]> {
  return bookings.selectDirectRequests(ctx.db, expiryCutoff(ctx));
}

export function directRequestsSince(
  ctx: Context,
  customerId: string,
  since: Date,
): Promise<number> {
  return bookings.countDirectRequests(ctx.db, customerId, since);
}

export async function driversUsedBy(ctx: Context, customerId: string): Promise<Set<string | null>> {
  return new Set(await bookings.selectDriversUsed(ctx.db, customerId));
}

/** Those who have just let this customer down with a breakdown. */
export async function driversBrokenDownFor(ctx: Context, customerId: string): Promise<string[]> {
  const since = shifted(ctx.clock.now(), -FIXED_HIRE.afterBreakdownMs);
  return present(await bookings.selectBrokenDownDrivers(ctx.db, customerId, since));
}
