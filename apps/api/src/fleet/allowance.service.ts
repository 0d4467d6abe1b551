import { addIndiaDays, ALLOWANCE, indiaDate, shortDate } from '@rural-cargo/shared';
import type { Allowance, Plan } from '@rural-cargo/shared/wire';
import { tell } from '../notifications/telling.service';
import { transact, type Context, type Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { lockDriver } from './drivers.service';
import { addToCounts, selectPlansEndingBy, updateDriver, type DriverRow } from './drivers.sql';
import { announceFleetChange, tellOfVehicle, vehiclesDrivenBy } from './vehicles.service';

function hasPlan(ctx: Context, driver: DriverRow): boolean {
  return (driver.subscriptionUntil ?? '') >= indiaDate(ctx.clock.now());
}

export function isBlocked(ctx: Context, driver: DriverRow): boolean {
  return driver.freeBookingsUsed >= ALLOWANCE.freeBookings && !hasPlan(ctx, driver);
}

export function toAllowance(ctx: Context, driver: DriverRow): Allowance {
  const { freeBookingsUsed, subscriptionUntil, requestedPlanId } = driver;
  return { freeBookingsUsed, subscriptionUntil, requestedPlanId, blocked: isBlocked(ctx, driver) };
}

const WARNINGS = new Map<number, 'allowance_80' | 'allowance_95' | 'allowance_used_up'>([
  ...ALLOWANCE.warnAt.map((used) => [used, `allowance_${used}`] as const),
  [ALLOWANCE.freeBookings, 'allowance_used_up'],
]);

async function tellOwners(
  tx: Tx,
  event: 'driver_needs_plan' | 'driver_has_plan',
  driverId: string,
): Promise<void> {
  for (const vehicle of await vehiclesDrivenBy(tx, [driverId])) {
    if (vehicle.ownerId !== driverId) tellOfVehicle(tx, event, vehicle);
  }
}

export async function countBooking(tx: Tx, driverId: string): Promise<DriverRow> {
  const driver = await addToCounts(tx.db, driverId, { bookings: 1 });
  const warning = WARNINGS.get(driver.freeBookingsUsed);
  if (warning && !hasPlan(tx, driver))
    tell(tx, warning, { driver: driverId }, { subject: String(driver.freeBookingsUsed) });
  if (isBlocked(tx, driver)) await tellOwners(tx, 'driver_needs_plan', driverId);
  announceFleetChange(tx, [driverId]);
  return driver;
}

export async function giveBookingBack(tx: Tx, driverId: string): Promise<void> {
  await addToCounts(tx.db, driverId, { bookings: -1 });
  announceFleetChange(tx, [driverId]);
}

function planNamed(ctx: Context, planId: string): Plan {
  const plan = ctx.config.PLANS.find(({ id }) => id === planId);
  if (plan) return plan;
  const known = ctx.config.PLANS.map(({ id }) => id).join(', ');
  throw new Refusal('unknown_plan', { detail: `There is no such plan. The plans are: ${known}.` });
}

export async function requestPlan(tx: Tx, driverId: string, planId: string): Promise<void> {
  await lockDriver(tx, driverId);
  await updateDriver(tx.db, driverId, { requestedPlanId: planNamed(tx, planId).id });
}

/** A plan starts today, or when the running one ends. Gives the last day that it covers. */
export async function activatePlan(tx: Tx, driverId: string, planId: string): Promise<string> {
  const driver = await lockDriver(tx, driverId);
  const yesterday = addIndiaDays(indiaDate(tx.clock.now()), -1);
  const coveredTo = (hasPlan(tx, driver) && driver.subscriptionUntil) || yesterday;
  const subscriptionUntil = addIndiaDays(coveredTo, planNamed(tx, planId).days);
  await updateDriver(tx.db, driverId, {
    subscriptionUntil,
    requestedPlanId: null,
    planNotice: null,
  });
  tell(tx, 'plan_activated', { driver: driverId }, { subject: shortDate(subscriptionUntil) });
  if (isBlocked(tx, driver)) await tellOwners(tx, 'driver_has_plan', driverId);
  return subscriptionUntil;
}

function lastDayToWarnOf(ctx: Context): string {
  return addIndiaDays(indiaDate(ctx.clock.now()), ALLOWANCE.planWarningDays);
}

async function givePlanNotice(tx: Tx, driverId: string): Promise<void> {
  const driver = await lockDriver(tx, driverId);
  const { subscriptionUntil: lastDay } = driver;
  const planNotice = hasPlan(tx, driver) ? 'ending' : 'ended';
  if (!lastDay || lastDay > lastDayToWarnOf(tx) || planNotice === driver.planNotice) return;
  await updateDriver(tx.db, driverId, { planNotice });
  tell(tx, `plan_${planNotice}`, { driver: driverId }, { subject: shortDate(lastDay) });
  if (isBlocked(tx, driver)) await tellOwners(tx, 'driver_needs_plan', driverId);
}

/** Tells each driver once that his plan is about to end, and once that it has. */
export async function givePlanNotices(ctx: Context): Promise<void> {
  for (const { id } of await selectPlansEndingBy(ctx.db, lastDayToWarnOf(ctx))) {
    await transact(ctx, (tx) => givePlanNotice(tx, id));
  }
}
