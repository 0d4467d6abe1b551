import type { Vehicle } from '@rural-cargo/shared/wire';
import {
  addRole,
  findUserByPhone,
  holdUser,
  requireGoodStanding,
  type UserRow,
} from '../auth/users.service';
import { hoursOfHire } from '../bookings/booking-rules';
import { liveBookings } from '../bookings/bookings.service';
import { handOver } from '../bookings/confirmation.service';
import { lockRequests } from '../bookings/offer-changes.service';
import { isBlocked } from '../fleet/allowance.service';
import { lockCrew } from '../fleet/crew.service';
import { lockDriver } from '../fleet/drivers.service';
import { freeReservation, requireFree, type Pairing } from '../fleet/reservations.service';
import {
  presentVehicle,
  requireOperator,
  saveVehicle,
  tellOfVehicle,
  type VehicleRow,
} from '../fleet/vehicles.service';
import { declineRequestsFor } from '../hiring/driver-requests.service';
import type { Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { byId, follow, groupBy } from '../platform/rows';
import { refreshSchedules } from '../schedules/generation.service';
import { holdHours, hoursOfTrip, saveTrips, upcomingTrips } from '../trips/trips.service';
import { sendInvitation, withdrawInvitation } from './invitations.service';
import { lockOwnVehicle, standDown, withdrawOffersOf } from './vehicle-changes.service';

/** Moves the vehicle's unfinished trips and all its live loads, aboard or not, to its new driver. */
async function moveWork(tx: Tx, pairing: Pairing): Promise<void> {
  const { vehicleId, driverId } = pairing;
  const trips = byId(await saveTrips(tx, await upcomingTrips(tx, vehicleId), { driverId }));
  const live = await liveBookings(tx, 'vehicleId', vehicleId);
  for (const loads of groupBy(live, (booking) => booking.tripId ?? booking).values()) {
    const first = found(loads[0]);
    const work = first.tripId
      ? hoursOfTrip(follow(trips, first.tripId))
      : { bookingId: first.id, ...pairing, ...hoursOfHire(first) };
    await requireFree(tx, work);
    await freeReservation(tx, work);
    await holdHours(tx, work);
    for (const booking of loads.filter((load) => load.driverId !== driverId)) {
      if (isBlocked(tx, await lockDriver(tx, driverId))) throw new Refusal('allowance_exhausted');
      await handOver(tx, booking, work);
    }
  }
}

async function seatDriver(tx: Tx, before: VehicleRow, user: UserRow): Promise<VehicleRow> {
  requireGoodStanding(user);
  await addRole(tx, user, 'driver');
  await lockDriver(tx, user.id);
  const vehicle = await saveVehicle(tx, before, { driverId: user.id, invitedPhone: null });
  if (before.driverId === user.id) return vehicle;
  tellOfVehicle(tx, 'driver_removed', before);
  const pairing = { vehicleId: vehicle.id, driverId: user.id };
  await lockRequests(tx, { crew: pairing });
  await declineRequestsFor(tx, before);
  await withdrawOffersOf(tx, vehicle, 'driver_changed');
  await moveWork(tx, pairing);
  await refreshSchedules(tx, vehicle.id);
  return vehicle;
}

/** The reply is the same whether or not the number has an account. */
export async function chooseDriver(
  tx: Tx,
  ownerId: string,
  id: string,
  phone: string,
): Promise<Vehicle> {
  const before = await lockOwnVehicle(tx, ownerId, id);
  if (before.invitedPhone === phone) return presentVehicle(tx, before, ownerId);
  await withdrawInvitation(tx, before);
  const user = await findUserByPhone(tx, phone);
  if (user && (user.id === ownerId || user.id === before.driverId)) {
    return presentVehicle(tx, await seatDriver(tx, before, await holdUser(tx, user.id)), ownerId);
  }
  await sendInvitation(tx, before, phone);
  return presentVehicle(tx, await saveVehicle(tx, before, { invitedPhone: phone }), ownerId);
}

export async function answerInvitation(
  tx: Tx,
  userId: string,
  id: string,
  accept: boolean,
): Promise<void> {
  const user = await holdUser(tx, userId);
  const { vehicle } = await lockCrew(tx, id);
  found(user.phone !== null && vehicle.invitedPhone === user.phone);
  await (accept ? seatDriver(tx, vehicle, user) : saveVehicle(tx, vehicle, { invitedPhone: null }));
  tellOfVehicle(tx, accept ? 'invitation_accepted' : 'invitation_declined', vehicle);
}

/** By the owner, or by the driver who leaves. */
export async function removeDriver(tx: Tx, userId: string, id: string): Promise<Vehicle> {
  const before = requireOperator((await lockCrew(tx, id)).vehicle, userId);
  await standDown(tx, before, 'driver_changed');
  const byOwner = before.ownerId === userId;
  if (byOwner) await withdrawInvitation(tx, before);
  const invitedPhone = byOwner ? null : before.invitedPhone;
  const vehicle = await saveVehicle(tx, before, { driverId: null, invitedPhone });
  tellOfVehicle(tx, byOwner ? 'driver_removed' : 'driver_left', before);
  await refreshSchedules(tx, id);
  return presentVehicle(tx, vehicle, userId);
}
