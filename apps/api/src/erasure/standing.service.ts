import type { User } from '@rural-cargo/shared/wire';
import { closeAllSessions } from '../auth/sessions.service';
import {
  isInGoodStanding,
  lockUser,
  saveStanding,
  toUser,
  type UserRow,
} from '../auth/users.service';
import { openRequests } from '../bookings/bookings.service';
import { cancelBooking } from '../bookings/cancellation.service';
import { lockRequests, withdrawOffers } from '../bookings/offer-changes.service';
import {
  tellOfVehicle,
  vehiclesDrivenBy,
  vehiclesOwnedBy,
  type VehicleRow,
} from '../fleet/vehicles.service';
import { declineRequestsFor } from '../hiring/driver-requests.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';

async function vehiclesOf(tx: Tx, userId: string): Promise<VehicleRow[]> {
  const driven = await vehiclesDrivenBy(tx, [userId]);
  return [
    ...(await vehiclesOwnedBy(tx, userId)),
    ...driven.filter(({ ownerId }) => ownerId !== userId),
  ];
}

/** Ends all that could still become a job. The caller holds the person's lock. */
async function withdrawFromMarket(tx: Tx, userId: string): Promise<void> {
  const offers = { driverOrOwner: userId };
  const requestIds = (await openRequests(tx, { customerId: userId })).map(({ id }) => id);
  await lockRequests(tx, offers, requestIds);
  for (const vehicle of await vehiclesOf(tx, userId)) await declineRequestsFor(tx, vehicle);
  await withdrawOffers(tx, offers, 'account_closed');
  for (const id of requestIds) await cancelBooking(tx, userId, id);
}

/** Whoever shares a vehicle with the person hears that it stops, or starts, taking work. */
async function changeStanding(
  tx: Tx,
  before: UserRow,
  change: Parameters<typeof saveStanding>[2],
): Promise<User> {
  const after = await saveStanding(tx, before.id, change);
  if (isInGoodStanding(after) === isInGoodStanding(before)) return toUser(after);
  const event = isInGoodStanding(after) ? 'account_reopened' : 'account_closing';
  for (const vehicle of await vehiclesOf(tx, after.id)) {
    if (vehicle.driverId && vehicle.driverId !== vehicle.ownerId) tellOfVehicle(tx, event, vehicle);
  }
  return toUser(after);
}

/** Asking again keeps the first date. */
export async function requestDeletion(tx: Tx, userId: string): Promise<User> {
  const user = await lockUser(tx, userId);
  if (user.deletionRequestedAt) return toUser(user);
  await withdrawFromMarket(tx, userId);
  return changeStanding(tx, user, { deletionRequestedAt: tx.clock.now() });
}

export async function callOffDeletion(tx: Tx, userId: string): Promise<User> {
  const user = await lockUser(tx, userId);
  if (user.erasedAt) throw new Refusal('unauthorized');
  return changeStanding(tx, user, { deletionRequestedAt: null });
}

export async function suspendAccount(tx: Tx, userId: string): Promise<void> {
  const user = await lockUser(tx, userId);
  await withdrawFromMarket(tx, userId);
  await changeStanding(tx, user, { suspendedAt: user.suspendedAt ?? tx.clock.now() });
  await closeAllSessions(tx, userId);
}

export async function restoreAccount(tx: Tx, userId: string): Promise<void> {
  await changeStanding(tx, await lockUser(tx, userId), { suspendedAt: null });
}
