import { isBlocked } from '../fleet/allowance.service';
import { driversById } from '../fleet/drivers.service';
import { queueMessages } from '../notifications/notifications.service';
import { driversWithOffers } from '../offers/offers.service';
import { transact, type Context, type Tx } from '../platform/context';
import { expiryCutoff } from './booking-rules';
import { announceBooking, lockBooking, saveBooking } from './bookings.service';
import { selectOverdueRequests } from './bookings.sql';
import { closeRequest, settleOffers } from './offer-changes.service';

async function expireRequest(tx: Tx, id: string): Promise<void> {
  if ((await lockBooking(tx, id)).status !== 'requested') return;
  const booking = await saveBooking(tx, id, { status: 'expired' });
  await closeRequest(tx, booking);
  queueMessages(tx, { kind: 'request_expired', to: [booking.customerId], booking });
  announceBooking(tx, booking, [booking.customerId]);
}

/** Records and announces what the clock has already decided. No rule waits for it. */
export async function recordExpiries(ctx: Context): Promise<void> {
  await transact(ctx, (tx) => settleOffers(tx, { expiredBy: tx.clock.now() }, 'expired'));
  const offering = await driversById(ctx, await driversWithOffers(ctx));
  const lapsed = [...offering.values()]
    .filter((driver) => isBlocked(ctx, driver))
    .map(({ id }) => id);
  await transact(ctx, (tx) => settleOffers(tx, { by: 'driverId', ids: lapsed }, 'withdrawn'));
  for (const { id } of await selectOverdueRequests(ctx.db, expiryCutoff(ctx))) {
    await transact(ctx, (tx) => expireRequest(tx, id));
  }
}
