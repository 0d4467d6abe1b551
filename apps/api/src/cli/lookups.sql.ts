import { BOOKING_STATUSES } from '@rural-cargo/shared';
import { sql } from 'kysely';
import type { Db } from '../platform/database';

export async function selectBookingIdByRef(db: Db, ref: number): Promise<string | undefined> {
  return (await db.selectFrom('bookings').select('id').where('ref', '=', ref).executeTakeFirst())
    ?.id;
}

interface PlanRequest {
  name: string;
  phone: string | null;
  requestedPlanId: string | null;
  freeBookingsUsed: number;
}

/** The drivers nearest to being blocked come first. */
export function selectPlanRequests(db: Db): Promise<PlanRequest[]> {
  return db
    .selectFrom('drivers')
    .innerJoin('users', 'users.id', 'drivers.id')
    .select(['name', 'phone', 'requestedPlanId', 'freeBookingsUsed'])
    .where('requestedPlanId', 'is not', null)
    .orderBy('freeBookingsUsed', 'desc')
    .execute();
}

export function selectTimeline(db: Db, bookingId: string): Promise<{ stage: string; at: Date }[]> {
  return db
    .selectFrom('stageEvents')
    .select(['stage', 'at'])
    .where('bookingId', '=', bookingId)
    .orderBy('at')
    .orderBy(sql`array_position(${[...BOOKING_STATUSES]}::text[], stage)`)
    .execute();
}
