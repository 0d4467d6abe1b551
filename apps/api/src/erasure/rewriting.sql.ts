import type { NewItem, Place } from '@rural-cargo/shared/wire';
import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { redact, REMOVED } from './redact';

/** Gives the public place that stands in for an address that someone typed. */
export type Blur = (place: Place) => Promise<Place>;

const unnamed = (items: NewItem[]): NewItem[] => items.map((item) => ({ ...item, name: REMOVED }));

export async function rewriteBookings(db: Db, userId: string, blur: Blur): Promise<void> {
  const own = db.selectFrom('bookings').where('customerId', '=', userId);
  for (const row of await own.select(['id', 'pickup', 'dropOff', 'items']).execute()) {
    const change = {
      pickup: JSON.stringify(await blur(row.pickup)),
      dropOff: JSON.stringify(await blur(row.dropOff)),
      items: JSON.stringify(unnamed(row.items)),
      note: '',
    };
    await db.updateTable('bookings').set(change).where('id', '=', row.id).execute();
  }
}

export async function rewriteTrips(db: Db, userId: string, blur: Blur): Promise<void> {
  const trips = await db
    .selectFrom('trips')
    .select(['id', 'origin', 'via', 'destination'])
    .where((where) =>
      where('ownerId', '=', userId).or(where.and({ driverId: userId, scheduleId: null })),
    )
    .execute();
  for (const { id, origin, via, destination } of trips) {
    const change = {
      origin: JSON.stringify(await blur(origin)),
      via: JSON.stringify(await Promise.all(via.map(blur))),
      destination: JSON.stringify(await blur(destination)),
    };
    await db.updateTable('trips').set(change).where('id', '=', id).execute();
  }
}

/** Number, date and amounts are columns of their own, and are not touched. */
export async function rewriteInvoices(db: Db, userId: string, blur: Blur): Promise<void> {
  const invoices = await db
    .selectFrom('invoices')
    .select(['id', 'snapshot'])
    .where(sql<boolean>`party_ids @> array[${userId}::uuid]`)
    .forNoKeyUpdate()
    .execute();
  for (const { id, snapshot } of invoices) {
    for (const party of ['customer', 'carrier', 'driver'] as const) {
      if (snapshot[party].id === userId) snapshot[party] = { id: userId, name: '', phone: null };
    }
    if (snapshot.carrier.id === userId) snapshot.vehicle.regNo = '';
    if (snapshot.customer.id === userId) {
      snapshot.pickup = await blur(snapshot.pickup);
      snapshot.drop = await blur(snapshot.drop);
      snapshot.items = unnamed(snapshot.items);
    }
    const change = { snapshot: JSON.stringify(snapshot) };
    await db.updateTable('invoices').set(change).where('id', '=', id).execute();
  }
}

/** Other people's stored replies that hold any of the marks. The keys stay, so no write runs twice. */
export async function rewriteStoredReplies(db: Db, marks: string[]): Promise<void> {
  const replies = await db
    .selectFrom('idempotencyKeys')
    .select(['userId', 'key', 'outcome'])
    .where(sql<boolean>`outcome::text like any(${marks.map((mark) => `%${mark}%`)}::text[])`)
    .execute();
  for (const { userId, key, outcome } of replies) {
    await db
      .updateTable('idempotencyKeys')
      .set({ outcome: JSON.stringify(outcome, redact) })
      .where((where) => where.and({ userId, key }))
      .execute();
  }
}
