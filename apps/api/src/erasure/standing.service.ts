import type { User } from '@rural-cargo/shared/wire';
import { closeAllSessions } from '../auth/sessions.service';
import { lockUser, toUser } from '../auth/users.service';
import { openRequests } from '../bookings/bookings.service';
import { cancelBooking } from '../bookings/cancellation.service';
import { settleOffers } from '../bookings/offer-changes.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { updateStanding } from './erasure.sql';

/** Ends all that could still become a job. The caller holds the person's lock. */
async function withdrawFromMarket(tx: Tx, userId: string): Promise<void> {
  for (const by of ['driverId', 'ownerId'] as const) {
    await settleOffers(tx, { by, ids: [userId] }, 'withdrawn');
  }
  for (const { id } of await openRequests(tx, { customerId: userId })) {
    await cancelBooking(tx, userId, id);
  }
}

/** Asking again keeps the first date. */
export async function requestDeletion(tx: Tx, userId: string): Promise<User> {
  const user = await lockUser(tx, userId);
  if (user.deletionRequestedAt) return toUser(user);
  await withdrawFromMarket(tx, userId);
  return toUser(await updateStanding(tx.db, userId, { deletionRequestedAt: tx.clock.now() }));
}

export async function callOffDeletion(tx: Tx, userId: string): Promise<User> {
  if ((await lockUser(tx, userId)).erasedAt) throw new Refusal('unauthorized');
  return toUser(await updateStanding(tx.db, userId, { deletionRequestedAt: null }));
}

export async function suspendAccount(tx: Tx, userId: string): Promise<void> {
  const { suspendedAt } = await lockUser(tx, userId);
  await withdrawFromMarket(tx, userId);
  await updateStanding(tx.db, userId, { suspendedAt: suspendedAt ?? tx.clock.now() });
  await closeAllSessions(tx, userId);
}

export async function restoreAccount(tx: Tx, userId: string): Promise<void> {
  await updateStanding(tx.db, userId, { suspendedAt: null });
}
