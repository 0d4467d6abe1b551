import type { Context, Tx } from '../platform/context';
import {
  insertRecipients,
  selectRecipients,
  upsertRecipient,
  type RecipientRow,
} from './recipients.sql';

/** The drivers who were asked, or what one driver has answered. */
export function recipientsOf(
  ctx: Context,
  bookingIds: string[],
  driverId?: string,
): Promise<RecipientRow[]> {
  return selectRecipients(ctx.db, bookingIds, driverId);
}

export function addRecipients(tx: Tx, bookingId: string, driverIds: string[]): Promise<void> {
  return insertRecipients(tx.db, bookingId, driverIds);
}

export function recordAnswer(tx: Tx, answer: RecipientRow): Promise<void> {
  return upsertRecipient(tx.db, answer);
}
