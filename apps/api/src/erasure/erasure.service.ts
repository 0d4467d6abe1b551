import { ERASURE_DELAY_MS } from '@rural-cargo/shared';
import type { Place } from '@rural-cargo/shared/wire';
import { closeAllSessions } from '../auth/sessions.service';
import { lockUser } from '../auth/users.service';
import { removeDriver } from '../operations/assignment.service';
import { deleteVehicle } from '../operations/vehicle-changes.service';
import { nearestPlace } from '../places/places.service';
import { shifted } from '../platform/clock';
import { transact, type Context, type Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import * as erasure from './erasure.sql';
import { coarse, REMOVED } from './redact';
import * as rewriting from './rewriting.sql';

/** The bookings, in any role, that must end before the person can be erased. */
export function liveJobRefs(ctx: Context, userId: string): Promise<number[]> {
  return erasure.selectLiveJobRefs(ctx.db, userId);
}

/** A farm gate becomes its village, so the other party's history still reads well. */
function blurWith(tx: Tx): rewriting.Blur {
  const blurred = new Map<string, Place>();
  return async ({ lat, lng }) => {
    const point = `${lat},${lng}`;
    const nowhere = { label: REMOVED, lat: coarse(lat), lng: coarse(lng) };
    const place = blurred.get(point) ?? (await nearestPlace(tx, { lat, lng })) ?? nowhere;
    blurred.set(point, place);
    return place;
  };
}

/** Their schedules, offers and empty trips go with them. Gives the ids of those that were owned. */
async function retireVehicles(tx: Tx, userId: string): Promise<string[]> {
  const vehicles = await erasure.selectVehiclesOf(tx.db, userId);
  for (const { id, ownerId } of vehicles.filter(({ deletedAt }) => !deletedAt)) {
    await (ownerId === userId ? deleteVehicle : removeDriver)(tx, userId, id);
  }
  return vehicles.filter(({ ownerId }) => ownerId === userId).map(({ id }) => id);
}

async function eraseIfDue(tx: Tx, userId: string, requestedBy: Date): Promise<void> {
  const user = await lockUser(tx, userId);
  const { phone, deletionRequestedAt } = user;
  if (!phone || !deletionRequestedAt || deletionRequestedAt > requestedBy) return;
  if ((await liveJobRefs(tx, userId)).length > 0) return;

  const vehicleIds = await retireVehicles(tx, userId);
  const blur = blurWith(tx);
  await rewriting.rewriteTrips(tx.db, userId, blur);
  await rewriting.rewriteBookings(tx.db, userId, blur);
  await rewriting.rewriteInvoices(tx.db, userId, blur);
  await erasure.clearPersonalColumns(tx.db, user, tx.clock.now());
  await rewriting.rewriteStoredReplies(tx.db, [userId, phone, ...vehicleIds]);
  await closeAllSessions(tx, userId);
}

export async function eraseDueAccounts(ctx: Context): Promise<void> {
  const requestedBy = shifted(ctx.clock.now(), -ERASURE_DELAY_MS);
  for (const { id } of await erasure.selectDueForErasure(ctx.db, requestedBy)) {
    await transact(ctx, (tx) => eraseIfDue(tx, id, requestedBy)).catch((err: unknown) => {
      // One account must not hold up the rest. A refusal is a vehicle that another driver has loaded.
      ctx.log[err instanceof Refusal ? 'info' : 'error']({ err, userId: id }, 'erasure put off');
    });
  }
}
