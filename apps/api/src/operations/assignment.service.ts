import { canCancel, formatRegNo } from '@rural-cargo/shared';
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
import { lockCrew, type DrivenCrew } from '../fleet/crew.service';
import { lockDriver } from '../fleet/drivers.service';
import { reservedAmong } from '../fleet/reservations.service';
import {
  announceFleetChange,
  presentVehicle,
  requireOperator,
  saveVehicle,
  type VehicleRow,
} from '../fleet/vehicles.service';
import { queueMessages } from '../notifications/notifications.service';
import type { Tx } from '../platform/context';
import { found, Refusal } from '../platform/errors';
import { refreshSchedules } from '../schedules/generation.service';
import { busyTest, hoursOfTrip, saveTrips, upcomingTrips } from '../trips/trips.service';
import { lockOwnVehicle, standDown, withdrawOffersOf } from './vehicle-changes.service';

/** Moves future trips, and bookings that are not yet picked up, to the crew's new driver. */
async function moveWork(tx: Tx, crew: DrivenCrew): Promise<void> {
  const driverId = crew.driver.user.id;
  // The vehicle's own work is what is moving, so only the driver's other work can clash.
  const driverAlone = { driverId, vehicleId: driverId };
  const live = await liveBookings(tx, 'vehicleId', crew.vehicle.id);
  const underWay = new Set(
    live.filter(({ status }) => !canCancel(status)).map(({ tripId }) => tripId),
  );
  const trips = (await upcomingTrips(tx, crew.vehicle.id)).filter(({ id }) => !underWay.has(id));
  for (const trip of trips.filter((one) => one.liveBookings > 0)) {
    if ((await reservedAmong(tx, [driverAlone], hoursOfTrip(trip))).length > 0)
      throw new Refusal('vehicle_busy');
  }
  for (const booking of live.filter((one) => canCancel(one.status) && one.driverId !== driverId)) {
    if (isBlocked(tx, await lockDriver(tx, driverId))) throw new Refusal('allowance_exhausted');
    const isBusy = !booking.tripId && (await busyTest(tx, [driverAlone], hoursOfHire(booking)));
    if (isBusy && isBusy(driverAlone)) throw new Refusal('vehicle_busy');
    await handOver(tx, booking, crew);
  }
  await saveTrips(tx, trips, { driverId });
}

async function seatDriver(tx: Tx, before: VehicleRow, user: UserRow): Promise<VehicleRow> {
  requireGoodStanding(user);
  await addRole(tx, user, 'driver');
  const profile = await lockDriver(tx, user.id);
  const vehicle = await saveVehicle(tx, before, { driverId: user.id, invitedPhone: null });
  if (before.driverId === user.id) return vehicle;
  await lockRequests(tx, { crew: { vehicleId: vehicle.id, driverId: user.id } });
  await withdrawOffersOf(tx, vehicle);
  await moveWork(tx, {
    vehicle,
    owner: await holdUser(tx, vehicle.ownerId),
    driver: { user, profile },
  });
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
  const user = await findUserByPhone(tx, phone);
  if (user && (user.id === ownerId || user.id === before.driverId)) {
    return presentVehicle(tx, await seatDriver(tx, before, await holdUser(tx, user.id)), ownerId);
  }
  if (user && before.invitedPhone !== phone) {
    queueMessages(tx, { kind: 'vehicle_invitation', to: [user.id] });
    announceFleetChange(tx, [user.id]);
  }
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
  queueMessages(tx, {
    kind: accept ? 'invitation_accepted' : 'invitation_declined',
    to: [vehicle.ownerId],
    subject: formatRegNo(vehicle.regNo),
  });
}

/** By the owner, or by the driver who leaves. */
export async function removeDriver(tx: Tx, userId: string, id: string): Promise<Vehicle> {
  const before = requireOperator((await lockCrew(tx, id)).vehicle, userId);
  await standDown(tx, before);
  const invitedPhone = before.ownerId === userId ? null : before.invitedPhone;
  const vehicle = await saveVehicle(tx, before, { driverId: null, invitedPhone });
  await refreshSchedules(tx, id);
  return presentVehicle(tx, vehicle, userId);
}
