import { formatRegNo, indiaDate, indiaInstant, LIMITS } from '@rural-cargo/shared';
import { findUserByPhone, getUser } from '../auth/users.service';
import { tellOfVehicle, type VehicleRow } from '../fleet/vehicles.service';
import { invitationsSentSince } from '../notifications/notifications.service';
import { inviteBySms } from '../notifications/telling.service';
import type { Tx } from '../platform/context';
import { Refusal } from '../platform/errors';

/** It costs the owner the same whether or not the number has an account. */
export async function sendInvitation(tx: Tx, vehicle: VehicleRow, phone: string): Promise<void> {
  const today = indiaInstant(indiaDate(tx.clock.now()));
  if ((await invitationsSentSince(tx, vehicle.ownerId, today)) >= LIMITS.invitationsPerDay)
    throw new Refusal('too_many_invitations');
  const user = await findUserByPhone(tx, phone);
  if (user) return tellOfVehicle(tx, 'driver_invited', { ...vehicle, driverId: user.id });
  const { language } = await getUser(tx, vehicle.ownerId);
  await inviteBySms(tx, phone, language, formatRegNo(vehicle.regNo));
}

/** Tells whoever is invited, if anyone. The caller clears the vehicle's `invitedPhone`. */
export async function withdrawInvitation(tx: Tx, vehicle: VehicleRow): Promise<void> {
  const user = vehicle.invitedPhone && (await findUserByPhone(tx, vehicle.invitedPhone));
  if (user) tellOfVehicle(tx, 'invitation_withdrawn', { ...vehicle, driverId: user.id });
}
