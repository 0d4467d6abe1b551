import { FIXED_HIRE } from '@rural-cargo/shared';
import { isBlocked } from '../fleet/allowance.service';
import { driversById } from '../fleet/drivers.service';
import { driversWithOffers, offersOn } from '../offers/offers.service';
import { shifted } from '../platform/clock';
import { transact, type Context, type Tx } from '../platform/context';
import { directDriverOf, expiryCutoff, isOpen } from './booking-rules';
import { announceBooking, lockBooking, saveBooking, tellOfBooking } from './bookings.service';
import { selectOverdueRequests, selectUnannouncedWaits } from './bookings.sql';
import { closeRequest, expireOffers, withdrawOffers } from './offer-changes.service';
import { recipientsOf } from './recipients.service';

async function expireRequest(tx: Tx, id: string): Promise<void> {
  if ((await lockBooking(tx, id)).status !== 'requested') return;
  const booking = await saveBooking(tx, id, { status: 'expired' });
  await closeRequest(tx, booking, { status: 'expired' });
  tellOfBooking(tx, 'request_expired', booking);
  announceBooking(tx, booking, [booking.customerId]);
}

/** The request stays open, so the customer must hear that it can still become a booking. */
async function endAnswerTime(tx: Tx, id: string): Promise<void> {
  const before = await lockBooking(tx, id);
  if (!isOpen(tx, before) || !directDriverOf(before) || before.answerTimeOver) return;
  const booking = await saveBooking(tx, id, { answerTimeOver: true });
  announceBooking(tx, booking, [booking.customerId]);
  const declined = (await recipientsOf(tx, [id])).some((answer) => answer.declined);
  const quoted = (await offersOn(tx, [id])).length > 0;
  if (!declined && !quoted) tellOfBooking(tx, 'direct_request_unanswered', booking);
}

/** Records and announces what the clock has already decided. No rule waits for it. */
export async function recordExpiries(ctx: Context): Promise<void> {
  await transact(ctx, expireOffers);
  const offering = await driversById(ctx, await driversWithOffers(ctx));
  const ids = [...offering.values()].filter((driver) => isBlocked(ctx, driver)).map(({ id }) => id);
  await transact(ctx, (tx) => withdrawOffers(tx, { by: 'driverId', ids }, 'allowance_exhausted'));
  for (const { id } of await selectOverdueRequests(ctx.db, expiryCutoff(ctx))) {
    await transact(ctx, (tx) => expireRequest(tx, id));
  }
  const sentBy = shifted(ctx.clock.now(), -FIXED_HIRE.directAnswerMs);
  for (const { id } of await selectUnannouncedWaits(ctx.db, sentBy)) {
    await transact(ctx, (tx) => endAnswerTime(tx, id));
  }
}
