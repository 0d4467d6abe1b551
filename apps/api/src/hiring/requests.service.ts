import { FIXED_HIRE, indiaDate, indiaInstant, totalGrams } from '@rural-cargo/shared';
import type { NewFixedBooking } from '@rural-cargo/shared/wire';
import { holdUser, lockUser, requireGoodStanding } from '../auth/users.service';
import { expiryCutoff, hoursOfHire, isOpen } from '../bookings/booking-rules';
import {
  addBooking,
  announceBooking,
  directRequestsSince,
  lockBooking,
  openRequests,
  requireActor,
  requirePriceSeen,
  saveBooking,
  type BookingRow,
} from '../bookings/bookings.service';
import { addRecipients, recipientsOf } from '../bookings/recipients.service';
import { askAgainAt } from '../bookings/request-view';
import { lockCrew, pairingOf, requireReady } from '../fleet/crew.service';
import { covers } from '../fleet/drivers.service';
import { presetPaise } from '../fleet/vehicles.service';
import { queueMessages } from '../notifications/notifications.service';
import { liveOffers, offersOn } from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { roadDistanceKm } from '../roads/roads.service';
import { requireNotTooFar } from '../trips/publishing.service';
import { requireFree, requireRoom } from './crew-checks';
import {
  ableAmong,
  crewsNear,
  driversOf,
  ofType,
  presetPrices,
  type NearbyCrew,
} from './nearby.service';

interface Hire {
  pickupAt: Date;
  roadKm: number;
}

async function broadcast(tx: Tx, booking: BookingRow, crews: NearbyCrew[]): Promise<void> {
  const to = driversOf(crews);
  const able = await ableAmong(tx, crews, booking.weightGrams, hoursOfHire(booking));
  const smsTo = driversOf(able).slice(0, FIXED_HIRE.textedDrivers);
  await addRecipients(tx, booking.id, to);
  queueMessages(tx, { kind: 'new_request', to, smsTo, booking });
  announceBooking(tx, booking, to, 'request:new');
}

async function askEveryone(
  tx: Tx,
  customerId: string,
  input: NewFixedBooking,
  hire: Hire,
): Promise<BookingRow> {
  const { vehicleType } = input;
  const crews = ofType(await crewsNear(tx, input.pickup, customerId), vehicleType);
  const [farePaise = 0] = presetPrices(crews, hire.roadKm, totalGrams(input.items));
  const booking = await addBooking(tx, customerId, input, {
    ...hire,
    vehicleType,
    farePaise,
    broadcastAt: tx.clock.now(),
  });
  await broadcast(tx, booking, crews);
  return booking;
}

async function askOneDriver(
  tx: Tx,
  customerId: string,
  input: NewFixedBooking,
  hire: Hire,
  vehicleId: string,
): Promise<BookingRow> {
  const today = indiaInstant(indiaDate(tx.clock.now()));
  if ((await directRequestsSince(tx, customerId, today)) >= FIXED_HIRE.directRequestsPerDay) {
    throw new Refusal('too_many_direct_requests');
  }
  const crew = await lockCrew(tx, vehicleId);
  requireReady(tx, crew, customerId);
  const { driverId } = pairingOf(crew);
  const grams = totalGrams(input.items);
  requireRoom(crew.vehicle, grams);
  const farePaise = presetPaise(crew.vehicle, hire.roadKm, grams);
  if (!farePaise || driverId === customerId || !covers(crew.driver.profile, input.pickup)) {
    throw new Refusal('driver_unavailable');
  }
  await requireFree(tx, pairingOf(crew), hire);
  requirePriceSeen(input.expectedAmount, farePaise);
  const booking = await addBooking(tx, customerId, input, {
    ...hire,
    vehicleType: crew.vehicle.type,
    farePaise,
    directVehicleId: vehicleId,
    directDriverId: driverId,
  });
  await addRecipients(tx, booking.id, [driverId]);
  queueMessages(tx, { kind: 'direct_request', to: [driverId], booking });
  announceBooking(tx, booking, [driverId], 'request:new');
  return booking;
}

export async function requestFixed(
  tx: Tx,
  customerId: string,
  input: NewFixedBooking,
): Promise<BookingRow> {
  requireGoodStanding(await lockUser(tx, customerId));
  const pickupAt = new Date(input.pickupAt);
  // A request that waited on a phone still counts until it would have expired.
  if (pickupAt <= expiryCutoff(tx)) throw new Refusal('time_in_past');
  requireNotTooFar(tx, pickupAt);
  if ((await openRequests(tx, { customerId })).length >= FIXED_HIRE.openRequests) {
    throw new Refusal('too_many_open_requests');
  }
  const hire = { pickupAt, roadKm: await roadDistanceKm(tx, input.pickup, input.drop) };
  return input.vehicleId
    ? askOneDriver(tx, customerId, input, hire, input.vehicleId)
    : askEveryone(tx, customerId, input, hire);
}

/** Sends a direct request to everyone, or a broadcast once more, sparing those who have answered. */
export async function askAgain(tx: Tx, customerId: string, id: string): Promise<BookingRow> {
  requireGoodStanding(await holdUser(tx, customerId));
  const before = await lockBooking(tx, id);
  requireActor(before, customerId, before.customerId);
  if (!isOpen(tx, before)) throw new Refusal('request_closed');
  const decliners = (await recipientsOf(tx, [id])).filter(({ declined }) => declined);
  const answers = [...decliners, ...liveOffers(tx, await offersOn(tx, [id]))];
  const answered = new Set(answers.map(({ driverId }) => driverId));
  if (tx.clock.now() < askAgainAt(before, answered.size > 0)) throw new Refusal('ask_too_soon');
  const booking = await saveBooking(tx, id, { broadcastAt: tx.clock.now() });
  const crews = ofType(await crewsNear(tx, booking.pickup, customerId), booking.vehicleType);
  await broadcast(
    tx,
    booking,
    crews.filter(({ driver }) => !answered.has(driver.user.id)),
  );
  return booking;
}
