import { FIXED_HIRE, indiaDate, indiaInstant, totalGrams } from '@rural-cargo/shared';
import type { Broadcast, NewFixedBooking } from '@rural-cargo/shared/wire';
import { holdUser, lockUser, requireGoodStanding } from '../auth/users.service';
import { expiryCutoff, hoursOfHire, isOpen, typesAsked } from '../bookings/booking-rules';
import {
  addBooking,
  announceBooking,
  directRequestsSince,
  driversBrokenDownFor,
  lockBooking,
  openRequests,
  requireActor,
  requireExactWeights,
  requirePriceSeen,
  saveBooking,
  tellOfBooking,
  type BookingRow,
} from '../bookings/bookings.service';
import { cancelBooking } from '../bookings/cancellation.service';
import { addRecipients, recipientsOf } from '../bookings/recipients.service';
import { askAgainAt } from '../bookings/request-view';
import { lockCrew, pairingOf, requireReady } from '../fleet/crew.service';
import { covers } from '../fleet/drivers.service';
import { presetPaise } from '../fleet/vehicles.service';
import { liveOffers, offersOn } from '../offers/offers.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { requireNotTooFar } from '../trips/publishing.service';
import { requireFreeForHire, requireRoom } from './crew-checks';
import {
  ableAmong,
  crewsNear,
  driversNotToAsk,
  driversOf,
  hireDistanceKm,
  ofTypes,
  presetPrices,
  type NearbyCrew,
} from './nearby.service';

interface Hire {
  pickupAt: Date;
  roadKm: number;
  unaskedDriverIds: string[];
}

/** Everyone gets the request; only the nearest who could take it get an SMS. */
async function broadcast(
  tx: Tx,
  booking: BookingRow,
  crews: NearbyCrew[],
  able: NearbyCrew[],
): Promise<void> {
  const ids = driversOf(crews);
  const smsTo = driversOf(able).slice(0, FIXED_HIRE.textedDrivers);
  await addRecipients(tx, booking.id, ids);
  tellOfBooking(tx, 'request_broadcast', booking, { ids, smsTo });
  announceBooking(tx, booking, ids, 'request:new');
}

async function askEveryone(
  tx: Tx,
  customerId: string,
  input: NewFixedBooking,
  hire: Hire,
): Promise<BookingRow> {
  const { vehicleType } = input;
  const grams = totalGrams(input.items);
  const near = await crewsNear(tx, input.pickup, [customerId, ...hire.unaskedDriverIds]);
  const crews = ofTypes(near, [vehicleType]);
  const able = await ableAmong(tx, crews, grams, hoursOfHire(hire));
  const [farePaise = 0] = presetPrices(able, hire.roadKm, grams);
  const booking = await addBooking(tx, customerId, input, {
    ...hire,
    vehicleType,
    farePaise,
    broadcastAt: tx.clock.now(),
  });
  await broadcast(tx, booking, crews, able);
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
  await requireFreeForHire(tx, pairingOf(crew), hire);
  requirePriceSeen(input.expectedAmount, farePaise);
  const booking = await addBooking(tx, customerId, input, {
    ...hire,
    vehicleType: crew.vehicle.type,
    otherVehicleTypes: [input.vehicleType],
    farePaise,
    directVehicleId: vehicleId,
    directDriverId: driverId,
  });
  await addRecipients(tx, booking.id, [driverId]);
  tellOfBooking(tx, 'direct_request_sent', booking);
  announceBooking(tx, booking, [driverId], 'request:new');
  return booking;
}

/** Refused if a driver has taken it meanwhile, so that one load never gets two vehicles. */
async function cancelReplaced(tx: Tx, customerId: string, id: string): Promise<void> {
  const request = await lockBooking(tx, id);
  requireActor(request, customerId, request.customerId);
  if (isOpen(tx, request)) await cancelBooking(tx, customerId, id);
  else if (request.driverId && request.status !== 'cancelled') throw new Refusal('request_closed');
}

export async function requestFixed(
  tx: Tx,
  customerId: string,
  input: NewFixedBooking,
): Promise<BookingRow> {
  requireExactWeights(input.items);
  requireGoodStanding(await lockUser(tx, customerId));
  const pickupAt = new Date(input.pickupAt);
  // A request that waited on a phone still counts until it would have expired.
  if (pickupAt <= expiryCutoff(tx)) throw new Refusal('time_in_past');
  requireNotTooFar(tx, pickupAt);
  // The vehicle's lock comes before any booking's.
  if (input.replaces && input.vehicleId) await lockCrew(tx, input.vehicleId);
  if (input.replaces) await cancelReplaced(tx, customerId, input.replaces);
  if ((await openRequests(tx, { customerId })).length >= FIXED_HIRE.openRequests) {
    throw new Refusal('too_many_open_requests');
  }
  const hire = {
    pickupAt,
    roadKm: await hireDistanceKm(tx, input.pickup, input.drop),
    unaskedDriverIds: await driversBrokenDownFor(tx, customerId),
  };
  return input.vehicleId
    ? askOneDriver(tx, customerId, input, hire, input.vehicleId)
    : askEveryone(tx, customerId, input, hire);
}

/** Sends a direct request to everyone, or a broadcast once more, sparing those who have answered. */
export async function askAgain(
  tx: Tx,
  customerId: string,
  id: string,
  { vehicleTypes = [] }: Broadcast,
): Promise<BookingRow> {
  requireGoodStanding(await holdUser(tx, customerId));
  const before = await lockBooking(tx, id);
  requireActor(before, customerId, before.customerId);
  if (!isOpen(tx, before)) throw new Refusal('request_closed');
  const declined = (await recipientsOf(tx, [id])).some((answer) => answer.declined);
  const answered = declined || liveOffers(tx, await offersOn(tx, [id])).length > 0;
  if (tx.clock.now() < askAgainAt(before, answered)) throw new Refusal('ask_too_soon');
  const otherVehicleTypes = [...new Set([...before.otherVehicleTypes, ...vehicleTypes])];
  const near = await crewsNear(tx, before.pickup, [
    customerId,
    ...(await driversNotToAsk(tx, before)),
  ]);
  const crews = ofTypes(near, typesAsked({ ...before, otherVehicleTypes }));
  const able = await ableAmong(tx, crews, before.weightGrams, hoursOfHire(before));
  if (able.length === 0) throw new Refusal('nobody_to_ask');
  const booking = await saveBooking(tx, id, { otherVehicleTypes, broadcastAt: tx.clock.now() });
  await broadcast(tx, booking, crews, able);
  return booking;
}
