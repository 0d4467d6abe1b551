import { sql } from 'kysely';
import type { Db } from '../platform/database';
import { anyOf } from '../platform/sql';

export interface RecipientRow {
  bookingId: string;
  driverId: string;
  declined: boolean;
}

declare module '../platform/database' {
  interface Tables {
    requestRecipients: RecipientRow;
  }
}

interface Tally {
  /** The booking's. */
  id: string;
  asked: number;
  declined: number;
}

export async function insertRecipients(
  db: Db,
  bookingId: string,
  driverIds: string[],
): Promise<void> {
  await sql`
    insert into request_recipients (booking_id, driver_id)
    select ${bookingId}::uuid, unnest(${driverIds}::uuid[])
    on conflict do nothing`.execute(db);
}

export async function upsertRecipient(db: Db, recipient: RecipientRow): Promise<void> {
  await db
    .insertInto('requestRecipients')
    .values(recipient)
    .onConflict((conflict) =>
      conflict.columns(['bookingId', 'driverId']).doUpdateSet({ declined: recipient.declined }),
    )
    .execute();
}

export async function selectRecipients(
  db: Db,
  bookingIds: string[],
  driverId?: string,
): Promise<RecipientRow[]> {
  if (bookingIds.length === 0) return [];
  const all = db
    .selectFrom('requestRecipients')
    .selectAll()
    .where('bookingId', '=', anyOf(bookingIds));
  return (driverId ? all.where('driverId', '=', driverId) : all).execute();
}

export async function selectTallies(db: Db, bookingIds: string[]): Promise<Tally[]> {
  if (bookingIds.length === 0) return [];
  return db
    .selectFrom('requestRecipients')
    .select([
      'bookingId as id',
      sql<number>`count(*)::int`.as('asked'),
      sql<number>`count(*) filter (where declined)::int`.as('declined'),
    ])
    .where('bookingId', '=', anyOf(bookingIds))
    .groupBy('bookingId')
    .execute();
}
