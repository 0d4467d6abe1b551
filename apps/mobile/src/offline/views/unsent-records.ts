import { toKg, totalGrams, travelMs } from '@rural-cargo/shared';
import { pathLengthKm } from '@rural-cargo/shared/geo';
import type {
  Booking,
  NewSharedBooking,
  User,
  Vehicle,
  WeeklySchedule,
} from '@rural-cargo/shared/wire';
import type { EffectContext } from '../actions/declaration';
import type { ActionInputs } from '../actions/inputs';
import type { ExpectedBooking, ExpectedTrip } from './types';

export function withNothingExpected(booking: Booking): ExpectedBooking {
  return {
    ...booking,
    expectedStatus: booking.status,
    pendingStages: [],
    pendingAmount: null,
    pendingOffer: null,
    acceptingOfferId: null,
    withdrawingOfferIds: [],
    declining: false,
  };
}

export function unsentBooking(
  { pickup, drop, items, note = '' }: Pick<NewSharedBooking, 'pickup' | 'drop' | 'items' | 'note'>,
  { id, at, user }: EffectContext,
): ExpectedBooking {
  return withNothingExpected({
    id,
    ref: '',
    version: 0,
    hireType: 'fixed',
    status: 'requested',
    customerId: user.id,
    customer: { id: user.id, name: user.name, phone: user.phone },
    driverId: null,
    driver: null,
    vehicleId: null,
    vehicle: null,
    tripId: null,
    pickup,
    drop,
    pickupAt: at,
    items: items.map((item, index) => ({ ...item, id: `${id}:${index}`, bookingId: id })),
    weightKg: toKg(totalGrams(items)),
    note,
    fareEstimate: 0,
    finalAmount: null,
    rating: null,
    cancellation: null,
    events: [],
    position: null,
    invoices: [],
    offers: [],
    request: null,
    createdAt: at,
  });
}

export function unsentTrip(
  input: ActionInputs['createTrip'],
  { id, user }: EffectContext,
): ExpectedTrip {
  const { origin, via = [], destination, departAt, vehicle, capacityKg } = input;
  const arriveAt = Date.parse(departAt) + travelMs(pathLengthKm([origin, ...via, destination]));
  return {
    ...input,
    id,
    via,
    vehicleId: vehicle.id,
    driverId: user.id,
    arriveAt: new Date(arriveAt).toISOString(),
    bookedKg: 0,
    freeKg: capacityKg,
    liveBookings: 0,
    scheduleId: null,
    status: 'open',
    expectedStatus: 'open',
  };
}

export function unsentSchedule(
  input: ActionInputs['createSchedule'],
  { id }: EffectContext,
): WeeklySchedule {
  return {
    ...input,
    id,
    via: input.via ?? [],
    vehicleId: input.vehicle.id,
    active: true,
    skipped: [],
  };
}

export function drivenBy(user: User | null): Pick<Vehicle, 'driverId' | 'driver' | 'invitedPhone'> {
  const driver = user && { id: user.id, name: user.name, phone: user.phone };
  return { driverId: user?.id ?? null, driver, invitedPhone: null };
}

export function unsentVehicle(
  input: ActionInputs['createVehicle'],
  { id, user }: EffectContext,
): Vehicle {
  return {
    ...input,
    ...drivenBy(input.driverId ? user : null),
    id,
    ownerId: user.id,
    active: true,
  };
}
