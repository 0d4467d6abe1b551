import type { User } from '@rural-cargo/shared/wire';
import { closeAllSessions } from '../auth/sessions.service';
import { lockUser, saveStanding, toUser } from '../auth/users.service';
import { openRequests } from '../bookings/bookings.service';
import { cancelBooking } from '../bookings/cancellation.service';
import { lockRequests, settleOffers } from '../bookings/offer-changes.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';

/** Ends all that could still become a job. The caller holds the person's lock. */
async function withdrawFromMarket(tx: Tx, userId: string): Promise<void> {
  const offers = { driverOrOwner: userId };
  const requestIds = (await openRequests(tx, { customerId: userId })).map(({ id }) => id);
  await lockRequests(tx, offers, requestIds);
  await settleOffers(tx, offers, 'withdrawn');
  for (const id of requestIds) await cancelBooking(tx, userId, id);
}

/** Asking again keeps the first date. */
export async function requestDeletion(tx: Tx, userId: string): Promise<User> {
  const user = await lockUser(tx, userId);
  if (user.deletionRequestedAt) return toUser(user);
  await withdrawFromMarket(tx, userId);
  return toUser(await saveStanding(tx, userId, { deletionRequestedAt: tx.clock.now() }));
}

export async function callOffDeletion(tx: Tx, userId: string): Promise<User> {
  if ((await lockUser(tx, userId)).erasedAt) throw new Refusal('unauthorized');
  return toUser(await saveStanding(tx, userId, { deletionRequestedAt: null }));
}

export async function suspendAccount(tx: Tx, userId: string): Promise<void> {
  const { suspendedAt } = await lockUser(tx, userId);
  await withdrawFromMarket(tx, userId);
  await saveStanding(tx, userId, { suspendedAt: suspendedAt ?? tx.clock.now() });
  await closeAllSessions(tx, userId);
}

export async function restoreAccount(tx: Tx, userId: string): Promise<void> {
  await saveStanding(tx, userId, { suspendedAt: null });
}
