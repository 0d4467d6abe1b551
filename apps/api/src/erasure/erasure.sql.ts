import { sql, type SelectQueryBuilder } from 'kysely';
import type { UserRow } from '../auth/users.service';
import type { VehicleRow } from '../fleet/vehicles.service';
import type { Db, Tables } from '../platform/database';

export function selectDueForErasure(db: Db, requestedBy: Date): Promise<{ id: string }[]> {
  return db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<=', requestedBy)
    .where('erasedAt', 'is', null)
    .execute();
}

/** Those that the person owns or drives, deleted ones included. */
export function selectVehiclesOf(
  db: Db,
  userId: string,
): Promise<Pick<VehicleRow, 'id' | 'ownerId' | 'deletedAt'>[]> {
  return db
    .selectFrom('vehicles')
    .select(['id', 'ownerId', 'deletedAt'])
    .where((where) => where.or({ ownerId: userId, driverId: userId }))
    .orderBy('id')
    .execute();
}

function bookingsWith(db: Db, id: string): SelectQueryBuilder<Tables, 'bookings', object> {
  return db
    .selectFrom('bookings')
    .where((where) => where.or({ customerId: id, driverId: id, ownerId: id }));
}

export async function selectLiveJobRefs(db: Db, userId: string): Promise<number[]> {
  const live = await bookingsWith(db, userId)
    .select('ref')
    .where(sql<boolean>`not ended and status <> 'requested'`)
    .orderBy('ref')
    .execute();
  return live.map(({ ref }) => ref);
}

/** Removes what needs no rewriting. The user's row stays, nameless, for others' bookings to point at. */
export async function clearPersonalColumns(db: Db, user: UserRow, now: Date): Promise<void> {
  const { id, phone } = user;
  const statements = [
    sql`update drivers set available = false, base_lat = null, base_lng = null, base_label = null,
      reach = null, requested_plan_id = null where id = ${id}`,
    sql`delete from driver_positions where id = ${id}`,
    sql`update vehicles set invited_phone = null where invited_phone = ${phone}`,
    sql`update vehicles set reg_no = '' where owner_id = ${id}`,
    // A phone keeps its copy of a booking until it sees a higher version.
    sql`update bookings set version = version + 1
      where id in (${bookingsWith(db, id).select('id')}
        union select booking_id from offers where driver_id = ${id} or owner_id = ${id})`,
    sql`update stage_events set lat = null, lng = null
      where booking_id in (${bookingsWith(db, id).select('id')})`,
    sql`update offers set note = '' where driver_id = ${id}`,
    sql`delete from notifications
      where user_id = ${id} or phone = ${phone} or (phone is not null and sender_id = ${id})`,
    sql`delete from idempotency_keys where user_id = ${id}`,
    sql`delete from call_counts where user_id = ${id}`,
    sql`delete from sign_in_codes where phone = ${phone}`,
    sql`delete from sign_in_attempts where phone = ${phone}`,
    sql`update users set phone = null, name = '', roles = '{}', muted = '{}', erased_at = ${now}
      where id = ${id}`,
  ];
  for (const statement of statements) await statement.execute(db);
}
