import { addIndiaDays, ALLOWANCE, indiaDate } from '@rural-cargo/shared';
import type { Allowance, Plan } from '@rural-cargo/shared/wire';
import { queueMessages } from '../notifications/notifications.service';
import type { Context, Tx } from '../platform/context';
import { Refusal } from '../platform/errors';
import { lockDriver } from './drivers.service';
import { addToCounts, updateDriver, type DriverRow } from './drivers.sql';
import { announceFleetChange } from './vehicles.service';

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

export async function countBooking(tx: Tx, driverId: string): Promise<DriverRow> {
  const driver = await addToCounts(tx.db, driverId, { bookings: 1 });
  const kind = WARNINGS.get(driver.freeBookingsUsed);
  if (kind && !hasPlan(tx, driver)) queueMessages(tx, { kind, to: [driverId] });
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
  await updateDriver(tx.db, driverId, { subscriptionUntil, requestedPlanId: null });
  queueMessages(tx, { kind: 'plan_activated', to: [driverId] });
  announceFleetChange(tx, [driverId]);
  return subscriptionUntil;
}
